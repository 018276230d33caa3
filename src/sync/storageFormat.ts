import * as v from 'valibot';
import { vChange } from '../api/generated/valibot.gen';
import type { Change } from '../domain/records';
import type { OutboxItem } from './mutation';
import type { Notice } from './notice';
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

/** Unlike the generated union, a variant tries only the schema of the record's own type. */
const ChangeSchema = v.variant('type', vChange.options);

const OwnerSchema = v.object({ formatVersion: v.number(), userId: v.string() });

const MutationSchema = v.looseObject({
  request: v.looseObject({ operation: v.string() }),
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
}

/** Reads every entry. A damaged one is skipped, and a damaged record makes the next pull full. */
export function parseEntries(entries: Record<string, string>): StoredData {
  const records: Change[] = [];
  const savedItems: OutboxItem[] = [];
  const savedNotices: Notice[] = [];
  const localValues: Record<string, unknown> = {};
  let hasDamagedRecord = false;

  for (const key in entries) {
    const value = parseJson(entries[key]);
    const [section, type, id] = key.split('/');
    if (section === 'record') {
      const change = { type, id, record: value };
      if (value && v.is(ChangeSchema, change)) {
        records.push(change);
      } else {
        hasDamagedRecord = true;
      }
    } else if (section === 'outbox' && v.is(ItemSchema, value)) {
      savedItems.push(value as unknown as OutboxItem);
    } else if (section === 'notice' && v.is(NoticeSchema, value)) {
      savedNotices.push(value as unknown as Notice);
    } else if (isLocalValueKey(key) && value !== null) {
      localValues[key] = value;
    }
  }

  const owner = parseJson(entries[OWNER_KEY]);
  const cursor = parseJson(entries[CURSOR_KEY]);
  return {
    owner: v.is(OwnerSchema, owner) ? owner : null,
    replica: {
      records,
      cursor: typeof cursor === 'string' && !hasDamagedRecord ? cursor : null,
      savedItems,
      savedNotices,
    },
    localValues,
  };
}

function isLocalValueKey(key: string): boolean {
  return key.startsWith(DEVICE_VALUE_PREFIX) || key.startsWith(USER_VALUE_PREFIX);
}

function parseJson(text: string | undefined): unknown {
  try {
    return JSON.parse(text ?? 'null');
  } catch {
    return null;
  }
}
