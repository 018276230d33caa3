import { createSelector } from '@reduxjs/toolkit';
import { compareCreation } from '../../domain/compareCreation';
import type { RootState } from '../store';
import { selectRecords } from './records';

/** Returns the user's contexts, oldest first. */
export const selectContexts = createSelector(
  [(state: RootState) => selectRecords(state, 'context')],
  (contexts) => [...contexts].sort(compareCreation),
);
