import type { Notification, Task } from '../src/domain/records';
import { createId } from '../src/sync/createId';

let createdCount = 0;

/** Each notification is one second newer than the previous one. */
export function createTestNotification(
  task: Pick<Task, 'id' | 'title'>,
  fields: Partial<Notification> = {},
): Notification {
  createdCount += 1;
  return {
    id: createId(),
    taskId: task.id,
    taskTitle: task.title,
    commentId: null,
    kind: 'comment',
    suggestionState: null,
    authorName: 'Noa',
    snippet: 'Proof approved',
    createdAt: new Date(Date.UTC(2027, 0, 1, 9, 0, createdCount)).toISOString(),
    read: false,
    ...fields,
  };
}
