import { randomUUID } from 'node:crypto';
import { createAccount, type Account } from '../harness';
import { createSharedTask, postComment } from './sharedTask';
import { createTask, delegateTask, getDate } from './tasks';

/** Gives a new account two goals, a delegated task, and a task with a teammate's request. */
export async function createReportAccount() {
  const maya = await createAccount({ displayName: 'Maya' });
  const createGoal = (title: string) =>
    maya.api.call('createGoal', { body: { id: randomUUID(), title } });
  const launch = await createGoal('Launch');
  const kitchen = await createGoal('Kitchen');
  await createTask(maya, 'Order the tiles', { goalId: kitchen.id, dueAt: getDate(-1) });
  const venue = await createTask(maya, 'Book venue', {
    goalId: launch.id,
    urgency: 'critical',
    dueAt: getDate(2),
  });
  await postComment(maya, venue.id, 'Confirm the deposit', {
    visibility: 'private',
    actionable: true,
  });

  const {
    delegate: noa,
    reader: kenji,
    taskId,
  } = await createSharedTask({ goalId: launch.id }, maya);
  const path = { id: taskId };
  await noa.api.call('updateTask', { path, body: { version: 2, nextUpdateAt: getDate(3) } });
  await postComment(noa, taskId, '200 copies are at the front desk.');
  await noa.api.call('createSuggestion', { path, body: { id: randomUUID(), version: 3 } });

  const budget = await createTask(kenji, 'Review the budget');
  await delegateTask(kenji, budget, maya);
  await postComment(kenji, budget.id, 'Catering came in lower. Can you look at row 14?');
  return maya;
}

export function subscribeAccount({ api }: Account) {
  const proof = `sandbox:app.tendril.yearly:${randomUUID()}`;
  return api.call('createPurchase', { body: { store: 'apple', proof } });
}
