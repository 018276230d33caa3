import { Injectable } from '@nestjs/common';

import type { Actor } from '../auth/actor.js';
import { ApiError } from '../common/api-error.js';
import { batchCalls } from '../common/batch-calls.js';
import { Clock } from '../common/clock.js';
import { getPostgresError, SQLSTATE } from '../database/database-errors.js';
import { runPipeline, type Connection } from '../database/database.js';
import { DatabaseService } from '../database/database.service.js';

import { createSyncMessage } from '../events/events.schemas.js';
import { publishMessages } from '../events/publish-messages.js';
import { enqueueMails, MailQueue } from '../mail/mail-queue.js';
import { claimIdempotencyKey } from './idempotency-keys.js';

import { findRecord, type RecordOf, type RecordType } from './record-types.js';
import { storeChanges } from './store-changes.js';
import { Write } from './write.js';

type WriteOperation = (write: Write) => Promise<unknown>;

type ResultLoader<T> = (db: Connection) => Promise<T>;

const MAX_ATTEMPT_COUNT = 5;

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
  /**
   * Tells a user's devices to sync. PostgreSQL commits the transactions that NOTIFY one at a time,
   * so the message that nearly every write has is sent after the commit, and before the response.
   */
  private readonly requestSync = batchCalls(async (userIds: readonly string[]) => {
    await publishMessages(this.database.db, userIds.map(createSyncMessage));
    return [...userIds];
  });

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
  run(actor: Actor, operation: WriteOperation): Promise<void> {
    return this.runWithRetries(actor, operation, () => Promise.resolve());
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
    const record = await this.runWithRetries(actor, operation, (db) =>
      findRecord(db, recordType, actor.userId, recordId),
    );
    if (!record) {
      throw new ApiError('result_gone', `The write was applied, but record ${recordId} is gone.`);
    }
    return record;
  }

  private async runWithRetries<T>(
    actor: Actor,
    operation: WriteOperation,
    loadResult: ResultLoader<T>,
  ): Promise<T> {
    for (let attemptCount = 1; ; attemptCount++) {
      try {
        return await this.runOnce(actor, operation, loadResult);
      } catch (error) {
        const isDeadlock = getPostgresError(error)?.code === SQLSTATE.deadlockDetected;
        if (!isDeadlock || attemptCount === MAX_ATTEMPT_COUNT) throw convertConstraintError(error);
      }
    }
  }

  private async runOnce<T>(actor: Actor, operation: WriteOperation, loadResult: ResultLoader<T>) {
    const { result, isSyncRequired } = await this.database.useConnection(async (db) => {
      const write = new Write(db, actor.userId, this.clock.getNow());
      const [, isFirstRequest] = await runPipeline(db, () => [
        db.execute('begin').execute(),
        claimIdempotencyKey(db, actor),
      ]);
      if (isFirstRequest) await operation(write);
      await enqueueMails(write);

      // After a failed statement, PostgreSQL answers the commit with a rollback.
      const [result] = await runPipeline(db, () => [
        loadResult(db),
        storeChanges(write),
        publishMessages(db, write.getMessages()),
        db.execute('commit').execute(),
      ]);
      if (write.mails.length > 0) this.mailQueue.startDelivery();
      // The first request may have ended between its commit and its `sync.required`.
      return { result, isSyncRequired: !isFirstRequest || write.isActorAffected() };
    });
    if (isSyncRequired) await this.requestSync(actor.userId);
    return result;
  }
}
