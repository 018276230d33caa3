import * as v from 'valibot';
import { isChange } from '../api/changeSchema';
import { OPERATIONS } from '../api/createApi';
import type { Change } from '../domain/records';
import { buildDamagedNotice } from './damagedEntry';
import type { OutboxItem } from './mutation';
import type { Notice } from './notice';
import { parseJson } from './parseJson';
import type { ReplicaChange } from './replica';

/** Raise this, and migrate in `DeviceStorage.load`, when a stored value changes its shape. */
export const FORMAT_VERSION = 1;

export const OWNER_KEY = 'owner';
export const CURSOR_KEY = 'cursor';
export const getRecordKey = ({ type, id }: Change) => `record/${type}/${id}`;
export const getItemKey = (id: string) => `outbox/${id}`;
export const getNoticeKey = (id: string) => `notice/${id}`;

/** Local values under this prefix belong to the device and survive sign-out. */
export const DEVICE_VALUE_PREFIX = 'device/';
/** Local values under this prefix belong to the signed-in user. */
export const USER_VALUE_PREFIX = 'user/';

const OwnerSchema = v.object({ formatVersion: v.number(), userId: v.string() });

const MutationSchema = v.looseObject({
  request: v.looseObject({ operation: v.picklist(OPERATIONS) }),
  patches: v.array(v.looseObject({ kind: v.string(), type: v.string(), id: v.string() })),
  subject: v.string(),
});

const ItemSchema = v.object({
  id: v.string(),
  sequence: v.number(),
  mutation: MutationSchema,
  base: v.nullable(v.object({ version: v.number(), fields: v.looseObject({}) })),
  isSent: v.boolean(),
});

const NoticeSchema = v.object({
  id: v.string(),
  kind: v.string(),
  createdAt: v.string(),
  mutation: MutationSchema,
  dependents: v.array(MutationSchema),
});

export interface StoredData {
  owner: v.InferOutput<typeof OwnerSchema> | null;
  /** The change that turns an empty replica into the stored one. */
  replica: ReplicaChange;
  localValues: Record<string, unknown>;
  /** Keys to remove, in order: the cursor if a record is damaged, those records, and null values. */
  obsoleteKeys: string[];
  /** The change that replaces each damaged outbox item or notice with a `damaged` notice. */
  repair: ReplicaChange;
}

/** Reads every entry. A damaged record is skipped, and makes the next pull a full one. */
export function parseEntries(entries: Record<string, string>): StoredData {
  const records: Change[] = [];
  const savedItems: OutboxItem[] = [];
  const savedNotices: Notice[] = [];
  const localValues: Record<string, unknown> = {};
  const damagedRecordKeys: string[] = [];
  const clearedKeys: string[] = [];
  const damagedNotices: Notice[] = [];

  for (const key in entries) {
    const value = parseJson(entries[key]);
    const [section, name = '', recordId] = key.split('/');
    if (section === 'record') {
      const change = { type: name, id: recordId, record: value };
      if (value && isChange(change)) {
        records.push(change);
      } else {
        damagedRecordKeys.push(key);
      }
    } else if (value === null) {
      clearedKeys.push(key);
    } else if (section === 'outbox' && v.is(ItemSchema, value)) {
      savedItems.push(value as unknown as OutboxItem);
    } else if (section === 'notice' && v.is(NoticeSchema, value)) {
      savedNotices.push(value as unknown as Notice);
    } else if (section === 'outbox' || section === 'notice') {
      damagedNotices.push(buildDamagedNotice(name, entries[key] ?? ''));
    } else if (isLocalValueKey(key) && value !== undefined) {
      localValues[key] = value;
    }
  }

  const owner = parseJson(entries[OWNER_KEY]);
  const cursor = parseJson(entries[CURSOR_KEY]);
  const hasDamagedRecord = damagedRecordKeys.length > 0;
  return {
    owner: v.is(OwnerSchema, owner) ? owner : null,
    replica: {
      records,
      cursor: typeof cursor === 'string' && !hasDamagedRecord ? cursor : null,
      savedItems,
      savedNotices: [...savedNotices, ...damagedNotices],
    },
    localValues,
    obsoleteKeys: [...(hasDamagedRecord ? [CURSOR_KEY] : []), ...damagedRecordKeys, ...clearedKeys],
    repair: { savedNotices: damagedNotices, removedItemIds: damagedNotices.map(({ id }) => id) },
  };
}

function isLocalValueKey(key: string): boolean {
  return key.startsWith(DEVICE_VALUE_PREFIX) || key.startsWith(USER_VALUE_PREFIX);
}
