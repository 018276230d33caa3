import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getItemCapture } from '../../domain/inbox/inboxItem';
import { summarizeCapture } from '../../domain/inbox/summarizeCapture';
import type { InboxItem } from '../../domain/records';
import { useCurrentTimestamp } from '../../hooks/useCurrentTimestamp';
import { useFormatters } from '../../i18n';
import { Text } from '../Text/Text';
import { UserText } from '../UserText/UserText';
import { CaptureTags } from './CaptureTags';
import { styles } from './InboxItemSummary.styles';

/** An inbox item's title, age, details and recognised parts. It fills the row that holds it. */
export function InboxItemSummary({ item }: { item: InboxItem }) {
  const capture = getItemCapture(item);
  const { title, details } = summarizeCapture(capture);
  return (
    <View style={styles.summary}>
      <View style={styles.titleRow}>
        <UserText variant="row" numberOfLines={3} style={styles.title}>
          {title}
        </UserText>
        <ItemAge capturedAt={item.capturedAt} />
      </View>
      {details !== '' && (
        <UserText variant="bodySmall" color="textMuted" numberOfLines={2}>
          {details}
        </UserText>
      )}
      <CaptureTags capture={capture} />
    </View>
  );
}

function ItemAge({ capturedAt }: Pick<InboxItem, 'capturedAt'>) {
  const { t } = useTranslation('inbox');
  const { formatAge, formatDateTime } = useFormatters();
  const timestamp = useCurrentTimestamp();
  return (
    <Text
      aria-label={t('capturedAt', { dateTime: formatDateTime(capturedAt) })}
      variant="caption"
      color="textMuted"
    >
      {formatAge(capturedAt, timestamp)}
    </Text>
  );
}
