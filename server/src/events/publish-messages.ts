import { sql } from 'drizzle-orm';
import { defineStatement, type Database } from '../database/database.js';
import { EVENT_CHANNEL, type ChannelMessage } from './events.schemas.js';

const getNotifyStatement = defineStatement((db) =>
  db
    .select({ messageCount: sql`count(pg_notify(${EVENT_CHANNEL}, message::text))` })
    .from(sql`json_array_elements(${sql.placeholder('messages')}) as message`)
    .prepare('publish_messages'),
);

/** Sends `messages` to every process. In a transaction, PostgreSQL holds them until the commit. */
export async function publishMessages(
  db: Database,
  messages: readonly ChannelMessage[],
): Promise<void> {
  if (messages.length === 0) return;
  await getNotifyStatement(db).execute({ messages: JSON.stringify(messages) });
}
