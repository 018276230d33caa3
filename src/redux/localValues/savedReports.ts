import { createSelector } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { vReport } from '../../api/generated/valibot.gen';
import { defineLocalCollection } from './localValue';

export const savedReports = defineLocalCollection({
  name: 'report',
  schema: v.nullable(vReport),
  defaultValue: null,
});

/** Returns the reports on this device, newest first. */
export const selectSavedReports = createSelector([savedReports.selectEntries], (reportsById) =>
  Object.values(reportsById)
    .filter((report) => report !== null)
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt)),
);
