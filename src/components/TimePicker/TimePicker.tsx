import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, type TimeOfDay } from '../../domain/dates/timeOfDay';
import { useFormatters } from '../../i18n';
import { Chip } from '../Chip/Chip';
import { IconButton } from '../IconButton/IconButton';
import { Text } from '../Text/Text';
import { WrapRow } from '../WrapRow/WrapRow';
import { styles } from './TimePicker.styles';

const STEP_MINUTES = 15;
const DEFAULT_PRESET_HOURS = [9, 12, 15, 18];

export interface TimePickerProps {
  /** Minutes after midnight. */
  value: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
  /** The hours offered as chips. */
  presetHours?: readonly number[];
}

/** Picks a time of day from presets and in steps of 15 minutes. */
export function TimePicker({
  value,
  onChange,
  presetHours = DEFAULT_PRESET_HOURS,
}: TimePickerProps) {
  const { t } = useTranslation();
  const { formatTimeOfDay } = useFormatters();
  const presetTimes = presetHours.map((hour) => hour * MINUTES_PER_HOUR);
  const earlierTime = (Math.ceil(value / STEP_MINUTES) - 1) * STEP_MINUTES;
  const laterTime = (Math.floor(value / STEP_MINUTES) + 1) * STEP_MINUTES;
  return (
    <View role="group" aria-label={t('datePicker.time')} style={styles.picker}>
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          variant="secondary"
          label={t('datePicker.earlier')}
          isDisabled={earlierTime < 0}
          onPress={() => onChange(earlierTime)}
        />
        <Text variant="heading" align="center" aria-live="polite" style={styles.time}>
          {formatTimeOfDay(value)}
        </Text>
        <IconButton
          icon="plus"
          variant="secondary"
          label={t('datePicker.later')}
          isDisabled={laterTime >= MINUTES_PER_DAY}
          onPress={() => onChange(laterTime)}
        />
      </View>
      <WrapRow style={styles.presets}>
        {presetTimes.map((time) => (
          <Chip
            key={time}
            label={formatTimeOfDay(time)}
            isSelected={time === value}
            onPress={() => onChange(time)}
          />
        ))}
      </WrapRow>
    </View>
  );
}
