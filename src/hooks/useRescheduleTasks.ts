import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '../domain/dates/calendarDate';
import type { Task } from '../domain/records';
import { useFormatters } from '../i18n';
import { buildUpdateTaskMutation } from '../redux/mutations/tasks';
import { enqueueMutations } from '../redux/thunks/outbox';
import { useUndoableWrite } from './useUndoableWrite';

export type TaskDateField = 'dueAt' | 'nextUpdateAt';

/** Returns a function that sets `field` of `tasks` to `date`. Undo restores each task's own date. */
export function useRescheduleTasks(field: TaskDateField) {
  const { t } = useTranslation('taskRow');
  const { formatDate } = useFormatters();
  const writeWithUndo = useUndoableWrite();

  return (tasks: readonly Task[], date: CalendarDate | null) => {
    const setDates = (getDate: (task: Task) => CalendarDate | null) =>
      enqueueMutations(
        tasks.map((task) => buildUpdateTaskMutation(task, { [field]: getDate(task) })),
      );
    void writeWithUndo(
      date ? t('dateChanged', { date: formatDate(date) }) : t('dateRemoved'),
      setDates(() => date),
      setDates((task) => task[field]),
    );
  };
}
