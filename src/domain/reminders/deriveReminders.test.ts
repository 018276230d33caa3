import { TEST_USER, createTestInboxItem, createTestTask } from '../../../test/records';
import type { InboxItem, Task } from '../records';
import { deriveReminders } from './deriveReminders';

const TODAY = '2027-03-10';

function deriveMorningReminders(tasks: Partial<Task>[], unclarifiedItems: InboxItem[] = []) {
  const sources = { tasks: tasks.map(createTestTask), unclarifiedItems, activeFollowUps: [] };
  return deriveReminders(sources, TEST_USER.id, TODAY, 480);
}

test('a date has one morning reminder, which names its most urgent task', () => {
  const item = createTestInboxItem({ tokens: [{ kind: 'date', start: 5, end: 10, value: TODAY }] });

  const reminders = deriveMorningReminders(
    [{ dueAt: TODAY }, { dueAt: TODAY, title: 'Pay rent', urgency: 'high' }],
    [item],
  );

  expect(reminders).toEqual([
    { kind: 'morning', date: TODAY, time: 480, dueCount: 3, firstTitle: 'Pay rent', view: 'mine' },
  ]);
});

test.each<Partial<Task>>([
  { dueAt: null },
  { dueAt: '2027-03-09' },
  { dueAt: TODAY, status: 'done' },
  { dueAt: TODAY, creatorId: 'kenji' },
])('a task with %j causes no morning reminder', (fields) => {
  expect(deriveMorningReminders([fields])).toEqual([]);
});

test('the morning reminder opens Waiting for if only delegated tasks are due', () => {
  expect(deriveMorningReminders([{ dueAt: TODAY, delegateId: 'noa' }])).toMatchObject([
    { view: 'waiting' },
  ]);
});
