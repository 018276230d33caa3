import type { CalendarDate } from '../dates/calendarDate';
import type { Task } from '../records';

export type Schedule = Pick<Task, 'urgency' | 'dueAt' | 'nextUpdateAt'>;

/** An update answers a `nextUpdateAt` that has arrived, so the form starts with it cleared. */
export function getInitialScheduleChanges(
  { nextUpdateAt }: Schedule,
  today: CalendarDate,
): Partial<Schedule> {
  return nextUpdateAt !== null && nextUpdateAt <= today ? { nextUpdateAt: null } : {};
}

/** Returns the entries of `changes` that differ from `schedule`. Only those can conflict. */
export function omitUnchangedFields(
  schedule: Schedule,
  changes: Partial<Schedule>,
): Partial<Schedule> {
  return Object.fromEntries(
    Object.entries(changes).filter(([name, value]) => schedule[name as keyof Schedule] !== value),
  );
}
