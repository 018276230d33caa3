import { parse, type GenericSchema, type InferOutput } from 'valibot';
import { loadComments } from '../comments/comments.records.js';
import { CommentSchema } from '../comments/comments.schemas.js';
import { loadClarifications } from '../clarifications/clarifications.records.js';
import { ClarificationSchema } from '../clarifications/clarifications.schemas.js';
import { requireFound } from '../common/api-error.js';
import { loadContexts } from '../contexts/contexts.records.js';
import { ContextSchema } from '../contexts/contexts.schemas.js';
import type { Database } from '../database/database.js';
import { loadFollowUps } from '../follow-ups/follow-ups.records.js';
import { FollowUpSchema } from '../follow-ups/follow-ups.schemas.js';
import { loadGoals } from '../goals/goals.records.js';
import { GoalSchema } from '../goals/goals.schemas.js';
import { loadInboxItems } from '../inbox-items/inbox-items.records.js';
import { InboxItemSchema } from '../inbox-items/inbox-items.schemas.js';
import { loadBlocks } from '../members/members.records.js';
import { BlockSchema } from '../members/members.schemas.js';
import { loadNotifications } from '../notifications/notifications.records.js';
import { NotificationSchema } from '../notifications/notifications.schemas.js';
import { loadPlaces } from '../places/places.records.js';
import { PlaceSchema } from '../places/places.schemas.js';
import { loadEntitlements } from '../subscriptions/subscriptions.records.js';
import { EntitlementSchema } from '../subscriptions/subscriptions.schemas.js';
import { loadSuggestions } from '../suggestions/suggestions.records.js';
import { SuggestionSchema } from '../suggestions/suggestions.schemas.js';
import { loadTasks } from '../tasks/tasks.records.js';
import { TaskSchema } from '../tasks/tasks.schemas.js';
import { loadUsers } from '../users/users.records.js';
import { UserSchema } from '../users/users.schemas.js';
import type { RecordLoader } from './record-loader.js';

function defineRecordType<S extends GenericSchema<unknown, { id: string }>>(
  schema: S,
  load: RecordLoader<InferOutput<S>>,
) {
  return { schema, load };
}

/** Every record type that syncs. A line here adds it to `/sync` and to the OpenAPI file. */
export const RECORD_TYPES = {
  user: defineRecordType(UserSchema, loadUsers),
  goal: defineRecordType(GoalSchema, loadGoals),
  inboxItem: defineRecordType(InboxItemSchema, loadInboxItems),
  clarification: defineRecordType(ClarificationSchema, loadClarifications),
  task: defineRecordType(TaskSchema, loadTasks),
  comment: defineRecordType(CommentSchema, loadComments),
  followUp: defineRecordType(FollowUpSchema, loadFollowUps),
  context: defineRecordType(ContextSchema, loadContexts),
  place: defineRecordType(PlaceSchema, loadPlaces),
  suggestion: defineRecordType(SuggestionSchema, loadSuggestions),
  notification: defineRecordType(NotificationSchema, loadNotifications),
  block: defineRecordType(BlockSchema, loadBlocks),
  entitlement: defineRecordType(EntitlementSchema, loadEntitlements),
};

export type RecordType = keyof typeof RECORD_TYPES;
export const RECORD_TYPE_NAMES = Object.keys(RECORD_TYPES) as RecordType[];
export type RecordOf<T extends RecordType> = InferOutput<(typeof RECORD_TYPES)[T]['schema']>;

/** Returns the visible records among `ids`, without the columns that their schema does not declare. */
export async function loadPublicRecords(
  db: Database,
  recordType: RecordType,
  viewerId: string,
  ids: string[],
): Promise<RecordOf<RecordType>[]> {
  const { schema, load } = RECORD_TYPES[recordType];
  return (await load(db, viewerId, ids)).map((record) => parse(schema, record));
}

/** Returns one record as the viewer sees it, or undefined if it is absent or not visible. */
export async function findRecord<T extends RecordType>(
  db: Database,
  recordType: T,
  viewerId: string,
  id: string,
): Promise<RecordOf<T> | undefined> {
  const [record] = await RECORD_TYPES[recordType].load(db, viewerId, [id]);
  return record as RecordOf<T> | undefined;
}

/** Like `findRecord`, but throws 404. */
export async function loadRecord<T extends RecordType>(
  db: Database,
  recordType: T,
  viewerId: string,
  id: string,
): Promise<RecordOf<T>> {
  return requireFound(await findRecord(db, recordType, viewerId, id), id);
}
