import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/interactions';
import { flushPromises, launchApp } from '../../../test/renderApp';
import { generateTaskReport, openReportPicker, TEST_REPORT } from '../../../test/reports';
import { selectSavedReports } from '../../redux/localValues/savedReports';

test('a report names its summarizer, and is not saved until the user asks', async () => {
  const { store } = await openReportPicker();
  await generateTaskReport();
  expect(screen.getByText(/Written by a language model/)).toBeVisible();
  expect(selectSavedReports(store.getState())).toEqual([]);
});

test('after a restart, a saved report shows its copy of a deleted source', async () => {
  const { services, unmount } = await openReportPicker();
  await generateTaskReport();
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
  const { store } = await openReportPicker();
  await generateTaskReport();
  await pressButton('Save report');
  await pressButton(/1 to do/);
  await pressButton('Delete report');
  expect(selectSavedReports(store.getState())).toEqual([]);

  await pressButton('Undo');

  expect(selectSavedReports(store.getState())).toEqual([TEST_REPORT]);
});

test('deleting an unsaved report can be undone', async () => {
  const { store } = await openReportPicker();
  await generateTaskReport();
  await pressButton('Delete report');

  await pressButton('Undo');

  expect(selectSavedReports(store.getState())).toEqual([TEST_REPORT]);
});
