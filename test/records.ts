import type {
  Change,
  Comment,
  Context,
  Goal,
  InboxItem,
  Place,
  RecordOf,
  RecordType,
  Task,
  User,
} from '../src/domain/records';
import { createId } from '../src/sync/createId';

export const TEST_USER: User = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'owner@example.com',
  displayName: 'Owner',
  locale: 'en',
  createdAt: '2027-01-01T09:00:00.000Z',
};

let lastTimestamp = 0;

/** Returns the current instant, later than any returned before, so that records keep their order. */
function getNextInstant(): string {
  const now = Date.now();
  lastTimestamp = now > lastTimestamp || lastTimestamp - now > 60_000 ? now : lastTimestamp + 1;
  return new Date(lastTimestamp).toISOString();
}

export function createTestGoal(fields: Partial<Goal> = {}): Goal {
  const now = getNextInstant();
  return {
    id: createId(),
    title: 'Launch',
    note: null,
    species: 'sunflower',
    archived: false,
    lastActivityAt: now,
    createdAt: now,
    version: 1,
    ...fields,
  };
}

export function createTestTask(fields: Partial<Task> = {}): Task {
  const now = getNextInstant();
  return {
    id: createId(),
    creatorId: TEST_USER.id,
    creatorName: 'Owner',
    creatorEmail: TEST_USER.email,
    goalId: null,
    title: 'Book venue',
    status: 'open',
    urgency: 'normal',
    dueAt: null,
    nextUpdateAt: null,
    contextIds: [],
    sortIndex: 'a0',
    delegateId: null,
    members: [],
    latestCommentAt: null,
    completedAt: null,
    archivedWithGoal: false,
    createdAt: now,
    updatedAt: now,
    version: 1,
    ...fields,
  };
}

export function createTestComment(fields: Pick<Comment, 'taskId'> & Partial<Comment>): Comment {
  const now = getNextInstant();
  return {
    id: createId(),
    authorId: TEST_USER.id,
    authorName: 'Owner',
    body: 'Room for 80',
    visibility: 'private',
    actionable: false,
    checked: false,
    createdAt: now,
    sharedAt: fields.visibility === 'shared' ? now : null,
    editedAt: null,
    version: 1,
    ...fields,
  };
}

export function createTestInboxItem(fields: Partial<InboxItem> = {}): InboxItem {
  return {
    id: createId(),
    text: 'Book venue',
    tokens: [],
    capturedAt: getNextInstant(),
    snoozed: false,
    snoozedUntil: null,
    clarificationId: null,
    version: 1,
    ...fields,
  };
}

export function createTestContext(fields: Partial<Context> = {}): Context {
  return {
    id: createId(),
    name: 'Office',
    type: 'manual',
    placeId: null,
    calendarKeyword: null,
    createdAt: getNextInstant(),
    ...fields,
  };
}

export function createTestPlace(fields: Partial<Place> = {}): Place {
  return {
    id: createId(),
    label: 'Office',
    lat: 51.5,
    lng: 0,
    radiusM: 100,
    address: '',
    ...fields,
  };
}

export type TestRecords = { [Type in RecordType]?: RecordOf<Type>[] };

export function toChanges(records: TestRecords): Change[] {
  return Object.entries(records).flatMap(([type, rows]) =>
    rows.map((record) => ({ type, id: record.id, record }) as Change),
  );
}
