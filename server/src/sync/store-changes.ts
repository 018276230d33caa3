import { count, sql } from 'drizzle-orm';
import { defineStatement } from '../database/database.js';

import type { Write } from './write.js';

const getStoreStatement = defineStatement((db) => {
  // The parameter is JSON and not an array, whose length would make PostgreSQL plan each call.
  // The changes of a user whom this write deleted are skipped.
  const changes = db.$with('changes', {}).as(sql`
    select *, row_number() over (partition by user_id order by position desc) - 1 as distance
    from rows from (
      json_to_recordset(${sql.placeholder('changes')})
        as ("userId" uuid, "recordType" text, "recordId" uuid)
    ) with ordinality as change (user_id, record_type, record_id, position)
    where (select true from users where id = user_id)`);

  // A user's counter stays locked until the commit, so their sequences become visible in order.
  // Counters are locked in id order, so two writes cannot deadlock on them.
  const counters = db.$with('counters', {}).as(sql`
    insert into sync_counters (user_id, sequence)
    select user_id, count(*) from changes group by user_id order by user_id
    on conflict (user_id) do update set sequence = sync_counters.sequence + excluded.sequence
    returning user_id, sequence`);

  const storedChanges = db.$with('stored_changes', {}).as(sql`
    insert into sync_changes (user_id, record_type, record_id, sequence)
    select user_id, record_type, record_id, sequence - distance
    from changes join counters using (user_id)
    on conflict (user_id, record_type, record_id) do update set sequence = excluded.sequence`);

  return db
    .with(changes, counters, storedChanges)
    .select({ userCount: count() })
    .from(sql`counters`)
    .prepare('store_changes');
});

/** Stores the write's sync rows, in one statement. */
export async function storeChanges(write: Write): Promise<void> {
  const changes = write.getChanges();
  if (changes.length === 0) return;
  await getStoreStatement(write.db).execute({ changes: JSON.stringify(changes) });
}
