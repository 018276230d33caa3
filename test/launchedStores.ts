import type { AppStore, AppThunk } from '../src/redux/store';

export const launchedStores: AppStore[] = [];

// Importing `stopSync` here would load the app's modules before a test file can mock them.
const stopSyncSession: AppThunk = (_dispatch, _getState, { syncSession }) => syncSession?.stop();

/** Releases each launched store and ends its timers, which would keep the process running. */
export function stopLaunchedStores(): void {
  launchedStores.splice(0).forEach((store) => store.dispatch(stopSyncSession));
}
