import { createSignedInServices, getOutboxRequests, launchStore } from '../../../test/launchStore';
import { createTestNotification } from '../../../test/notifications';
import { createTestTask, type TestRecords } from '../../../test/records';
import { scriptChanges } from '../../../test/scriptChanges';
import { updateSystemNotifications } from './notifications';
import { stopSync, syncNow } from './sync';
import { updateTask } from './tasks';

const posters = createTestTask({ title: 'Print the posters' });
const venue = createTestTask({ title: 'Book venue' });

/** Launches a device that has handled `records`, the backlog of its first sync. */
async function launchDevice(records: TestRecords = {}) {
  const services = await createSignedInServices({ task: [posters, venue], ...records });
  const publishRecords = scriptChanges(services.server);
  const displaySpy = jest.spyOn(services.notifications, 'displayNotification');
  const store = await launchStore(services);
  await store.dispatch(syncNow());
  await store.dispatch(updateSystemNotifications());

  async function receiveRecords(newRecords: TestRecords, visibleTaskId?: string) {
    publishRecords(newRecords);
    await store.dispatch(syncNow());
    await store.dispatch(updateSystemNotifications(visibleTaskId));
  }
  const getTitles = () => services.notifications.displayed.map(({ title }) => title);
  return { services, store, displaySpy, receiveRecords, getTitles };
}

test('a notification has the task title, the author, the snippet and a link', async () => {
  const { services, receiveRecords } = await launchDevice();

  await receiveRecords({ notification: [createTestNotification(posters, { commentId: 'c1' })] });

  expect(services.notifications.displayed).toMatchObject([
    {
      title: 'Print the posters',
      body: 'Noa: Proof approved',
      url: `tendril://tasks/${posters.id}?commentId=c1`,
    },
  ]);
});

test('the backlog of a first sync is not displayed', async () => {
  const { getTitles } = await launchDevice({ notification: [createTestNotification(posters)] });

  expect(getTitles()).toEqual([]);
});

test('F25: thirteen comments make two groups, and a refetch repeats none', async () => {
  const { services, displaySpy, receiveRecords } = await launchDevice();
  const notification = [
    ...Array.from({ length: 12 }, () => createTestNotification(posters)),
    createTestNotification(venue),
  ];

  await receiveRecords({ notification });
  await receiveRecords({ notification });

  const taskIds = new Set(services.notifications.displayed.map(({ taskId }) => taskId));
  expect([...taskIds]).toEqual([posters.id, venue.id]);
  expect(displaySpy).toHaveBeenCalledTimes(13);
});

test('a dismissed notification does not return after a restart', async () => {
  const { services, store, receiveRecords, getTitles } = await launchDevice();
  await receiveRecords({ notification: [createTestNotification(posters)] });
  services.notifications.displayed = [];
  store.dispatch(stopSync());

  await (await launchStore(services)).dispatch(updateSystemNotifications());

  expect(getTitles()).toEqual([]);
});

test('a long absence displays only the newest twenty', async () => {
  const { services, receiveRecords } = await launchDevice();

  await receiveRecords({
    notification: Array.from({ length: 60 }, (_, index) =>
      createTestNotification(posters, { snippet: `Comment ${index + 1}` }),
    ),
  });

  const bodies = services.notifications.displayed.map(({ body }) => body);
  expect([bodies.length, bodies[0], bodies.at(-1)]).toEqual([
    20,
    'Noa: Comment 41',
    'Noa: Comment 60',
  ]);
});

test('an edited comment replaces the displayed snippet', async () => {
  const { services, receiveRecords } = await launchDevice();
  const notification = createTestNotification(posters);
  await receiveRecords({ notification: [notification] });

  await receiveRecords({ notification: [{ ...notification, snippet: 'Proof rejected' }] });

  expect(services.notifications.displayed).toMatchObject([{ body: 'Noa: Proof rejected' }]);
});

test('a notification read on another device is withdrawn', async () => {
  const { receiveRecords, getTitles } = await launchDevice();
  const notification = createTestNotification(posters);
  await receiveRecords({ notification: [notification, createTestNotification(venue)] });

  await receiveRecords({ notification: [{ ...notification, read: true }] });

  expect(getTitles()).toEqual(['Book venue']);
});

test.each(['done', 'archived'] as const)(
  'a task that becomes %s withdraws its notifications before the server answers',
  async (status) => {
    const { store, receiveRecords, getTitles } = await launchDevice();
    await receiveRecords({
      notification: [posters, venue].map((task) => createTestNotification(task)),
    });

    await store.dispatch(updateTask(posters.id, { status }));
    await store.dispatch(updateSystemNotifications());

    expect(getTitles()).toEqual(['Book venue']);
  },
);

test('the delegate hears of an accepted suggestion, although the task is done', async () => {
  const { services, receiveRecords } = await launchDevice();
  const fields = { kind: 'suggestion', suggestionState: 'accepted', snippet: '' } as const;

  await receiveRecords({
    task: [{ ...posters, status: 'done' }],
    notification: [createTestNotification(posters, fields)],
  });

  expect(services.notifications.displayed).toMatchObject([{ body: 'Noa accepted this as done' }]);
});

test('a notification of the visible conversation becomes read instead', async () => {
  const { store, receiveRecords, getTitles } = await launchDevice();
  const notification = createTestNotification(posters);

  await receiveRecords({ notification: [notification, createTestNotification(venue)] }, posters.id);

  expect(getTitles()).toEqual(['Book venue']);
  expect(getOutboxRequests(store)).toEqual([
    { operation: 'markNotificationsRead', body: { ids: [notification.id] } },
  ]);
});
