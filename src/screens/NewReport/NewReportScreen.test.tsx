import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../test/fakes/FakeServer';
import { enterText, pressButton, pressControl } from '../../../test/interactions';
import { createTestTask } from '../../../test/records';
import { flushPromises } from '../../../test/renderApp';
import {
  generateTaskReport,
  openReportPicker,
  REPORT_COMMENT,
  REPORT_GOAL,
  REPORT_TASK,
} from '../../../test/reports';
import { scriptChanges } from '../../../test/scriptChanges';
import { selectSavedReports } from '../../redux/localValues/savedReports';
import { updateTask } from '../../redux/thunks/tasks';

test('selecting a goal stops at 50 items, and says so', async () => {
  await openReportPicker(
    Array.from({ length: 51 }, () => createTestTask({ goalId: REPORT_GOAL.id })),
  );
  fireEvent.press(screen.getByLabelText('Select all in Launch'));
  await flushPromises();
  expect(screen.getByText('50 of 50 selected')).toBeVisible();
  expect(await screen.findByText('A report holds up to 50 items.')).toBeOnTheScreen();
});

test('a comment found by search is sent with the interface language', async () => {
  const { services } = await openReportPicker();
  await enterText('Search tasks and comments', 'DEPOSIT');
  await pressControl('Confirm the deposit', 'checkbox');
  await pressButton('Generate');
  expect(services.server.getRequests('POST /reports')).toMatchObject([
    { body: { sourceIds: [REPORT_COMMENT.id], locale: 'en' } },
  ]);
});

test('a task’s comments can be selected one by one', async () => {
  await openReportPicker();
  await pressButton('Comments on Book venue');
  await pressControl('Confirm the deposit', 'checkbox');
  expect(screen.getByText('1 of 50 selected')).toBeVisible();
});

test('F14: offline, a report is unavailable and nothing is saved', async () => {
  const { services, store } = await openReportPicker();
  await act(async () => services.network.setOnline(false));
  await generateTaskReport();
  expect(screen.getByText('Summary unavailable, try again')).toBeVisible();
  expect(selectSavedReports(store.getState())).toEqual([]);
});

test('offline, the picker says so before a report is requested', async () => {
  const { services } = await openReportPicker();
  await act(async () => services.network.setOnline(false));
  expect(screen.getByText('You’re offline. Connect to generate.')).toBeVisible();
});

test('a failed summary keeps the selection', async () => {
  const { services } = await openReportPicker();
  services.server.handleRoute('POST /reports', () =>
    buildErrorResponse(503, 'summary_unavailable'),
  );
  await generateTaskReport();
  expect(screen.getByText('Summary unavailable, try again')).toBeVisible();
  expect(screen.getByRole('checkbox', { name: 'Book venue' })).toBeChecked();
});

test('no report is requested while a change is unsent', async () => {
  const { services, store } = await openReportPicker();
  await act(() => store.dispatch(updateTask(REPORT_TASK.id, { urgency: 'high' })));
  await generateTaskReport();
  expect(screen.getByText('Writing your summary')).toBeVisible();
  expect(services.server.getRequests('POST /reports')).toEqual([]);
});

test('the server’s 403 opens the Paywall', async () => {
  const { services } = await openReportPicker();
  scriptChanges(services.server);
  services.server.handleRoute('POST /reports', () =>
    buildErrorResponse(403, 'subscription_required'),
  );
  await generateTaskReport();
  expect(screen.getByRole('button', { name: 'Terms' })).toBeVisible();
});
