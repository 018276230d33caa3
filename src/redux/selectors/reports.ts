import { createSelector } from '@reduxjs/toolkit';
import { groupOpenTasks } from '../../domain/reports/sourceSelection';
import type { RootState } from '../store';
import { selectActiveGoals } from './goals';
import { selectRecord, selectRecords } from './records';
import { selectUserId } from './session';

export const selectSourceGroups = createSelector(
  [selectActiveGoals, (state: RootState) => selectRecords(state, 'task'), selectUserId],
  groupOpenTasks,
);

/** Returns a new array without the ids whose task or comment is gone. */
export function selectExistingSourceIds(state: RootState, ids: readonly string[]): string[] {
  return ids.filter((id) => selectRecord(state, 'task', id) ?? selectRecord(state, 'comment', id));
}
