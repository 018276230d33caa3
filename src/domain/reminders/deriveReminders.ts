import { URGENCIES } from '../capture/urgencyWords';
import type { CalendarDate } from '../dates/calendarDate';
import type { TimeOfDay } from '../dates/timeOfDay';
import { groupBy } from '../groupBy';
import { getItemCapture } from '../inbox/inboxItem';
import { getTaskView } from '../next/nextFilter';
import type { FollowUp, InboxItem, Task, Urgency } from '../records';

export interface FollowUpReminder {
  kind: 'followUp';
  followUpId: string;
  taskId: string;
  taskTitle: string;
  remindAt: string;
}

export interface MorningReminder {
  kind: 'morning';
  date: CalendarDate;
  time: TimeOfDay;
  dueCount: number;
  /** The title of the most urgent item that is due. */
  firstTitle: string;
  /** The view of Next to open: `waiting` if only delegated tasks are due. */
  view: 'mine' | 'waiting';
}

export type Reminder = FollowUpReminder | MorningReminder;

export interface ReminderSources {
  tasks: readonly Task[];
  unclarifiedItems: readonly InboxItem[];
  /** The follow-ups that are not done and whose task is open. */
  activeFollowUps: readonly { followUp: FollowUp; task: Task }[];
}

interface DueEntry {
  dueAt: CalendarDate;
  title: string;
  urgency: Urgency;
  view: MorningReminder['view'];
}

/**
 * Returns one reminder per active follow-up, and one per date from `today` on which a task of the
 * user's or an inbox item is due. A null `morningTime` turns the latter off.
 */
export function deriveReminders(
  sources: ReminderSources,
  userId: string,
  today: CalendarDate,
  morningTime: TimeOfDay | null,
): Reminder[] {
  const followUpReminders = sources.activeFollowUps.map(({ followUp, task }): Reminder => ({
    kind: 'followUp',
    followUpId: followUp.id,
    taskId: task.id,
    taskTitle: task.title,
    remindAt: followUp.remindAt,
  }));
  if (morningTime === null) {
    return followUpReminders;
  }
  const morningReminders = Array.from(
    groupBy(listDueEntries(sources, userId, today), ({ dueAt }) => dueAt),
    ([date, entries]): Reminder => ({
      kind: 'morning',
      date,
      time: morningTime,
      dueCount: entries.length,
      firstTitle: entries.reduce(pickMoreUrgent).title,
      view: entries.some(({ view }) => view === 'mine') ? 'mine' : 'waiting',
    }),
  );
  return [...followUpReminders, ...morningReminders];
}

function listDueEntries(
  { tasks, unclarifiedItems }: ReminderSources,
  userId: string,
  today: CalendarDate,
): DueEntry[] {
  const entries: DueEntry[] = [];
  for (const task of tasks) {
    if (task.status === 'open' && task.dueAt !== null && task.dueAt >= today) {
      const view = getTaskView(task, userId);
      if (view === 'mine' || view === 'waiting') {
        entries.push({ dueAt: task.dueAt, title: task.title, urgency: task.urgency, view });
      }
    }
  }
  for (const { dueAt, title, urgency } of unclarifiedItems.map(getItemCapture)) {
    if (dueAt !== null && dueAt >= today) {
      entries.push({ dueAt, title, urgency: urgency ?? 'normal', view: 'mine' });
    }
  }
  return entries;
}

/** The title breaks a tie, so that the result does not depend on the order of the records. */
function pickMoreUrgent(first: DueEntry, second: DueEntry): DueEntry {
  const difference = URGENCIES.indexOf(first.urgency) - URGENCIES.indexOf(second.urgency);
  return difference < 0 || (difference === 0 && first.title <= second.title) ? first : second;
}
