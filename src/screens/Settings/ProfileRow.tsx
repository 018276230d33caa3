import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar/Avatar';
import { ListRow } from '../../components/ListRow/ListRow';
import { Tag } from '../../components/Tag/Tag';
import { Text } from '../../components/Text/Text';
import { TextFormSheet } from '../../components/TextFormSheet/TextFormSheet';
import { TEXT_LIMITS } from '../../domain/limits';
import type { User } from '../../domain/records';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { buildUpdateUserMutation } from '../../redux/mutations/user';
import { enqueueMutations } from '../../redux/thunks/outbox';
import { styles } from './Settings.styles';

export function ProfileRow({ user, planName }: { user: User; planName: string | undefined }) {
  const { t } = useTranslation(['settings', 'signIn', 'common']);
  const dispatch = useAppDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasPlanTag = !useIsNarrowWindow() && planName !== undefined;
  const name = user.displayName ?? '';
  return (
    <>
      <ListRow
        title={name}
        footer={
          <Text
            variant="caption"
            color="textMuted"
            writingDirection="ltr"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {user.email}
          </Text>
        }
        endAccessory={
          hasPlanTag && <Tag icon="sparkles" tone="tint" label={planName} style={styles.planTag} />
        }
        hasChevron={!hasPlanTag}
        startAccessory={<Avatar name={name} tone="tint" />}
        onPress={() => setIsSheetOpen(true)}
      />
      <TextFormSheet
        isOpen={isSheetOpen}
        title={t('name.title')}
        label={t('signIn:name')}
        initialText={name}
        limit={TEXT_LIMITS.displayName}
        submitLabel={t('common:actions.save')}
        onSubmit={(displayName) =>
          dispatch(enqueueMutations([buildUpdateUserMutation(user, { displayName })]))
        }
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
