import { createSelector } from '@reduxjs/toolkit';
import type { CaptureNames } from '../../domain/capture/types';
import type { RootState } from '../store';
import { selectContexts } from './contexts';
import { selectActiveGoals } from './goals';

/** Returns the records that `#` and `@` can name. A goal's own field names no goal. */
export const selectCaptureNames = createSelector(
  [selectActiveGoals, selectContexts, (_state: RootState, goalId: string | null) => goalId],
  (goals, contexts, goalId): CaptureNames => ({ goals: goalId === null ? goals : [], contexts }),
);
