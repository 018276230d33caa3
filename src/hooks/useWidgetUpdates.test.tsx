import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createSignedInServices } from '../../test/launchStore';
import { createTestTask } from '../../test/records';
import { launchApp } from '../../test/renderApp';
import { scriptChanges } from '../../test/scriptChanges';
import { syncNow } from '../redux/thunks/sync';

test('a sync in the background has written the snapshot when it resolves', async () => {
  AppState.currentState = 'background';
  const services = await createSignedInServices();
  const publishRecords = scriptChanges(services.server);
  const { store } = await launchApp(services);
  publishRecords({ task: [createTestTask()] });

  await act(() => store.dispatch(syncNow()));

  expect(services.widgets.writtenSnapshots.at(-1)?.entries[0]?.summary.totalCount).toBe(1);
});
