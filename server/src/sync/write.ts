import type { Connection } from '../database/database.js';
import {
  createSyncMessage,
  type ChannelMessage,
  type ServerEvent,
} from '../events/events.schemas.js';
import type { Mail } from '../mail/mail.js';
import type { RecordType } from './record-types.js';

export type RecordChange = {
  userId: string;
  recordType: RecordType;
  recordId: string;
};

/** One transaction on behalf of one user, and the effects that `WriteService` applies with it. */
export class Write {
  readonly mails: Mail[] = [];
  private readonly changes = new Map<string, RecordChange>();
  private readonly affectedUserIds = new Set<string>();
  private readonly messages: ChannelMessage[] = [];

  constructor(
    readonly db: Connection,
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
      this.affectedUserIds.add(userId);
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

  isActorAffected(): boolean {
    return this.affectedUserIds.has(this.userId);
  }

  /** Returns the messages to send on commit. They omit the actor's own `sync.required`. */
  getMessages(): ChannelMessage[] {
    const userIdsWithoutEvent = new Set(this.affectedUserIds);
    userIdsWithoutEvent.delete(this.userId);
    for (const message of this.messages) {
      if ('event' in message) userIdsWithoutEvent.delete(message.userId);
    }
    return [...this.messages, ...[...userIdsWithoutEvent].map(createSyncMessage)];
  }
}
