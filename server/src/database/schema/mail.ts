import { index, integer, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
import type { Mail } from '../../mail/mail.js';
import { instant } from './columns.js';
import { userReference } from './users.js';

/** Mail of committed writes that the SMTP server has not accepted yet. */
export const queuedMails = pgTable(
  'queued_mails',
  {
    id: uuid().primaryKey().defaultRandom(),
    senderId: userReference(),
    mail: jsonb().$type<Mail>().notNull(),
    attemptCount: integer().notNull().default(0),
    nextAttemptAt: instant().notNull(),
  },
  (table) => [index().on(table.nextAttemptAt), index().on(table.senderId)],
);
