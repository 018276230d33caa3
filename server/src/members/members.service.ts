import { Inject, Injectable } from '@nestjs/common';
import { deleteOwnedRow } from '../access/ownership.js';
import { assertPermission } from '../access/permissions.js';
import { lockTask, type CommentRow, type TaskAccess } from '../access/task-access.js';
import type { Actor } from '../auth/actor.js';
import { ApiError, assertVersion } from '../common/api-error.js';
import { DAY_MS } from '../common/clock.js';
import { CONFIG, type Config } from '../config/config.js';
import { blocks } from '../database/schema/index.js';
import { notifyUsers } from '../notifications/notifications.writes.js';
import { consumeQuota } from '../rate-limits/consume-quota.js';
import type { Write } from '../sync/write.js';
import { WriteService } from '../sync/write.service.js';
import { getUserProfile } from '../users/users.records.js';
import { createInvitationMail } from './invitation-mail.js';
import type { Departure, TaskMembersUpdate } from './members.schemas.js';
import { removeActorFromTask, replaceMembers } from './replace-members.js';
import { resolveMembers, type ResolvedMember } from './resolve-members.js';
import { shareComments } from './share-comments.js';

/** Further invitations to the address still add the member, without a mail. */
const MAILS_PER_ADDRESS_PER_DAY = 5;

/** Each member gets at most one notification: of their new role, or else of `comment`. */
async function notifyMembers(
  write: Write,
  access: TaskAccess,
  members: ResolvedMember[],
  comment?: CommentRow,
) {
  const userIds = { delegated: [] as string[], shared: [] as string[], comment: [] as string[] };
  for (const { userId, role, previousRole } of members) {
    if (role === 'delegate' && previousRole !== 'delegate') userIds.delegated.push(userId);
    else userIds[previousRole ? 'comment' : 'shared'].push(userId);
  }
  await notifyUsers(write, access, userIds.delegated, { kind: 'delegated' });
  await notifyUsers(write, access, userIds.shared, { kind: 'shared' });
  if (comment) await notifyUsers(write, access, userIds.comment, { kind: 'comment', comment });
}

@Injectable()
export class MembersService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly writes: WriteService,
  ) {}

  setTaskMembers(actor: Actor, taskId: string, update: TaskMembersUpdate) {
    return this.writes.runAndLoad(actor, 'task', taskId, async (write) => {
      const previous = await lockTask(write, taskId);
      assertPermission(previous.role, 'manageMembers');
      assertVersion(previous.task, update.version);

      const members = await resolveMembers(write, previous, update.members);
      const access = await replaceMembers(write, previous, members);
      // After the replacement, so that removed members get no trace of these comments.
      const sharedComments = await shareComments(write, access, update.sharedCommentIds ?? []);
      await notifyMembers(write, access, members, sharedComments.at(-1));
      const invitees = members.filter((member) => !member.previousRole && !member.hasSignedIn);
      if (invitees.length > 0) await this.sendInvitations(write, invitees, access.task.title);
    });
  }

  leaveTask(actor: Actor, taskId: string, departure: Departure) {
    return this.writes.run(actor, async (write) => {
      const access = await lockTask(write, taskId);
      assertPermission(access.role, 'leave');
      await removeActorFromTask(write, access);
      if (!departure?.blockId) return;

      await write.db
        .insert(blocks)
        .values({
          id: departure.blockId,
          ownerId: write.userId,
          blockedUserId: access.task.creatorId,
        })
        .onConflictDoNothing({ target: [blocks.ownerId, blocks.blockedUserId] });
      write.markChanged('block', departure.blockId);
    });
  }

  deleteBlock(actor: Actor, id: string) {
    return this.writes.run(actor, async (write) => {
      await deleteOwnedRow(write, blocks, id);
      write.markChanged('block', id);
    });
  }

  private async sendInvitations(write: Write, invitees: ResolvedMember[], taskTitle: string) {
    const { db, now, userId } = write;
    const limit = this.config.INVITATIONS_PER_USER_PER_DAY;
    const senderQuota = { key: `invitations from ${userId}`, limit, windowMs: DAY_MS };
    if ((await consumeQuota(db, now, senderQuota, invitees.length)).isExceeded) {
      throw new ApiError(
        'invitation_limit_reached',
        `A user may invite at most ${limit} addresses a day.`,
      );
    }
    const sender = await getUserProfile(db, userId);
    for (const { email } of invitees) {
      const quota = {
        key: `invitations to ${email}`,
        limit: MAILS_PER_ADDRESS_PER_DAY,
        windowMs: DAY_MS,
      };
      const { isExceeded } = await consumeQuota(db, now, quota);
      if (!isExceeded) write.sendMailAfterCommit(createInvitationMail(email, sender, taskTitle));
    }
  }
}
