import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays, toCalendarDate } from '../../domain/dates/calendarDate';
import { MINUTES_PER_HOUR, createInstant, getTimeOfDay } from '../../domain/dates/timeOfDay';
import { useToday } from '../../hooks/useToday';
import { useFormatters } from '../../i18n';
import { Banner } from '../Banner/Banner';
import { Button } from '../Button/Button';
import { Calendar } from '../Calendar/Calendar';
import { Sheet, type SheetStateProps } from '../Sheet/Sheet';
import { TimePicker } from '../TimePicker/TimePicker';

const DEFAULT_TIME = 9 * MINUTES_PER_HOUR;

export interface DateTimePickerSheetProps extends SheetStateProps {
  title: string;
  /** An ISO 8601 timestamp. Null starts from tomorrow at 9:00. */
  value: string | null;
  /** Called after `onClose` with an ISO 8601 timestamp in the future. */
  onSelect: (instant: string) => void;
}

/** Picks a future day and time, for a reminder. */
export function DateTimePickerSheet({ isOpen, title, ...props }: DateTimePickerSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={props.onClose} title={title}>
      <DateTimeForm {...props} />
    </Sheet>
  );
}

function DateTimeForm({
  value,
  onSelect,
  onClose,
}: Omit<DateTimePickerSheetProps, 'isOpen' | 'title'>) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const today = useToday();
  const [date, setDate] = useState(value ? toCalendarDate(value) : addDays(today, 1));
  const [time, setTime] = useState(value ? getTimeOfDay(value) : DEFAULT_TIME);
  const [rejectedTimestamp, setRejectedTimestamp] = useState<number | null>(null);
  const instant = createInstant(date, time);

  function confirmInstant() {
    if (instant <= new Date()) {
      setRejectedTimestamp(instant.getTime());
      return;
    }
    onClose();
    onSelect(instant.toISOString());
  }

  return (
    <>
      <Calendar value={date} minDate={today} onSelect={setDate} />
      <TimePicker value={time} onChange={setTime} />
      {rejectedTimestamp === instant.getTime() && (
        <Banner tone="danger" icon="clock" message={t('datePicker.timePassed')} />
      )}
      <Button
        label={t('datePicker.confirm', { dateTime: formatDateTime(instant) })}
        onPress={confirmInstant}
      />
    </>
  );
}
