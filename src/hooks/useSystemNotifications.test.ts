import { act, screen } from '@testing-library/react-native';
import { createSignedInServices } from '../../test/launchStore';
import { createTestNotification } from '../../test/notifications';
import { createTestTask, toChanges, type TestRecords } from '../../test/records';
import { flushPromises, launchApp } from '../../test/renderApp';
import type { Change } from '../domain/records';
import { signOut } from '../redux/thunks/session';

const posters = createTestTask({ title: 'Print the posters' });
const venue = createTestTask({ title: 'Book venue' });
const postersNotification = createTestNotification(posters);
const venueNotification = createTestNotification(venue, { kind: 'nudge', snippet: '' });
const notifications = [postersNotification, venueNotification];

/** Launches the app, then pushes one notification for each task. */
async function launchWithSystemNotifications(records: TestRecords = {}) {
  const services = await createSignedInServices({ task: [posters, venue], ...records });
  async function pushChanges(changes: Change[]) {
    const data = { changes, cursor: 'latest', hasMore: false };
    services.server.handleRoute('GET /sync', () => ({ status: 200, data }));
    await act(() => services.pushGateway.emitMessage({ type: 'sync.required' }));
    await flushPromises();
  }
  await pushChanges([]);
  const app = await launchApp(services);
  await pushChanges(toChanges({ notification: notifications }));
  const getTitles = () => services.notifications.displayed.map(({ title }) => title);
  return { ...app, pushChanges, getTitles };
}

test('a system notification that launches the app opens its task', async () => {
  const { services, unmount } = await launchWithSystemNotifications();
  const { url } = services.notifications.displayed[0]!;
  unmount();

  await launchApp({
    ...services,
    notifications: Object.assign(services.notifications, {
      onPress(listener: (pressedUrl: string) => void) {
        listener(url);
        return () => {};
      },
    }),
  });

  expect(await screen.findByRole('heading', { name: 'Print the posters' })).toBeOnTheScreen();
});

test('F26: completion elsewhere withdraws only that task’s notification and follow-up', async () => {
  const remindAt = '2999-01-01T09:00:00.000Z';
  const followUp = [{ id: 'followUp', taskId: posters.id, remindAt, done: false }];
  const { services, pushChanges, getTitles } = await launchWithSystemNotifications({ followUp });
  expect(services.notifications.scheduled).toHaveLength(1);

  await pushChanges([
    ...toChanges({ task: [{ ...posters, status: 'done', version: 2 }] }),
    { type: 'notification', id: postersNotification.id, record: null },
  ]);

  expect(getTitles()).toEqual(['Book venue']);
  expect(services.notifications.scheduled).toEqual([]);
});

test('signing out clears the system notifications', async () => {
  const { store, getTitles } = await launchWithSystemNotifications();
  expect(getTitles()).toEqual(['Print the posters', 'Book venue']);

  await act(() => store.dispatch(signOut()));
  await flushPromises();

  expect(getTitles()).toEqual([]);
});
