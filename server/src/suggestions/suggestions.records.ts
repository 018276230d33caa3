import { and, eq, getTableColumns } from 'drizzle-orm';
import { isTaskVisible } from '../access/visibility.js';
import { isAnyOf, type Database } from '../database/database.js';
import { suggestions, tasks } from '../database/schema/index.js';

export function loadSuggestions(db: Database, viewerId: string, ids: string[]) {
  return db
    .select(getTableColumns(suggestions))
    .from(suggestions)
    .innerJoin(tasks, eq(tasks.id, suggestions.taskId))
    .where(and(isAnyOf(suggestions.id, ids), isTaskVisible(viewerId)));
}
