import { useTranslation } from 'react-i18next';
import { addDays, type CalendarDate } from '../../domain/dates/calendarDate';
import { getNextWeekStart } from '../../domain/dates/workingWeek';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { Button } from '../Button/Button';
import { Calendar } from '../Calendar/Calendar';
import { Chip } from '../Chip/Chip';
import { Sheet, type SheetStateProps } from '../Sheet/Sheet';
import { WrapRow } from '../WrapRow/WrapRow';

export interface DatePickerSheetProps extends SheetStateProps {
  /** Default: "Due date". */
  title?: string;
  value: CalendarDate | null;
  /** Earlier days cannot be chosen. */
  minDate?: CalendarDate;
  /** Called after `onClose`. */
  onSelect: (date: CalendarDate) => void;
  /** Offers "No date" while `value` is set. Called after `onClose`. */
  onClear?: () => void;
}

/** Picks a day in one tap. For a day and a time, use `DateTimePickerSheet`. */
export function DatePickerSheet({ isOpen, title, ...props }: DatePickerSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={props.onClose} title={title ?? t('dates.dueDate')}>
      <DatePicker {...props} />
    </Sheet>
  );
}

function DatePicker({
  value,
  minDate = '',
  onSelect,
  onClear,
  onClose,
}: Omit<DatePickerSheetProps, 'isOpen' | 'title'>) {
  const { t } = useTranslation();
  const { localization } = useServices();
  const today = useToday();
  const quickChoices = [
    { label: t('dates.today'), date: today },
    { label: t('dates.tomorrow'), date: addDays(today, 1) },
    { label: t('dates.nextWeek'), date: getNextWeekStart(today, localization.getRegionCode()) },
  ].filter(({ date }) => date >= minDate);

  function selectDate(date: CalendarDate) {
    onClose();
    onSelect(date);
  }

  return (
    <>
      <WrapRow gap={8}>
        {quickChoices.map(({ label, date }) => (
          <Chip
            key={label}
            label={label}
            isSelected={date === value}
            onPress={() => selectDate(date)}
          />
        ))}
      </WrapRow>
      <Calendar value={value} minDate={minDate} onSelect={selectDate} />
      {onClear && value !== null && (
        <Button
          label={t('datePicker.noDate')}
          icon="calendar-x"
          variant="secondary"
          size="medium"
          onPress={() => {
            onClose();
            onClear();
          }}
        />
      )}
    </>
  );
}
