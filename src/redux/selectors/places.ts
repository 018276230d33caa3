import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store';
import { selectRecords } from './records';

/** Returns the user's places in alphabetical order. */
export const selectPlaces = createSelector(
  [(state: RootState) => selectRecords(state, 'place')],
  (places) => [...places].sort((first, second) => first.label.localeCompare(second.label)),
);
