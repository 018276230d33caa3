import type { Api } from '../api/createApi';
import { RequestError } from '../api/RequestError';
import type { Change, RecordType } from '../domain/records';
import { listRows, type RecordTables } from './recordTable';
import type { Replica } from './replica';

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
    const page = await api.call('getChanges', { query: cursor === null ? {} : { cursor } });
    page.changes.forEach(addChange);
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
