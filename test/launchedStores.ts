import type { AppStore, AppThunk } from '../src/redux/store';

/** Weak, so that a benchmark does not keep every account that it has loaded. */
export const launchedStores: WeakRef<AppStore>[] = [];

// Importing `stopSync` here would load the app's modules before a test file can mock them.
const stopSyncSession: AppThunk = (_dispatch, _getState, { syncSession }) => syncSession?.stop();

/** Ends the retry and reconnect timers of each launched store, which would keep Jest running. */
export function stopLaunchedStores(): void {
  launchedStores.splice(0).forEach((store) => store.deref()?.dispatch(stopSyncSession));
}
