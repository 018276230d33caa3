import { createSelector } from '@reduxjs/toolkit';
import { listTeammates } from '../../domain/sharing/teammates';
import type { Mutation } from '../../sync/mutation';
import { getShareRequest } from '../mutations/members';
import type { RootState } from '../store';
import { selectRecords } from './records';
import { selectUserId } from './session';

export const selectTeammates = createSelector(
  [(state: RootState) => selectRecords(state, 'task'), selectUserId],
  listTeammates,
);

/** Returns the task's latest change of members whose result the device has not pulled yet. */
export function selectPendingShare(state: RootState, taskId: string): Mutation | undefined {
  return state.outbox.items
    .filter(({ mutation }) => getShareRequest(mutation)?.taskId === taskId)
    .at(-1)?.mutation;
}

export function selectHasPendingNudge(state: RootState, taskId: string): boolean {
  return state.outbox.items.some(
    ({ isSent, mutation: { request } }) =>
      !isSent && request.operation === 'createNudge' && request.path.id === taskId,
  );
}
