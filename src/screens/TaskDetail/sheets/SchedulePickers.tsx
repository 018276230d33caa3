import { useTranslation } from 'react-i18next';
import { DatePickerSheet } from '../../../components/DatePickerSheet/DatePickerSheet';
import { UrgencySheet } from '../../../components/UrgencySheet/UrgencySheet';
import type { Schedule } from '../../../domain/conversation/guidedUpdate';
import { useToday } from '../../../hooks/useToday';
import type { Sheets } from '../../../hooks/useSheets';

export type SchedulePickerName = 'urgency' | 'dueDate' | 'nextUpdate';

interface SchedulePickersProps extends Pick<Sheets<SchedulePickerName>, 'getSheetProps'> {
  schedule: Schedule;
  onChange: (changes: Partial<Schedule>) => void;
}

export function SchedulePickers({ schedule, getSheetProps, onChange }: SchedulePickersProps) {
  const { t } = useTranslation('conversation');
  const today = useToday();
  return (
    <>
      <UrgencySheet
        {...getSheetProps('urgency')}
        value={schedule.urgency}
        onSelect={(urgency) => onChange({ urgency })}
      />
      <DatePickerSheet
        {...getSheetProps('dueDate')}
        value={schedule.dueAt}
        onSelect={(dueAt) => onChange({ dueAt })}
        onClear={() => onChange({ dueAt: null })}
      />
      <DatePickerSheet
        {...getSheetProps('nextUpdate')}
        title={t('fields.nextUpdate')}
        value={schedule.nextUpdateAt}
        minDate={today}
        onSelect={(nextUpdateAt) => onChange({ nextUpdateAt })}
        onClear={() => onChange({ nextUpdateAt: null })}
      />
    </>
  );
}
