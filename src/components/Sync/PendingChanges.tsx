import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectPendingItems } from '../../redux/selectors/sync';
import { discardOutboxItem } from '../../redux/thunks/outbox';
import type { Mutation } from '../../sync/mutation';
import { useStyles } from '../../theme';
import { ConfirmSheet } from '../ConfirmSheet/ConfirmSheet';
import { IconButton } from '../IconButton/IconButton';
import { IconTile } from '../IconTile/IconTile';
import { Text } from '../Text/Text';
import { UserText } from '../UserText/UserText';
import { getChangeKind } from './getChangeKind';
import { createStyles } from './Sync.styles';

/** The sheet does not virtualise, and only the oldest items can be blocking the outbox. */
const MAX_ROW_COUNT = 30;

export function PendingChanges() {
  const { t } = useTranslation('sync');
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const items = useAppSelector(selectPendingItems);
  const [itemIdToDiscard, setItemIdToDiscard] = useState<string | null>(null);
  const itemToDiscard = items.find(({ id }) => id === itemIdToDiscard);
  if (items.length === 0) {
    return null;
  }

  return (
    <View role="list">
      {items.slice(0, MAX_ROW_COUNT).map(({ id, mutation }) => (
        <View key={id} role="listitem" style={styles.pendingRow}>
          <ChangeSummary mutation={mutation} />
          <IconButton
            variant="plain"
            icon="trash-2"
            label={t('discardLabel', { subject: mutation.subject })}
            onPress={() => setItemIdToDiscard(id)}
          />
        </View>
      ))}
      {items.length > MAX_ROW_COUNT && (
        <Text variant="bodySmall" color="textMuted" align="center">
          {t('moreWaiting', { count: items.length - MAX_ROW_COUNT })}
        </Text>
      )}
      <ConfirmSheet
        isOpen={itemToDiscard !== undefined}
        title={t('discardTitle')}
        message={t('discardMessage')}
        confirmLabel={t('discardConfirm')}
        isDestructive
        onClose={() => setItemIdToDiscard(null)}
        onConfirm={() => itemToDiscard && void dispatch(discardOutboxItem(itemToDiscard.id))}
      >
        {itemToDiscard && (
          <View style={styles.pendingRow}>
            <ChangeSummary mutation={itemToDiscard.mutation} />
          </View>
        )}
      </ConfirmSheet>
    </View>
  );
}

function ChangeSummary({ mutation }: { mutation: Mutation }) {
  const { t } = useTranslation('sync');
  const styles = useStyles(createStyles);
  const { name, icon } = getChangeKind(mutation);
  return (
    <>
      <IconTile icon={icon} />
      <View style={styles.statusTexts}>
        <UserText variant="row" numberOfLines={1}>
          {mutation.subject}
        </UserText>
        <Text variant="caption" color="textMuted">
          {t(`changes.${name}`)}
        </Text>
      </View>
    </>
  );
}
