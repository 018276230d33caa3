import { lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { compareCreation } from '../../domain/compareCreation';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import type { TimeOfDay } from '../../domain/dates/timeOfDay';
import type { InboxItem, Task } from '../../domain/records';
import {
  deriveReminders,
  type Reminder,
  type ReminderSources,
} from '../../domain/reminders/deriveReminders';
import { isTaskOpen } from '../../domain/tasks/taskStatus';
import { morningReminderPreference } from '../localValues/reminderPreferences';
import type { RootState } from '../store';
import { selectUnclarifiedItems } from './inbox';
import { createSortedSelector } from './incrementalSelectors';
import { selectRecord, selectRecords } from './records';
import { selectUserId } from './session';

type ActiveFollowUps = ReminderSources['activeFollowUps'];

function haveEqualElements(first: readonly object[], second: readonly object[]): boolean {
  return (
    first.length === second.length &&
    first.every((element, index) => shallowEqual(element, second[index]))
  );
}

/** Returns the follow-ups that are not done and whose task is open. */
export const selectActiveFollowUps = lruMemoize(
  (state: RootState): ActiveFollowUps =>
    selectRecords(state, 'followUp').flatMap((followUp) => {
      const task = followUp.done ? undefined : selectRecord(state, 'task', followUp.taskId);
      return task && isTaskOpen(task) ? { followUp, task } : [];
    }),
  { resultEqualityCheck: haveEqualElements },
);

const selectDatedTasks = createSortedSelector(
  'task',
  (task) => task.dueAt !== null && isTaskOpen(task),
  compareCreation,
);

const getReminders = lruMemoize(
  (
    tasks: readonly Task[],
    unclarifiedItems: readonly InboxItem[],
    activeFollowUps: ActiveFollowUps,
    userId: string,
    today: CalendarDate,
    morningTime: TimeOfDay | null,
  ) => deriveReminders({ tasks, unclarifiedItems, activeFollowUps }, userId, today, morningTime),
  { resultEqualityCheck: haveEqualElements },
);

/** The result keeps its identity until a reminder changes. */
export function selectReminders(state: RootState, today: CalendarDate): Reminder[] {
  const { isEnabled, time } = morningReminderPreference.selectValue(state);
  return getReminders(
    selectDatedTasks(state),
    selectUnclarifiedItems(state),
    selectActiveFollowUps(state),
    selectUserId(state),
    today,
    isEnabled ? time : null,
  );
}
