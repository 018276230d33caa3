import { Injectable } from '@nestjs/common';
import { and, eq, gt, sql } from 'drizzle-orm';
import { mapBatches, serializeArray, STREAM_BATCH_SIZE } from '../common/json-stream.js';
import { splitIntoBatches } from '../common/split-into-batches.js';
import { defineStatement, getOnlyRow, type Database } from '../database/database.js';
import { DatabaseService } from '../database/database.service.js';
import { syncChanges, syncCounters, syncEpoch } from '../database/schema/index.js';
import { formatCursor, parseCursor, type SyncPosition } from './cursor.js';
import {
  loadPublicRecords,
  RECORD_TYPE_NAMES,
  type RecordOf,
  type RecordType,
} from './record-types.js';
import type { ChangePage } from './sync.schemas.js';

const PAGE_SIZE = 2000;

const getHeadStatement = defineStatement((db) =>
  db
    .select({ epoch: syncEpoch.epoch, sequence: syncCounters.sequence })
    .from(syncEpoch)
    .leftJoin(syncCounters, eq(syncCounters.userId, sql.placeholder('userId')))
    .prepare('load_sync_head'),
);

type ChangeRow = { type: string; id: string };

/** Adds to each row its record, or null for a tombstone. */
async function loadChanges(db: Database, userId: string, rows: ChangeRow[]) {
  const recordsByType = new Map<string, Map<string, RecordOf<RecordType>>>();
  for (const type of RECORD_TYPE_NAMES) {
    const ids = rows.filter((row) => row.type === type).map((row) => row.id);
    if (ids.length === 0) continue;
    const records = await loadPublicRecords(db, type, userId, ids);
    recordsByType.set(type, new Map(records.map((record) => [record.id, record])));
  }
  return rows.map(({ type, id }) => ({
    type,
    id,
    record: recordsByType.get(type)?.get(id) ?? null,
  }));
}

async function* serializePage(
  changeBatches: AsyncIterable<unknown[]>,
  { cursor, hasMore }: Omit<ChangePage, 'changes'>,
) {
  yield `{"cursor":"${cursor}","hasMore":${hasMore},"changes":`;
  yield* serializeArray(changeBatches);
  yield '}';
}

@Injectable()
export class SyncService {
  constructor(private readonly database: DatabaseService) {}

  /**
   * Returns a `ChangePage` as chunks of JSON. Records are read after their sync rows and may be
   * newer. That is harmless: the write that changed one also moved its sync row past the cursor.
   */
  async getChanges(userId: string, cursor?: string): Promise<AsyncIterable<string>> {
    const head = await this.getHead(userId);
    const startSequence = cursor ? parseCursor(cursor, head) : 0;
    const rows =
      startSequence < head.sequence ? await this.listChangeRows(userId, startSequence) : [];
    const page = rows.slice(0, PAGE_SIZE);

    const changeBatches = mapBatches(splitIntoBatches(page, STREAM_BATCH_SIZE), (batch) =>
      loadChanges(this.database.db, userId, batch),
    );
    return serializePage(changeBatches, {
      cursor: formatCursor({ epoch: head.epoch, sequence: page.at(-1)?.sequence ?? startSequence }),
      hasMore: rows.length > PAGE_SIZE,
    });
  }

  private async getHead(userId: string): Promise<SyncPosition> {
    const rows = await getHeadStatement(this.database.db).execute({ userId });
    const { epoch, sequence } = getOnlyRow(rows);
    return { epoch, sequence: sequence ?? 0 };
  }

  /** Returns at most one row more than a page. */
  private listChangeRows(userId: string, startSequence: number) {
    const { recordType, recordId, sequence } = syncChanges;
    return this.database.db
      .select({ type: recordType, id: recordId, sequence })
      .from(syncChanges)
      .where(and(eq(syncChanges.userId, userId), gt(sequence, startSequence)))
      .orderBy(sequence)
      .limit(PAGE_SIZE + 1);
  }
}
