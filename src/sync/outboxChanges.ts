import { createId } from './createId';
import type { Edit, Mutation, OutboxItem } from './mutation';
import type { Notice, NoticeKind } from './notice';
import { applyPatches, buildUpdatePatch, type Patch } from './patches';
import { getRow, type RecordTable } from './recordTable';
import type { ReplicaChange, ReplicaState } from './replica';

type VersionedRecord = { version: number } & Record<string, unknown>;

/** Appends `mutations` to the outbox, each based on the record as the user sees it. */
export function buildEnqueueChange(state: ReplicaState, mutations: Mutation[]): ReplicaChange {
  const outbox = [...state.outbox];
  for (const mutation of mutations) {
    outbox.push({
      id: createId(),
      sequence: Math.floor(outbox.at(-1)?.sequence ?? 0) + 1,
      mutation,
      base: mutation.edit ? getBase({ ...state, outbox }, mutation.edit) : null,
      isSent: false,
    });
  }
  return { savedItems: outbox.slice(state.outbox.length) };
}

/** Marks `item` as sent, and moves the edits that were based on the same version up by one. */
export function buildAcceptChange(state: ReplicaState, item: OutboxItem): ReplicaChange {
  const { base, mutation } = item;
  const { edit } = mutation;
  if (!edit || !base) {
    return { savedItems: [{ ...item, isSent: true }] };
  }
  const version = base.version + 1;
  const versionPatches =
    getBase(state, edit).version < version
      ? [buildUpdatePatch(edit.type, edit.id, { version })]
      : [];
  const patches = [...mutation.patches, ...versionPatches];
  const movedItems = state.outbox.flatMap((queuedItem) =>
    queuedItem.sequence > item.sequence &&
    queuedItem.mutation.edit?.id === edit.id &&
    queuedItem.base?.version === base.version
      ? { ...queuedItem, base: { ...queuedItem.base, version } }
      : [],
  );
  return {
    savedItems: [{ ...item, mutation: { ...mutation, patches }, isSent: true }, ...movedItems],
  };
}

/** Removes `item` and the items that depend on it, and keeps their texts in one notice. */
export function buildDropChange(
  state: ReplicaState,
  item: OutboxItem,
  kind: NoticeKind,
  code: string | null = null,
): ReplicaChange {
  const dependents = findDependents(state.outbox, item);
  const { cleanup } = item.mutation;
  return {
    ...(cleanup && buildEnqueueChange(state, [cleanup])),
    removedItemIds: [item, ...dependents].map(({ id }) => id),
    savedNotices: [
      { ...buildNotice(item, kind), code, dependents: dependents.map(({ mutation }) => mutation) },
    ],
  };
}

/** Settles a 409 for `item`. `state` must hold the records pulled after that response. */
export function buildConflictChange(state: ReplicaState, item: OutboxItem): ReplicaChange {
  const { base, mutation } = item;
  const { edit } = mutation;
  const serverRecord = edit && getRow(getTable(state, edit), edit.id);
  if (!edit || !base || !serverRecord || serverRecord.version === base.version) {
    return buildDropChange(state, item, 'refused', 'version_conflict');
  }
  if (mutation.requiresReviewOnConflict) {
    return buildDropChange(state, item, 'review');
  }
  if (mutation.conflictFallbacks) {
    return buildFallbackChange(item, mutation.conflictFallbacks);
  }
  const hasConflict = Object.entries(edit.fields).some(
    ([name, value]) =>
      !isEqual(serverRecord[name], base.fields[name]) && !isEqual(serverRecord[name], value),
  );
  if (hasConflict) {
    return buildDropChange(state, item, 'conflict');
  }
  return {
    savedItems: [{ ...item, base: { ...base, version: serverRecord.version } }],
    // The record's id makes several merged edits of one record share a notice.
    savedNotices: [{ ...buildNotice(item, 'merged'), id: edit.id }],
  };
}

function buildFallbackChange(item: OutboxItem, fallbacks: Mutation[]): ReplicaChange {
  return {
    // The first fallback overwrites `item`, so that the replacement is one atomic write.
    savedItems: fallbacks.map((mutation, index) => ({
      id: index === 0 ? item.id : createId(),
      sequence: item.sequence + index / fallbacks.length,
      mutation,
      base: mutation.edit ? item.base : null,
      isSent: false,
    })),
  };
}

function buildNotice({ id, mutation }: OutboxItem, kind: NoticeKind): Notice {
  return { id, kind, createdAt: new Date().toISOString(), code: null, mutation, dependents: [] };
}

/** An item depends on another if its request names an id that the other one creates. */
function findDependents(outbox: readonly OutboxItem[], item: OutboxItem): OutboxItem[] {
  const missingIds = new Set(getCreatedIds(item));
  const dependents: OutboxItem[] = [];
  for (const laterItem of outbox.filter(({ sequence }) => sequence > item.sequence)) {
    if (listStrings(laterItem.mutation.request).some((value) => missingIds.has(value))) {
      dependents.push(laterItem);
      getCreatedIds(laterItem).forEach((id) => missingIds.add(id));
    }
  }
  return dependents;
}

function getCreatedIds({ mutation }: OutboxItem): string[] {
  return mutation.patches.filter(({ kind }) => kind === 'create').map(({ id }) => id);
}

function listStrings(value: unknown): string[] {
  if (typeof value === 'object' && value !== null) {
    return Object.values(value).flatMap(listStrings);
  }
  return typeof value === 'string' ? [value] : [];
}

function getBase(state: ReplicaState, edit: Edit): NonNullable<OutboxItem['base']> {
  const isOfRecord = ({ type, id }: Patch) => type === edit.type && id === edit.id;
  const patches = state.outbox
    .filter(({ mutation }) => mutation.patches.some(isOfRecord))
    .flatMap(({ mutation }) => mutation.patches.filter(isOfRecord));
  const record = getRow(applyPatches(getTable(state, edit), patches), edit.id);
  return {
    // An edit of a record that no longer exists is refused by the server, with a notice.
    version: record?.version ?? 1,
    fields: Object.fromEntries(Object.keys(edit.fields).map((name) => [name, record?.[name]])),
  };
}

function getTable(state: ReplicaState, edit: Edit): RecordTable<VersionedRecord> | undefined {
  return state.records[edit.type];
}

function isEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}
