import { act, screen } from '@testing-library/react-native';
import { getOutboxRequests } from '../../../test/launchStore';
import { enterText, pressButton, pressControl } from '../../../test/interactions';
import { openContexts } from '../../../test/openContexts';
import { createTestContext, createTestPlace, createTestTask } from '../../../test/records';
import { contextContactIds } from '../../redux/localValues/contexts';
import { selectRecord } from '../../redux/selectors/records';

const enterName = (name: string) => enterText('Name', name);
const selectType = (name: string) => pressControl(name, 'radio');

test('creates a calendar context from text as users type it', async () => {
  const { store } = await openContexts({});
  await pressButton('Add a context');

  await enterName(' @Team ');
  await selectType('Before an event');
  await enterText('Word in the event’s title', 'standup ');
  await pressButton('Save');

  expect(getOutboxRequests(store)).toMatchObject([
    {
      operation: 'createContext',
      body: { name: 'Team', type: 'calendar', calendarKeyword: 'standup' },
    },
  ]);
  expect(screen.getByText('Events with “standup”')).toBeOnTheScreen();
});

test('keeps a person context’s contacts on the device', async () => {
  const { store } = await openContexts({}, (services) => {
    services.permissions.setStatus('contacts', 'granted');
    services.contacts.contacts = [{ id: 'contact-7', name: 'Dana', emails: [] }];
  });
  await pressButton('New context');

  await enterName('Call');
  await selectType('With someone');
  await pressButton('Add a person');
  await pressButton('Dana');
  await pressButton('Save');

  expect(getOutboxRequests(store).map((request) => 'body' in request && request.body)).toEqual([
    { id: expect.any(String), name: 'Call', type: 'person', placeId: null, calendarKeyword: null },
  ]);
  expect(Object.values(contextContactIds.selectEntries(store.getState()))).toEqual([['contact-7']]);
});

test('offers Settings when a revoked permission hides the chosen people', async () => {
  const { services } = await openContexts({}, ({ permissions, contacts }) => {
    permissions.setStatus('contacts', 'granted');
    contacts.contacts = [{ id: 'contact-7', name: 'Dana', emails: [] }];
  });
  await pressButton('New context');
  await selectType('With someone');
  await pressButton('Add a person');
  await pressButton('Dana');

  await act(async () => services.permissions.setStatus('contacts', 'denied'));

  expect(screen.getByRole('button', { name: 'Enable in Settings' })).toBeOnTheScreen();
});

test('a place picked on the map becomes the place of the context being edited', async () => {
  const { store, services } = await openContexts({});
  await pressButton('New context');
  await pressButton('Pick on the map');

  await act(async () => services.map.props?.onLongPress({ lat: 1, lng: 2 }));
  await enterText('Place name', 'Gym');
  await pressButton('Save');
  await pressButton('Save');

  expect(getOutboxRequests(store).map(({ operation }) => operation)).toEqual([
    'createPlace',
    'createContext',
  ]);
  expect(screen.getByText('Within 150 m')).toBeOnTheScreen();
});

test('explains a duplicate name and a missing place, and saves nothing', async () => {
  const { store } = await openContexts({ context: [createTestContext({ name: 'Office' })] });
  await pressButton('New context');

  await enterName('office');
  await pressButton('Save');

  expect(screen.getByText('You already have a context with this name.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a place first.')).toBeOnTheScreen();
  expect(getOutboxRequests(store)).toEqual([]);
});

test('an edit sends only the changed fields', async () => {
  const place = createTestPlace();
  const context = createTestContext({ type: 'place', placeId: place.id });
  const { store } = await openContexts({ place: [place], context: [context] });
  await pressButton(/^Office/);

  await selectType('Only when I choose');
  await pressButton('Save');

  expect(getOutboxRequests(store)).toEqual([
    {
      operation: 'updateContext',
      path: { id: context.id },
      body: { type: 'manual', placeId: null },
    },
  ]);
});

test('deleting removes the context from its tasks, and Undo puts it back', async () => {
  const context = createTestContext();
  const task = createTestTask({ contextIds: [context.id] });
  const { store } = await openContexts({ context: [context], task: [task] });
  const getContextIds = () => selectRecord(store.getState(), 'task', task.id)?.contextIds;
  await pressButton(/^Office/);

  await pressButton('Delete context');
  expect(getContextIds()).toEqual([]);
  await pressButton('Undo');

  expect(getContextIds()).toEqual([context.id]);
  expect(screen.getByText('1 task')).toBeOnTheScreen();
});

test('asks before typed text is discarded', async () => {
  await openContexts({});
  await pressButton('New context');
  await enterName('Errands');

  await pressButton('Back');
  await pressButton('Keep editing');
  expect(screen.getByDisplayValue('Errands')).toBeOnTheScreen();
  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.queryByDisplayValue('Errands')).toBeNull();
});

test('keeps the form when storage fails', async () => {
  const { services } = await openContexts({});
  await pressButton('New context');
  await enterName('Errands');
  await selectType('Only when I choose');
  services.storage.isFull = true;

  await pressButton('Save');

  expect(screen.getByDisplayValue('Errands')).toBeOnTheScreen();
});
