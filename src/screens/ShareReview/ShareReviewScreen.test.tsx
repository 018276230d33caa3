import { act, fireEvent, screen } from '@testing-library/react-native';
import { getOutboxRequests } from '../../../test/launchStore';
import { buildErrorResponse } from '../../../test/fakes/FakeServer';
import { enterText, pressControl } from '../../../test/interactions';
import { createTestComment, createTestTask, type TestRecords } from '../../../test/records';
import { flushPromises } from '../../../test/renderApp';
import { createSharedTestTask, renderConversation } from '../../../test/renderConversation';
import type { Task } from '../../domain/records';

const FIELD_LABEL = 'Name or e-mail';

async function openShareReview(task: Task = createTestTask(), records?: TestRecords) {
  const app = await renderConversation(task, records);
  await pressControl('Share');
  return app;
}

async function submitText(text: string) {
  await enterText(FIELD_LABEL, text);
  fireEvent(screen.getByLabelText(FIELD_LABEL), 'submitEditing', { nativeEvent: { text } });
  await flushPromises();
}

test('sends the people, the delegate and only the checked comments', async () => {
  const task = createTestTask();
  const checked = createTestComment({ taskId: task.id, body: 'Room for 80' });
  const unchecked = createTestComment({ taskId: task.id, body: 'Ask about the invoice' });
  const { store } = await openShareReview(task, { comment: [checked, unchecked] });

  await submitText('Noa <Noa@example.com>; kenji@example.com');
  await pressControl('noa@example.com: Reader');
  await pressControl(/^Delegate/, 'radio');
  await pressControl('Room for 80', 'checkbox');

  expect(
    screen.getByText(
      'noa@example.com will work on “Book venue”. kenji@example.com can follow along. They will see 1 comment. 1 comment stays private.',
    ),
  ).toBeOnTheScreen();
  await pressControl('Confirm');
  expect(getOutboxRequests(store)).toMatchObject([
    {
      operation: 'setTaskMembers',
      body: {
        members: [
          { email: 'noa@example.com', role: 'delegate' },
          { email: 'kenji@example.com', role: 'reader' },
        ],
        sharedCommentIds: [checked.id],
      },
    },
  ]);
});

test('an earlier teammate is found by name', async () => {
  const task = createTestTask();
  await openShareReview(task, { task: [task, createSharedTestTask('creator')] });

  await submitText('ken');

  expect(screen.getByRole('button', { name: 'Kenji: Reader' })).toBeOnTheScreen();
});

test('someone known only as the creator of a task is an earlier teammate', async () => {
  const task = createTestTask();
  await openShareReview(task, { task: [task, createSharedTestTask('reader')] });

  await submitText('maya');

  expect(screen.getByRole('button', { name: 'Maya: Reader' })).toBeOnTheScreen();
});

test('a device contact contributes only the chosen address', async () => {
  const { services, store } = await openShareReview();
  services.contacts.contacts = [
    { id: '1', name: 'Ada Lovelace', emails: ['Ada@example.com', 'ada@work.example.com'] },
  ];

  await pressControl('From contacts');
  await pressControl('Continue');
  await pressControl(/ada\W+example.com/);
  await pressControl('Confirm');

  expect(getOutboxRequests(store).map((request) => 'body' in request && request.body)).toEqual([
    { members: [{ email: 'ada@example.com', role: 'reader' }], sharedCommentIds: [] },
  ]);
});

test.each([
  ['noa@example.com, kenji@example', 'kenji@example', 'That doesn’t look like an e-mail address.'],
  ['owner@example.com', '', 'You own this task, so you don’t need an invitation.'],
])('%j leaves %j in the field, with an error', async (text, expectedText, expectedError) => {
  await openShareReview();

  await submitText(text);

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue(expectedText);
  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

test('a list that exceeds 200 members is refused and kept', async () => {
  await openShareReview(createSharedTestTask('creator'));
  const text = Array.from({ length: 199 }, (_, index) => `p${index}@example.com`).join(', ');

  await submitText(text);

  expect(screen.getByText('A task can be shared with up to 200 people.')).toBeOnTheScreen();
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue(text);
});

test('the summary names a removed member', async () => {
  await openShareReview(createSharedTestTask('creator'));

  await pressControl('Kenji: Reader');
  await pressControl('Remove');

  expect(
    screen.getByText('Noa will work on “Book venue”. Kenji will no longer see it.'),
  ).toBeOnTheScreen();
});

test('closing with unconfirmed changes asks first', async () => {
  await openShareReview();
  await submitText('noa@example.com');

  await pressControl('Close');
  await pressControl('Discard');

  expect(screen.queryByLabelText(FIELD_LABEL)).toBeNull();
});

test('F14: offline, the task does not look shared, and the review keeps the choices', async () => {
  const { services } = await openShareReview();
  act(() => services.network.setOnline(false));
  await submitText('noa@example.com');

  await pressControl('Confirm');

  expect(screen.getByText('Sharing is waiting to be sent.')).toBeOnTheScreen();
  expect(screen.queryByText(/can read|Sharing updated/)).toBeNull();
  await pressControl('Share');
  expect(screen.getByRole('button', { name: 'noa@example.com: Reader' })).toBeOnTheScreen();
});

test('after a conflict nothing is resent, and the notice reopens the choices', async () => {
  const task = createTestTask();
  const route = `PUT /tasks/${task.id}/members`;
  const { services, store, publishRecords } = await openShareReview(task);
  services.server.handleRoute(route, () => {
    publishRecords({ task: [{ ...task, urgency: 'high', version: 2 }] });
    services.server.handleRoute(route, () => new Promise(() => {}));
    return buildErrorResponse(409, 'version_conflict');
  });
  await submitText('noa@example.com');
  await pressControl('Confirm');

  fireEvent.press((await screen.findAllByRole('button', { name: 'View' }))[0]!);
  await pressControl('Review sharing');
  expect(services.server.getRequests(route)).toHaveLength(1);
  await pressControl('Confirm');

  expect(services.server.getRequests(route).at(-1)?.body).toEqual({
    version: 2,
    members: [{ email: 'noa@example.com', role: 'reader' }],
    sharedCommentIds: [],
  });
  expect(store.getState().outbox.notices).toEqual([]);
});
