import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services';
import { DeviceStorage } from '../sync/DeviceStorage';
import type { Replica, ReplicaState } from '../sync/replica';
import type { SyncSession } from '../sync/SyncSession';
import { replicaChanged } from './actions';
import { localValuesSlice } from './slices/localValuesSlice';
import { outboxReducer } from './slices/outboxReducer';
import { recordsReducer } from './slices/recordsReducer';
import { sessionSlice } from './slices/sessionSlice';
import { shellSlice } from './slices/shellSlice';
import { syncSlice } from './slices/syncSlice';

const reducer = combineSlices(
  localValuesSlice,
  { outbox: outboxReducer, records: recordsReducer },
  sessionSlice,
  shellSlice,
  syncSlice,
);

export type RootState = ReturnType<typeof reducer>;

/** The third argument of every thunk. */
export interface ThunkContext {
  services: Services;
  storage: DeviceStorage;
  replica: Replica;
  /** Null while signed out. */
  syncSession: SyncSession | null;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;

export function createAppStore(services: Services) {
  const storage = new DeviceStorage(services.storage);
  const replica: Replica = {
    getState: (): ReplicaState => {
      const { records, sync, outbox } = store.getState();
      return { records, cursor: sync.cursor, outbox: outbox.items, notices: outbox.notices };
    },
    commit: (buildChange): Promise<void> =>
      storage.writeChange(
        () => buildChange(replica.getState()),
        (change) => store.dispatch(replicaChanged(change)),
      ),
  };
  const context: ThunkContext = { services, storage, replica, syncSession: null };
  const store = configureStore({
    reducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both development checks walk every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return store;
}

export type AppStore = ReturnType<typeof createAppStore>;

export type AppDispatch = AppStore['dispatch'];
