import { TEST_USER, createTestInboxItem, createTestTask } from '../../../test/records';
import type { InboxItem, Task } from '../records';
import { deriveReminders } from './deriveReminders';
import { planSchedule } from './planSchedule';

const TODAY = '2027-03-10';
const NOW = 1000;

function deriveMorningReminders(tasks: Partial<Task>[], unclarifiedItems: InboxItem[] = []) {
  const sources = { tasks: tasks.map(createTestTask), unclarifiedItems, activeFollowUps: [] };
  return deriveReminders(sources, TEST_USER.id, TODAY, 480);
}

function createNotification(id: string, timestamp: number, title = 'Book venue') {
  return { id, timestamp, title, body: '', url: 'tendril://next' };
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

test('only the earliest 64 notifications are scheduled', () => {
  const expected = Array.from({ length: 65 }, (_, index) =>
    createNotification(`${index}`, 2000 - index),
  );

  const plan = planSchedule(expected, { scheduled: expected.slice(0, 1), displayedIds: [] }, NOW);

  expect(plan.notificationsToSchedule).toHaveLength(64);
  expect(plan.idsToCancel).toEqual(['0']);
});

test('a scheduled notification is replaced only if it changed', () => {
  const scheduled = [createNotification('same', 2000), createNotification('renamed', 2000)];
  const renamed = createNotification('renamed', 2000, 'Book hall');

  expect(
    planSchedule([createNotification('same', 2000), renamed], { scheduled, displayedIds: [] }, NOW),
  ).toEqual({ idsToWithdraw: [], idsToCancel: [], notificationsToSchedule: [renamed] });
});

test('an elapsed notification is neither repeated, withdrawn nor cancelled', () => {
  const delayed = createNotification('delayed', NOW);
  const expected = [
    delayed,
    createNotification('shown', 900),
    createNotification('dismissed', 800),
  ];

  expect(planSchedule(expected, { scheduled: [delayed], displayedIds: ['shown'] }, NOW)).toEqual({
    idsToWithdraw: [],
    idsToCancel: [],
    notificationsToSchedule: [],
  });
});

test('moving a notification into the past cancels it', () => {
  const deviceState = { scheduled: [createNotification('morning', 2000)], displayedIds: [] };

  const plan = planSchedule([createNotification('morning', 900)], deviceState, NOW);

  expect(plan.idsToCancel).toEqual(['morning']);
});

test('a displayed notification is withdrawn when it is postponed or removed', () => {
  const deviceState = { scheduled: [], displayedIds: ['postponed', 'removed'] };

  const plan = planSchedule([createNotification('postponed', 2000)], deviceState, NOW);

  expect(plan.idsToWithdraw).toEqual(['postponed', 'removed']);
});
