import { act, screen } from '@testing-library/react-native';
import { createSignedInServices } from '../../test/launchStore';
import { pressButton } from '../../test/interactions';
import { createTestTask } from '../../test/records';
import { flushPromises, launchApp, renderApp } from '../../test/renderApp';
import { scriptChanges } from '../../test/scriptChanges';
import type { FollowUp, Task } from '../domain/records';
import { languagePreference } from '../redux/localValues/preferences';
import { morningReminderPreference } from '../redux/localValues/reminderPreferences';
import { signOut } from '../redux/thunks/session';
import { syncNow } from '../redux/thunks/sync';

const TOMORROW_MORNING = new Date(2027, 2, 11, 8);

function createFollowUp({ id }: Task, remindAt = TOMORROW_MORNING): FollowUp {
  return { id, taskId: id, remindAt: remindAt.toISOString(), done: false };
}

async function renderWithDueTask() {
  const app = await renderApp({ task: [createTestTask({ dueAt: '2027-03-11' })] });
  await flushPromises();
  return { store: app.store, notifications: app.services.notifications };
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) }));
afterEach(() => jest.useRealTimers());

test('a due date schedules one morning reminder at 8:00', async () => {
  const { notifications } = await renderWithDueTask();

  expect(notifications.scheduled).toMatchObject([
    { title: '1 thing is due today', body: 'Book venue', timestamp: TOMORROW_MORNING.getTime() },
  ]);
});

test('turning the morning reminder off cancels it', async () => {
  const { store, notifications } = await renderWithDueTask();

  await act(() =>
    store.dispatch(morningReminderPreference.saveValue({ isEnabled: false, time: 0 })),
  );
  await flushPromises();

  expect(notifications.scheduled).toEqual([]);
});

test('a language change translates the scheduled reminders', async () => {
  const { store, notifications } = await renderWithDueTask();

  await act(() => store.dispatch(languagePreference.saveValue('es')));
  await flushPromises();

  expect(notifications.scheduled).toMatchObject([{ title: 'Hoy vence 1 cosa' }]);
});

test('signing out removes every notification', async () => {
  const { store, notifications } = await renderWithDueTask();
  await notifications.displayNotification({
    ...notifications.scheduled[0]!,
    channel: { id: 'teammates', name: 'Teammates' },
  });

  await act(() => store.dispatch(signOut()));
  await flushPromises();

  expect([...notifications.scheduled, ...notifications.displayed]).toEqual([]);
});

test('tapping the morning reminder opens Next', async () => {
  const { notifications } = await renderWithDueTask();

  act(() => notifications.pressNotification(notifications.scheduled[0]!));
  await flushPromises();

  expect(screen.getByText('1 you can do now')).toBeOnTheScreen();
});

test('the permission is requested only after its explanation', async () => {
  const records = { task: [createTestTask({ dueAt: '2027-03-11' })] };
  const { services } = await renderApp(records, { url: 'tendril://next' });

  await pressButton('Turn on');
  expect(services.permissions.requestedNames).toEqual([]);
  await pressButton('Continue');

  expect(services.permissions.requestedNames).toEqual(['notifications']);
});

test('Next reports a failed schedule until a retry succeeds', async () => {
  const services = await createSignedInServices({
    task: [createTestTask({ dueAt: '2027-03-11' })],
  });
  services.deepLinks.getInitialUrl = async () => 'tendril://next';
  services.permissions.setStatus('notifications', 'granted');
  const schedule = jest.spyOn(services.notifications, 'scheduleNotification');
  schedule.mockRejectedValue(new Error('The alarm limit is reached'));
  await launchApp(services);
  await screen.findByText('Some reminders couldn’t be set');

  schedule.mockRestore();
  await pressButton('Try again');

  expect(services.notifications.scheduled).toHaveLength(1);
  expect(screen.queryByText('Some reminders couldn’t be set')).toBeNull();
});

test("F26: completing a task elsewhere removes its follow-ups and keeps other tasks'", async () => {
  const venue = createTestTask();
  const tiles = createTestTask({ title: 'Order the tiles' });
  const elapsedFollowUp = { ...createFollowUp(venue, new Date(2027, 2, 10, 9)), id: 'elapsed' };
  const services = await createSignedInServices({
    task: [venue, tiles],
    followUp: [createFollowUp(venue), createFollowUp(tiles), elapsedFollowUp],
  });
  const publishRecords = scriptChanges(services.server);
  const { store } = await launchApp(services);
  await flushPromises();
  const { notifications } = services;
  expect(notifications.scheduled).toHaveLength(2);
  await notifications.displayNotification({
    ...notifications.scheduled[0]!,
    id: 'followUp/elapsed',
  });

  publishRecords({ task: [{ ...venue, status: 'done', version: 2 }] });
  await act(() => store.dispatch(syncNow()));
  await flushPromises();

  expect(notifications.displayed).toEqual([]);
  expect(notifications.scheduled).toMatchObject([
    { title: 'Order the tiles', url: `tendril://tasks/${tiles.id}` },
  ]);
});
