import * as v from 'valibot';
import { isChange } from '../api/changeSchema';
import type { Api, CallOptions } from '../api/createApi';
import { vChangePage } from '../api/generated/valibot.gen';
import { RequestError } from '../api/RequestError';
import type { Change, RecordType } from '../domain/records';
import { listRows, type RecordTables } from './recordTable';
import type { Replica } from './replica';

const PAGE_OPTIONS: CallOptions = {
  // The timeout covers the download, and a full page is about 1 MB.
  timeoutMs: 60_000,
  // Each change is validated alone, so that an unknown one does not block the others.
  responseSchema: v.object({ ...vChangePage.entries, changes: v.array(v.unknown()) }),
};

/** Pulls every change after the stored cursor, then removes the outbox items that were sent. */
export async function pullChanges(api: Api, replica: Replica): Promise<void> {
  try {
    await pullFromCursor(api, replica);
  } catch (error) {
    if (!(error instanceof RequestError && error.code === 'cursor_expired')) {
      throw error;
    }
    await replica.commit(() => ({ cursor: null }));
    await pullFromCursor(api, replica);
  }
}

/** Applies all pages at once, so that screens never show half of a server transaction. */
async function pullFromCursor(api: Api, replica: Replica): Promise<void> {
  const initialCursor = replica.getState().cursor;
  const changesByKey = new Map<string, Change>();
  const addChange = (change: Change) => changesByKey.set(`${change.type}/${change.id}`, change);
  if (initialCursor === null) {
    listTombstones(replica.getState().records).forEach(addChange);
  }

  let cursor = initialCursor;
  let hasMore = true;
  while (hasMore) {
    const query = cursor === null ? {} : { cursor };
    const page = await api.call('getChanges', { query }, PAGE_OPTIONS);
    page.changes.filter(isChange).forEach(addChange);
    ({ cursor, hasMore } = page);
  }

  await replica.commit(({ outbox }) => ({
    records: [...changesByKey.values()],
    cursor,
    removedItemIds: outbox.filter(({ isSent }) => isSent).map(({ id }) => id),
  }));
}

/** A pull without a cursor replaces all records: those that it does not return are removed. */
function listTombstones(records: RecordTables): Change[] {
  return (Object.keys(records) as RecordType[]).flatMap((type) =>
    listRows<{ id: string }>(records[type]).map(({ id }) => ({ type, id, record: null })),
  );
}
