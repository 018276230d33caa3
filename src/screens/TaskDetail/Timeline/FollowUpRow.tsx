import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon/Icon';
import { Text } from '../../../components/Text/Text';
import { Touchable } from '../../../components/Touchable/Touchable';
import { toCalendarDate } from '../../../domain/dates/calendarDate';
import { useRecord } from '../../../hooks/useRecord';
import { useToday } from '../../../hooks/useToday';
import { useFormatters } from '../../../i18n/useFormatters';
import { TONES, useStyles, useTheme } from '../../../theme';
import { FOLLOW_UP_HIT_SLOP, createStyles } from './Timeline.styles';

export function FollowUpRow({ followUpId, onPress }: { followUpId: string; onPress: () => void }) {
  const { t } = useTranslation('conversation');
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { formatDateTime } = useFormatters();
  const today = useToday();
  const followUp = useRecord('followUp', followUpId);
  if (!followUp) {
    return null;
  }

  const { done, remindAt } = followUp;
  const isDue = !done && toCalendarDate(remindAt) <= today;
  const { background, foreground } = TONES[isDue ? 'info' : 'neutral'];
  const label = t(done ? 'followUp.donePreview' : 'followUp.preview', {
    dateTime: formatDateTime(remindAt),
  });
  return (
    <View style={styles.followUpRow}>
      <Touchable
        aria-label={label}
        hitSlop={FOLLOW_UP_HIT_SLOP}
        onPress={onPress}
        style={[styles.followUp, { backgroundColor: colors[background] }]}
      >
        <Icon name={done ? 'check' : 'alarm-clock'} size={15} color={foreground} />
        <Text variant="label" weight="medium" color={foreground} style={styles.body}>
          {label}
        </Text>
      </Touchable>
    </View>
  );
}
