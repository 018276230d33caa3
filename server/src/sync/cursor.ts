import { sql } from 'drizzle-orm';
import { ApiError } from '../common/api-error.js';
import type { Database } from '../database/database.js';
import { syncEpoch } from '../database/schema/index.js';

export interface SyncPosition {
  epoch: string;
  sequence: number;
}

export function formatCursor({ epoch, sequence }: SyncPosition): string {
  return `${epoch}.${sequence}`;
}

/** Returns the cursor's sequence, or throws 410 if it is from another epoch or ahead of `head`. */
export function parseCursor(cursor: string, head: SyncPosition): number {
  const [, epoch, sequence] = /^([\da-f-]+)\.(\d+)$/.exec(cursor) ?? [];
  if (epoch !== head.epoch || Number(sequence) > head.sequence) {
    throw new ApiError('cursor_expired', 'cursor is unknown. Sync again without a cursor.');
  }
  return Number(sequence);
}

/** Invalidates every cursor. A restored backup would otherwise reuse sequences that devices hold. */
export async function rotateSyncEpoch(db: Database): Promise<void> {
  await db.update(syncEpoch).set({ epoch: sql`default` });
}
