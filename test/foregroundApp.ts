import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { flushPromises } from './renderApp';

/** Calls every recorded `AppState` listener. Clear the `addEventListener` mock before each test. */
export async function foregroundApp(): Promise<void> {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener('active')));
  await flushPromises();
}
