import { Injectable } from '@nestjs/common';
import { and, eq, gt, sql } from 'drizzle-orm';
import { defineStatement, getOnlyRow } from '../database/database.js';
import { DatabaseService } from '../database/database.service.js';
import { syncChanges, syncCounters, syncEpoch } from '../database/schema/index.js';
import { formatCursor, parseCursor, type SyncPosition } from './cursor.js';
import { RECORD_TYPES, type RecordOf, type RecordType } from './record-types.js';
import type { ChangePage } from './sync.schemas.js';

const PAGE_SIZE = 2000;

const getHeadStatement = defineStatement((db) =>
  db
    .select({ epoch: syncEpoch.epoch, sequence: syncCounters.sequence })
    .from(syncEpoch)
    .leftJoin(syncCounters, eq(syncCounters.userId, sql.placeholder('userId')))
    .prepare('load_sync_head'),
);

@Injectable()
export class SyncService {
  constructor(private readonly database: DatabaseService) {}

  /**
   * Records are read after their sync rows and may be newer. That is harmless: the write that
   * changed one also moved its sync row past the returned cursor.
   */
  async getChanges(userId: string, cursor?: string): Promise<ChangePage> {
    const head = await this.getHead(userId);
    const startSequence = cursor ? parseCursor(cursor, head) : 0;
    if (startSequence === head.sequence)
      return { changes: [], cursor: formatCursor(head), hasMore: false };

    const rows = await this.database.db
      .select({
        type: syncChanges.recordType,
        id: syncChanges.recordId,
        sequence: syncChanges.sequence,
      })
      .from(syncChanges)
      .where(and(eq(syncChanges.userId, userId), gt(syncChanges.sequence, startSequence)))
      .orderBy(syncChanges.sequence)
      .limit(PAGE_SIZE + 1);
    const page = rows.slice(0, PAGE_SIZE);
    const records = await this.loadRecords(userId, page);
    return {
      changes: page.map(({ type, id }) => ({
        type,
        id,
        record: records.get(type)?.get(id) ?? null,
      })),
      cursor: formatCursor({ epoch: head.epoch, sequence: page.at(-1)?.sequence ?? startSequence }),
      hasMore: rows.length > PAGE_SIZE,
    };
  }

  private async getHead(userId: string): Promise<SyncPosition> {
    const rows = await getHeadStatement(this.database.db).execute({ userId });
    const { epoch, sequence } = getOnlyRow(rows);
    return { epoch, sequence: sequence ?? 0 };
  }

  /** Returns the visible records among `rows`, by type and id. */
  private async loadRecords(userId: string, rows: { type: string; id: string }[]) {
    const entries = Object.entries(RECORD_TYPES).map(async ([type, { load }]) => {
      const ids = rows.filter((row) => row.type === type).map((row) => row.id);
      const records: RecordOf<RecordType>[] =
        ids.length > 0 ? await load(this.database.db, userId, ids) : [];
      return [type, new Map(records.map((record) => [record.id, record]))] as const;
    });
    return new Map(await Promise.all(entries));
  }
}
