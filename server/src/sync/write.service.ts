import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import type { Actor } from '../auth/actor.js';
import { ApiError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { getPostgresError, SQLSTATE } from '../database/database-errors.js';
import { defineStatement } from '../database/database.js';
import { DatabaseService } from '../database/database.service.js';
import { idempotencyKeys } from '../database/schema/index.js';
import { enqueueMails, MailQueue } from '../mail/mail-queue.js';
import { publishChanges } from './publish-changes.js';
import { findRecord, type RecordOf, type RecordType } from './record-types.js';
import { Write } from './write.js';

type WriteOperation = (write: Write) => Promise<unknown>;

const MAX_ATTEMPT_COUNT = 5;

const getInsertKeyStatement = defineStatement((db) =>
  db
    .insert(idempotencyKeys)
    .values({ userId: sql.placeholder('userId'), key: sql.placeholder('key') })
    .onConflictDoNothing()
    .prepare('insert_idempotency_key'),
);

/** A concurrent request with the same key waits here until the first one commits or rolls back. */
async function claimIdempotencyKey({ db, userId }: Write, key: string): Promise<boolean> {
  const { rowCount } = await getInsertKeyStatement(db).execute({ userId, key });
  return rowCount === 1;
}

function convertConstraintError(error: unknown): unknown {
  const { code, constraint } = getPostgresError(error) ?? {};
  if (code === SQLSTATE.uniqueViolation && constraint?.endsWith('_pkey')) {
    return new ApiError('id_in_use', 'The id of a new record is already in use.');
  }
  if (code === SQLSTATE.foreignKeyViolation) {
    return new ApiError('not_found', 'A referenced record no longer exists.');
  }
  return error;
}

/** The one way to change synced records. */
@Injectable()
export class WriteService {
  constructor(
    private readonly database: DatabaseService,
    private readonly mailQueue: MailQueue,
    private readonly clock: Clock,
  ) {}

  /**
   * Runs `operation` in one transaction with its idempotency key, sync rows, socket events and
   * queued mail. A repeated key skips `operation`, and a deadlock runs it again, so it must have no
   * effect but through its `Write`.
   */
  async run(actor: Actor, operation: WriteOperation): Promise<void> {
    for (let attemptCount = 1; ; attemptCount++) {
      try {
        return await this.runOnce(actor, operation);
      } catch (error) {
        const isDeadlock = getPostgresError(error)?.code === SQLSTATE.deadlockDetected;
        if (!isDeadlock || attemptCount === MAX_ATTEMPT_COUNT) throw convertConstraintError(error);
      }
    }
  }

  /**
   * Like `run`, then returns the record as the actor sees it now. If a later write has removed it,
   * `result_gone` tells the client that this write was applied nonetheless.
   */
  async runAndLoad<T extends RecordType>(
    actor: Actor,
    recordType: T,
    recordId: string,
    operation: WriteOperation,
  ): Promise<RecordOf<T>> {
    await this.run(actor, operation);
    const record = await findRecord(this.database.db, recordType, actor.userId, recordId);
    if (!record) {
      throw new ApiError('result_gone', `The write was applied, but record ${recordId} is gone.`);
    }
    return record;
  }

  private async runOnce({ userId, idempotencyKey }: Actor, operation: WriteOperation) {
    const hasMail = await this.database.runTransaction(async (db) => {
      const write = new Write(db, userId, this.clock.getNow());
      if (idempotencyKey && !(await claimIdempotencyKey(write, idempotencyKey))) return false;
      await operation(write);
      await enqueueMails(write);
      await publishChanges(write);
      return write.mails.length > 0;
    });
    if (hasMail) this.mailQueue.startDelivery();
  }
}
