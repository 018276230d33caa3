import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { getCalendarWeeks, getMonthStart } from '../../domain/dates/calendarGrid';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { useFormatters } from '../../i18n';
import { useStyles } from '../../theme';
import { IconButton } from '../IconButton/IconButton';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { createStyles } from './Calendar.styles';

export interface CalendarProps {
  value: CalendarDate | null;
  /** Earlier days are disabled. */
  minDate?: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

const MAX_FONT_SCALE = 1.3;

/** A month grid. Each day is a button labelled with its long date. */
export function Calendar({ value, minDate = '', onSelect }: CalendarProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { localization } = useServices();
  const { formatDateAs, formatLongDate } = useFormatters();
  const today = useToday();
  const [monthStart, setMonthStart] = useState(() => getMonthStart(value ?? today));
  const weeks = getCalendarWeeks(monthStart, localization.getRegionCode());

  function renderDay(date: CalendarDate) {
    const isSelected = date === value;
    const isToday = date === today;
    const color = getMonthStart(date) === monthStart ? 'text' : 'textMuted';
    return (
      <Touchable
        key={date}
        aria-label={formatLongDate(date)}
        aria-selected={isSelected}
        disabled={date < minDate}
        onPress={() => onSelect(date)}
        style={styles.cell}
      >
        <View style={[styles.day, isToday && styles.today, isSelected && styles.selectedDay]}>
          <Text
            weight={color === 'text' ? 'medium' : 'regular'}
            color={isSelected ? 'onPrimary' : color}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {Number(date.slice(-2))}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          variant="plain"
          label={t('datePicker.previousMonth')}
          isDisabled={monthStart <= minDate}
          onPress={() => setMonthStart(getMonthStart(monthStart, -1))}
        />
        <Text
          variant="subtitle"
          align="center"
          aria-live="polite"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.label}
        >
          {formatDateAs(monthStart, 'month')}
        </Text>
        <IconButton
          icon="chevron-right"
          variant="plain"
          label={t('datePicker.nextMonth')}
          onPress={() => setMonthStart(getMonthStart(monthStart, 1))}
        />
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            variant="tag"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.label}
          >
            {formatDateAs(date, 'weekdayNarrow')}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.row}>
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}
