import { createSelector } from '@reduxjs/toolkit';
import { compareCreation } from '../../domain/compareCreation';
import { getTaskView } from '../../domain/next/nextFilter';
import type { RootState } from '../store';
import { selectRecords } from './records';
import { selectUserId } from './session';

/** Returns the user's contexts, oldest first. */
export const selectContexts = createSelector(
  [(state: RootState) => selectRecords(state, 'context')],
  (contexts) => [...contexts].sort(compareCreation),
);

/** Returns, by context id, how many tasks Next lists under Mine. A context with none is absent. */
export const selectContextTaskCounts = createSelector(
  [(state: RootState) => selectRecords(state, 'task'), selectUserId],
  (tasks, userId) => {
    const counts = new Map<string, number>();
    for (const task of tasks) {
      if (getTaskView(task, userId) === 'mine') {
        task.contextIds.forEach((id) => counts.set(id, (counts.get(id) ?? 0) + 1));
      }
    }
    return counts;
  },
);
