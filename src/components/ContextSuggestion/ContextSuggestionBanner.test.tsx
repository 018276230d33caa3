import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import type { FakeServices } from '../../../test/fakes/createFakeServices';
import { createTestEvent } from '../../../test/fakes/deviceData';
import { pressButton } from '../../../test/interactions';
import { openNext } from '../../../test/openContexts';
import { createTestContext, createTestPlace, createTestTask } from '../../../test/records';
import { flushPromises, launchApp } from '../../../test/renderApp';
import { i18n } from '../../i18n';
import { selectCurrentContext } from '../../redux/localValues/currentContext';
import { updatePlace } from '../../redux/thunks/places';

const place = createTestPlace();
const office = createTestContext({ name: 'Office', type: 'place', placeId: place.id });
const RECORDS = {
  place: [place],
  context: [office],
  task: [createTestTask({ contextIds: [office.id] })],
};

function setPositionAtOffice(services: FakeServices) {
  services.permissions.setStatus('location', 'granted');
  services.location.position = { lat: 51.5, lng: 0, accuracyM: 10 };
}

afterEach(() => {
  jest.useRealTimers();
  AppState.currentState = 'active';
});

test('applying a suggestion makes its context the current one', async () => {
  const { store } = await openNext(RECORDS, setPositionAtOffice);
  expect(screen.getByText('1 task fits here')).toBeOnTheScreen();

  await pressButton('Focus');

  expect(selectCurrentContext(store.getState())?.name).toBe('Office');
  expect(screen.queryByText('At Office')).toBeNull();
});

test('a long context name takes at most two lines', async () => {
  await openNext(RECORDS, setPositionAtOffice);

  expect(screen.getByText('At Office')).toHaveProp('numberOfLines', 2);
});

test('a task count has thousands separators', () => {
  expect(i18n.t('contexts:suggestion.tasksHere', { count: 1513 })).toBe('1,513 tasks fit here');
});

test('a dismissed suggestion stays hidden after a restart', async () => {
  const { services, unmount } = await openNext(RECORDS, setPositionAtOffice);
  await pressButton('Dismiss suggestion');
  unmount();

  await launchApp(services);
  await screen.findByRole('button', { name: 'Context' });
  await flushPromises();

  expect(screen.queryByText('At Office')).toBeNull();
});

test('prefers a suggestion that has tasks', async () => {
  const team = createTestContext({ name: 'Team', type: 'calendar', calendarKeyword: 'standup' });

  await openNext({ ...RECORDS, context: [team, office] }, (services) => {
    setPositionAtOffice(services);
    services.permissions.setStatus('calendar', 'granted');
    services.calendar.events = [createTestEvent(Date.now(), 10)];
  });

  expect(screen.getByText('At Office')).toBeOnTheScreen();
});

test('reads the position each minute in the foreground, and never in the background', async () => {
  // Only intervals and the clock are faked, so that no minutes of animation frames run.
  jest.useFakeTimers({
    doNotFake: [
      'setTimeout',
      'clearTimeout',
      'setImmediate',
      'clearImmediate',
      'requestAnimationFrame',
      'cancelAnimationFrame',
      'queueMicrotask',
      'nextTick',
      'performance',
    ],
  });
  const { services } = await openNext(RECORDS, setPositionAtOffice);
  services.location.requestCount = 0;

  await act(async () => jest.advanceTimersByTime(60_000));
  AppState.currentState = 'background';
  await act(async () => jest.advanceTimersByTime(120_000));

  expect(services.location.requestCount).toBe(1);
});

test('does not read the position when a place changes in the background', async () => {
  const { services, store } = await openNext(RECORDS, setPositionAtOffice);
  services.location.requestCount = 0;
  AppState.currentState = 'background';

  await act(() => store.dispatch(updatePlace(place, { ...place, radiusM: 500 })));

  expect(services.location.requestCount).toBe(0);
});

test('does not read the position without a place context', async () => {
  const { services } = await openNext({ context: [createTestContext()] }, setPositionAtOffice);

  expect(services.location.requestCount).toBe(0);
});

test('revoking the permission withdraws the suggestion', async () => {
  const { services } = await openNext(RECORDS, setPositionAtOffice);

  await act(async () => services.permissions.setStatus('location', 'denied'));

  expect(screen.queryByText('At Office')).toBeNull();
  expect(screen.getByRole('button', { name: 'Enable in Settings' })).toBeOnTheScreen();
});

test('explains a permission before the system asks for it', async () => {
  const { services } = await openNext({ ...RECORDS, task: [] });

  await pressButton('Turn on');
  expect(await screen.findByText(/Only the places you save sync/)).toBeOnTheScreen();
  expect(services.permissions.requestedNames).toEqual([]);
  await pressButton('Continue');

  expect(services.permissions.requestedNames).toEqual(['location']);
});

test('remembers a refusal that Android does not report', async () => {
  await openNext({ ...RECORDS, task: [] }, ({ permissions }) => {
    permissions.setStatus('location', 'notGranted');
    permissions.promptResult = 'notGranted';
  });

  await pressButton('Turn on');
  await pressButton('Continue');

  expect(screen.getByRole('button', { name: 'Enable in Settings' })).toBeOnTheScreen();
});
