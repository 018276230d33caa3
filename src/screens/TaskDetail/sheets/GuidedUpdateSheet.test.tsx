import { act, screen } from '@testing-library/react-native';
import { getOutboxRequests } from '../../../../test/launchStore';
import { enterText, pressControl } from '../../../../test/interactions';
import { createSharedTestTask, renderConversation } from '../../../../test/renderConversation';
import { syncNow } from '../../../redux/thunks/sync';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) }));
afterEach(() => jest.useRealTimers());

async function chooseUrgency(urgency: string) {
  await pressControl(/^Urgency(?!:)/);
  await pressControl(urgency, 'radio');
}

test('message, due date, next update and urgency are one write', async () => {
  const { store } = await renderConversation(createSharedTestTask('creator'));

  await pressControl('Update');
  await enterText('Message', 'Proof approved');
  await chooseUrgency('High');
  await pressControl(/^Next update/);
  await pressControl('Today');
  await pressControl(/^Due date/);
  await pressControl('Tomorrow');
  await pressControl('Confirm update');

  expect(getOutboxRequests(store)).toMatchObject([
    {
      operation: 'createGuidedUpdate',
      body: {
        comment: { body: 'Proof approved', visibility: 'shared' },
        dueAt: '2027-03-11',
        nextUpdateAt: '2027-03-10',
        urgency: 'high',
      },
    },
  ]);
});

test('a delegate sees the due date read-only', async () => {
  await renderConversation(createSharedTestTask('delegate'));

  await pressControl('Update');

  expect(await screen.findByText('Set by Maya')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Due date/ })).toBeNull();
});

test.each([
  ['clears a next update that is due', '2027-03-10', null],
  ['keeps a next update that is in the future', '2027-03-11', undefined],
])('an update %s', async (_description, nextUpdateAt, expectedValue) => {
  const { store } = await renderConversation(createSharedTestTask('delegate', { nextUpdateAt }));

  await pressControl('Update');
  await enterText('Message', 'On track');
  await pressControl('Confirm update');

  expect(getOutboxRequests(store).map(({ body }) => body)).toEqual([
    { nextUpdateAt: expectedValue, comment: expect.objectContaining({ body: 'On track' }) },
  ]);
});

test('F18: a sync under the open sheet keeps what was entered', async () => {
  const task = createSharedTestTask('delegate');
  const { store, publishRecords } = await renderConversation(task);
  await pressControl('Update');
  await enterText('Message', 'Printer is late');
  await chooseUrgency('Critical');

  publishRecords({ task: [{ ...task, title: 'Book hall', urgency: 'low', version: 2 }] });
  await act(() => store.dispatch(syncNow()));
  await pressControl('Confirm update');

  expect(screen.getByText('Book hall')).toBeOnTheScreen();
  expect(getOutboxRequests(store)).toMatchObject([
    { body: { urgency: 'critical', comment: { body: 'Printer is late' } } },
  ]);
});

test('a message past the limit blocks the update', async () => {
  await renderConversation(createSharedTestTask('delegate'));

  await pressControl('Update');
  await enterText('Message', 'a'.repeat(5001));

  expect(screen.getByText('1 character too long')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm update' })).toBeDisabled();
});
