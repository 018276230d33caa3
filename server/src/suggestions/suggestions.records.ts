import { and, eq, getTableColumns } from 'drizzle-orm';
import { isTaskVisible } from '../access/visibility.js';
import { suggestions, tasks } from '../database/schema/index.js';
import { defineLoader, VIEWER_ID } from '../sync/record-loader.js';

export const loadSuggestions = defineLoader(suggestions, (db, isRequested) =>
  db
    .select(getTableColumns(suggestions))
    .from(suggestions)
    .innerJoin(tasks, eq(tasks.id, suggestions.taskId))
    .where(and(isRequested, isTaskVisible(VIEWER_ID))),
);
