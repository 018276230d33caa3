import { randomUUID } from 'node:crypto';
import type { Comment, NewTask } from '../../src/domain/records';
import { createAccount, type Account } from '../harness/accounts';

/** Creates a task of Maya's that is delegated to Noa and readable by Kenji, through the API. */
export async function createSharedTask(fields: Partial<NewTask> = {}, creator?: Account) {
  const [owner, delegate, reader] = await Promise.all([
    creator ?? createAccount({ displayName: 'Maya' }),
    createAccount({ displayName: 'Noa' }),
    createAccount({ displayName: 'Kenji' }),
  ]);
  const { id, version } = await owner.api.call('createTask', {
    body: { id: randomUUID(), title: 'Print the posters', ...fields },
  });
  const members = [
    { email: delegate.email, role: 'delegate' as const },
    { email: reader.email, role: 'reader' as const },
  ];
  await owner.api.call('setTaskMembers', { path: { id }, body: { version, members } });
  return { creator: owner, delegate, reader, taskId: id, initialUrl: `tendril://tasks/${id}` };
}

export function postComment(
  author: Account,
  taskId: string,
  body: string,
  fields: Partial<Pick<Comment, 'visibility' | 'actionable'>> = {},
) {
  return author.api.call('createComment', {
    path: { id: taskId },
    body: { id: randomUUID(), body, visibility: 'shared', ...fields },
  });
}
