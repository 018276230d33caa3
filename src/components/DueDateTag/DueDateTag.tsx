import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { useToday } from '../../hooks/useToday';
import { useFormatters } from '../../i18n';
import type { Tone } from '../../theme';
import { Tag } from '../Tag/Tag';

export interface DueDateTagProps {
  date: CalendarDate;
  /** The tone while `date` is not overdue. Default: `neutral`. */
  tone?: Tone;
  /** Shows "Fri" or "18 Mar" in place of "Fri 12 Mar". */
  isShort?: boolean;
  /** A completed task is never overdue. */
  isCompleted?: boolean;
}

/** A due date relative to today, in the danger tone once it has passed. */
export function DueDateTag({ date, tone, isShort = false, isCompleted = false }: DueDateTagProps) {
  const { t } = useTranslation();
  const { formatDate, formatShortDate } = useFormatters();
  const isOverdue = date < useToday() && !isCompleted;
  const label = isShort ? formatShortDate(date) : formatDate(date);
  return (
    <Tag
      icon="calendar"
      tone={isOverdue ? 'danger' : tone}
      label={label}
      accessibilityLabel={t(isOverdue ? 'dates.overdueLabel' : 'dates.dueLabel', { date: label })}
    />
  );
}
