import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { groupNotifications } from '../../domain/notifications/groupNotifications';
import type { Notification } from '../../domain/records';
import { isTaskOpen } from '../../domain/tasks/taskStatus';
import { getRow } from '../../sync/recordTable';
import type { RootState } from '../store';
import { haveSameElements, selectRecord, selectRecords } from './records';

/**
 * The server deletes a task's notifications when the task is closed or lost. This also hides them
 * while such a change waits in the outbox.
 */
const selectNotifications = lruMemoize(
  (state: RootState): Notification[] =>
    selectRecords(state, 'notification').filter(({ taskId }) => {
      const task = selectRecord(state, 'task', taskId);
      const confirmedTask = getRow(state.records.task, taskId);
      return task && confirmedTask && (isTaskOpen(task) || !isTaskOpen(confirmedTask));
    }),
  {
    equalityCheck: (first: RootState, second: RootState) =>
      first.records === second.records && first.outbox.items === second.outbox.items,
    resultEqualityCheck: haveSameElements,
  },
);

export const selectUnreadNotifications = createSelector([selectNotifications], (notifications) =>
  notifications.filter(({ read }) => !read),
);

export const selectNotificationGroups = createSelector([selectNotifications], groupNotifications);
