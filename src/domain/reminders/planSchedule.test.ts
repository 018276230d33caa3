import { planSchedule } from './planSchedule';

const NOW = 1000;

function createNotification(id: string, timestamp: number, title = 'Book venue') {
  return { id, timestamp, title, body: '', url: 'tendril://next' };
}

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
