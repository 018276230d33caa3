import { randomUUID } from 'node:crypto';
import { addDays } from '../../src/domain/dates/calendarDate';
import type { NewTask } from '../../src/domain/records';
import { buildTaskUrl } from '../../src/domain/tasks/taskLink';
import { createAccount, type Account } from '../harness/accounts';

/** Returns the date `dayCount` days from today in UTC, the time zone of a test device. */
export function getDate(dayCount: number): string {
  return addDays(new Date().toISOString().slice(0, 10), dayCount);
}

export function createTask({ api }: Account, title: string, fields: Partial<NewTask> = {}) {
  return api.call('createTask', { body: { id: randomUUID(), title, ...fields } });
}

export function delegateTask(
  creator: Account,
  task: { id: string; version: number },
  delegate: Account,
) {
  return creator.api.call('setTaskMembers', {
    path: { id: task.id },
    body: { version: task.version, members: [{ email: delegate.email, role: 'delegate' }] },
  });
}

/** Creates an account whose only task is the unshared "Book venue". */
export async function createPrivateTask() {
  const account = await createAccount();
  const { id } = await createTask(account, 'Book venue');
  return { account, taskId: id, initialUrl: buildTaskUrl(id) };
}
