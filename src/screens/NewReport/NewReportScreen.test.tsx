import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../test/fakes/FakeServer';
import { pressButton } from '../../../test/interactions';
import { createTestComment, createTestGoal, createTestTask } from '../../../test/records';
import { flushPromises, launchApp, renderApp } from '../../../test/renderApp';
import { TEST_ENTITLEMENT } from '../../../test/reports';
import { scriptChanges } from '../../../test/scriptChanges';
import type { Report } from '../../domain/records';
import { selectSavedReports } from '../../redux/localValues/savedReports';
import { updateTask } from '../../redux/thunks/tasks';

const goal = createTestGoal({ title: 'Launch' });
const task = createTestTask({ title: 'Book venue', goalId: goal.id });
const comment = createTestComment({ taskId: task.id, body: 'Confirm the deposit' });

const REPORT: Report = {
  id: 'report',
  createdAt: '2027-03-10T09:00:00.000Z',
  summarizer: 'languageModel',
  sourceIds: ['gone'],
  nextActions: [{ text: 'Call the hall', reason: 'Kenji asked you', sourceIds: ['gone'] }],
  delegated: [],
  groups: [{ label: 'Launch', sourceIds: ['gone'] }],
  sources: [
    {
      id: 'gone',
      taskId: task.id,
      taskTitle: 'Book venue',
      comment: { authorName: 'Kenji', excerpt: 'Please ring them' },
    },
  ],
};

async function openPicker(tasks = [task]) {
  const records = {
    entitlement: [TEST_ENTITLEMENT],
    goal: [goal],
    task: tasks,
    comment: [comment],
  };
  const app = await renderApp(records, { url: 'tendril://reports' });
  app.services.server.handleRoute('POST /reports', () => ({ status: 201, data: REPORT }));
  await pressButton('Generate AI report');
  return app;
}

async function generateForTask() {
  fireEvent.press(screen.getByRole('checkbox', { name: 'Book venue' }));
  await pressButton('Generate');
}

test('selecting a goal stops at 50 items, and says so', async () => {
  await openPicker(Array.from({ length: 51 }, () => createTestTask({ goalId: goal.id })));
  fireEvent.press(screen.getByLabelText('Select all in Launch'));
  expect(screen.getByText('50 of 50 selected')).toBeVisible();
  expect(await screen.findByText('A report holds up to 50 items.')).toBeOnTheScreen();
});

test('a comment found by search is sent with the interface language', async () => {
  const { services } = await openPicker();
  fireEvent.changeText(screen.getByLabelText('Search tasks and comments'), 'DEPOSIT');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Confirm the deposit' }));
  await pressButton('Generate');
  expect(services.server.getRequests('POST /reports')).toMatchObject([
    { body: { sourceIds: [comment.id], locale: 'en' } },
  ]);
});

test('a task’s comments can be selected one by one', async () => {
  await openPicker();
  await pressButton('Comments on Book venue');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Confirm the deposit' }));
  expect(screen.getByText('1 of 50 selected')).toBeVisible();
});

test('F14: offline, a report is unavailable and nothing is saved', async () => {
  const { services, store } = await openPicker();
  act(() => services.network.setOnline(false));
  await generateForTask();
  expect(screen.getByText('Summary unavailable, try again')).toBeVisible();
  expect(selectSavedReports(store.getState())).toEqual([]);
});

test('a failed summary keeps the selection', async () => {
  const { services } = await openPicker();
  services.server.handleRoute('POST /reports', () =>
    buildErrorResponse(503, 'summary_unavailable'),
  );
  await generateForTask();
  expect(screen.getByText('Summary unavailable, try again')).toBeVisible();
  expect(screen.getByRole('checkbox', { name: 'Book venue' })).toBeChecked();
});

test('no report is requested while a change is unsent', async () => {
  const { services, store } = await openPicker();
  await act(() => store.dispatch(updateTask(task.id, { urgency: 'high' })));
  await generateForTask();
  expect(screen.getByText('Writing your summary')).toBeVisible();
  expect(services.server.getRequests('POST /reports')).toEqual([]);
});

test('the server’s 403 opens the Paywall', async () => {
  const { services } = await openPicker();
  scriptChanges(services.server);
  services.server.handleRoute('POST /reports', () =>
    buildErrorResponse(403, 'subscription_required'),
  );
  await generateForTask();
  expect(screen.getByRole('button', { name: 'Terms' })).toBeVisible();
});

test('a report names its summarizer, and is not saved until the user asks', async () => {
  const { store } = await openPicker();
  await generateForTask();
  expect(screen.getByText(/Written by a language model/)).toBeVisible();
  expect(selectSavedReports(store.getState())).toEqual([]);
});

test('after a restart, a saved report shows its copy of a deleted source', async () => {
  const { services, unmount } = await openPicker();
  await generateForTask();
  await pressButton('Save report');
  unmount();

  await launchApp(services);
  await flushPromises();
  await pressButton(/1 to do/);
  await pressButton(/Launch/);

  expect(screen.getByText('Please ring them')).toBeVisible();
  expect(screen.getByText('Kenji · Book venue · Deleted or no longer shared')).toBeVisible();
});

test('deleting a saved report can be undone', async () => {
  const { store } = await openPicker();
  await generateForTask();
  await pressButton('Save report');
  await pressButton(/1 to do/);
  await pressButton('Delete report');
  expect(selectSavedReports(store.getState())).toEqual([]);

  await pressButton('Undo');

  expect(selectSavedReports(store.getState())).toEqual([REPORT]);
});
