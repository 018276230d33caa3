import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { assertAuthor, assertPermission } from '../access/permissions.js';
import { lockComment, lockTask } from '../access/task-access.js';
import type { Actor } from '../auth/actor.js';
import { ApiError, assertVersion } from '../common/api-error.js';
import { DatabaseService } from '../database/database.service.js';
import { comments } from '../database/schema/index.js';
import { markSnippetsChanged } from '../notifications/notifications.writes.js';
import { loadRecord } from '../sync/record-types.js';
import { WriteService } from '../sync/write.service.js';
import { selectComments } from './comments.records.js';
import type { CommentDeletion, CommentUpdate, NewComment } from './comments.schemas.js';
import { deleteCommentRow, markCommentChanged, postComment } from './comments.writes.js';

@Injectable()
export class CommentsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly writes: WriteService,
  ) {}

  createComment(actor: Actor, taskId: string, comment: NewComment) {
    return this.writes.runAndLoad(actor, 'comment', comment.id, async (write) => {
      await postComment(write, await lockTask(write, taskId), comment);
    });
  }

  async listComments({ userId }: Actor, taskId: string) {
    const task = await loadRecord(this.database.db, 'task', userId, taskId);
    return selectComments(this.database.db, userId, eq(comments.taskId, task.id));
  }

  updateComment(actor: Actor, id: string, { version, ...changes }: CommentUpdate) {
    return this.writes.runAndLoad(actor, 'comment', id, async (write) => {
      const { access, comment } = await lockComment(write, id);
      if (changes.body !== undefined || changes.actionable !== undefined) {
        assertAuthor(comment, write.userId);
      } else if (comment.authorId !== write.userId) {
        assertPermission(access.role, 'checkOthersComments');
      }
      assertVersion(comment, version);

      const { body, actionable, checked } = { ...comment, ...changes };
      if (changes.checked && !actionable) {
        throw new ApiError('comment_not_actionable', 'checked requires an actionable comment.');
      }
      const isEdited = body !== comment.body;
      await write.db
        .update(comments)
        .set({
          body,
          actionable,
          checked: actionable && checked,
          editedAt: isEdited ? write.now : comment.editedAt,
          version: version + 1,
        })
        .where(eq(comments.id, id));
      await markCommentChanged(write, access, comment);
      if (isEdited) await markSnippetsChanged(write, id);
    });
  }

  deleteComment(actor: Actor, id: string, deletion: CommentDeletion) {
    return this.writes.run(actor, async (write) => {
      const { access, comment } = await lockComment(write, id);
      assertAuthor(comment, write.userId);
      assertVersion(comment, deletion?.version ?? comment.version);
      await deleteCommentRow(write, access, comment);
    });
  }
}
