import type { Database } from '../database/database.js';
import type { ChannelMessage, ServerEvent } from '../events/events.schemas.js';
import type { Mail } from '../mail/mail.js';
import type { RecordType } from './record-types.js';

export interface RecordChange {
  userId: string;
  recordType: RecordType;
  recordId: string;
}

/** One transaction on behalf of one user, and the effects that `WriteService` applies with it. */
export class Write {
  readonly mails: Mail[] = [];
  private readonly changes = new Map<string, RecordChange>();
  private readonly messages: ChannelMessage[] = [];

  constructor(
    readonly db: Database,
    readonly userId: string,
    readonly now: string,
  ) {}

  /**
   * Makes `/sync` send the record to `userIds` again, as each may see it after the commit: a user
   * who cannot see it, because it was deleted or they lost access, gets a tombstone.
   */
  markChanged(
    recordType: RecordType,
    recordId: string,
    userIds: readonly string[] = [this.userId],
  ): void {
    for (const userId of userIds) {
      this.changes.set(`${userId} ${recordType} ${recordId}`, { userId, recordType, recordId });
    }
  }

  /** Sends `event` to the user's sockets on commit, instead of `sync.required`. */
  sendEvent(userId: string, event: ServerEvent): void {
    this.messages.push({ userId, event });
  }

  /** Closes the sockets of one of the actor's sessions on commit. */
  closeSockets(sessionId: string): void {
    this.messages.push({ userId: this.userId, endedSessionId: sessionId });
  }

  sendMailAfterCommit(mail: Mail): void {
    this.mails.push(mail);
  }

  getChanges(): RecordChange[] {
    return [...this.changes.values()];
  }

  getMessages(): ChannelMessage[] {
    const userIdsWithoutEvent = new Set(this.getChanges().map((change) => change.userId));
    for (const message of this.messages) {
      if ('event' in message) userIdsWithoutEvent.delete(message.userId);
    }
    const event = { type: 'sync.required' } as const;
    return [...this.messages, ...[...userIdsWithoutEvent].map((userId) => ({ userId, event }))];
  }
}
