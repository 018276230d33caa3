import { sql } from 'drizzle-orm';
import { defineStatement } from '../database/database.js';
import { EVENT_CHANNEL } from '../events/events.schemas.js';
import type { Write } from './write.js';

const getPublishStatement = defineStatement((db) => {
  // The changes of a user whom this write deleted are skipped.
  const changes = db.$with('changes', {}).as(sql`
    select *, row_number() over (partition by user_id order by position desc) - 1 as distance
    from unnest(
      ${sql.placeholder('userIds')}::uuid[],
      ${sql.placeholder('recordTypes')}::text[],
      ${sql.placeholder('recordIds')}::uuid[]
    ) with ordinality as change (user_id, record_type, record_id, position)
    where exists (select from users where id = user_id)`);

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
    .select({ messageCount: sql`count(pg_notify(${EVENT_CHANNEL}, payload))` })
    .from(sql`unnest(${sql.placeholder('payloads')}::text[]) as payload`)
    .prepare('publish_changes');
});

/** Stores the write's sync rows and queues its NOTIFY messages, in one round trip. */
export async function publishChanges(write: Write): Promise<void> {
  const changes = write.getChanges();
  await getPublishStatement(write.db).execute({
    userIds: changes.map((change) => change.userId),
    recordTypes: changes.map((change) => change.recordType),
    recordIds: changes.map((change) => change.recordId),
    payloads: write.getMessages().map((message) => JSON.stringify(message)),
  });
}
