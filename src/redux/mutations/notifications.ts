import type { Notification, Task } from '../../domain/records';
import type { Mutation } from '../../sync/mutation';
import { buildUpdatePatch } from '../../sync/patches';

export function buildNudgeMutation(task: Task, recipientIds: string[]): Mutation {
  return {
    request: { operation: 'createNudge', path: { id: task.id }, body: { recipientIds } },
    patches: [],
    subject: task.title,
  };
}

export function buildMarkReadMutation(notifications: readonly Notification[]): Mutation {
  const ids = notifications.map(({ id }) => id);
  return {
    request: { operation: 'markNotificationsRead', body: { ids } },
    patches: ids.map((id) => buildUpdatePatch('notification', id, { read: true })),
    subject: [...new Set(notifications.map(({ taskTitle }) => taskTitle))].join(', '),
  };
}
