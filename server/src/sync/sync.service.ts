import { Injectable } from '@nestjs/common';
import { and, eq, gt } from 'drizzle-orm';
import { getOnlyRow } from '../database/database.js';
import { DatabaseService } from '../database/database.service.js';
import { syncChanges, syncCounters, syncEpoch } from '../database/schema/index.js';
import { formatCursor, parseCursor, type SyncPosition } from './cursor.js';
import { RECORD_TYPES, type RecordOf, type RecordType } from './record-types.js';
import type { ChangePage } from './sync.schemas.js';

const PAGE_SIZE = 2000;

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
        record: records.get(`${type} ${id}`) ?? null,
      })),
      cursor: formatCursor({ epoch: head.epoch, sequence: page.at(-1)?.sequence ?? startSequence }),
      hasMore: rows.length > PAGE_SIZE,
    };
  }

  private async getHead(userId: string): Promise<SyncPosition> {
    const { epoch, sequence } = await this.database.db
      .select({ epoch: syncEpoch.epoch, sequence: syncCounters.sequence })
      .from(syncEpoch)
      .leftJoin(syncCounters, eq(syncCounters.userId, userId))
      .then(getOnlyRow);
    return { epoch, sequence: sequence ?? 0 };
  }

  private async loadRecords(userId: string, rows: { type: string; id: string }[]) {
    const records = new Map<string, RecordOf<RecordType>>();
    for (const [type, { load }] of Object.entries(RECORD_TYPES)) {
      const ids = rows.filter((row) => row.type === type).map((row) => row.id);
      if (ids.length === 0) continue;
      for (const record of await load(this.database.db, userId, ids)) {
        records.set(`${type} ${record.id}`, record);
      }
    }
    return records;
  }
}
