import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SyncFailure } from '../../sync/SyncLoop';
import { replicaChanged, userDataRemoved } from '../actions';

interface SyncState {
  cursor: string | null;
  isOnline: boolean;
  /** Why the last sync cycle failed, or null if it succeeded. */
  failure: SyncFailure | null;
  /** Rises whenever something that the user entered could not be stored. */
  failedWriteCount: number;
}

const initialState: SyncState = {
  cursor: null,
  isOnline: true,
  failure: null,
  failedWriteCount: 0,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectivityChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline;
      if (isOnline && state.failure === 'network') {
        state.failure = null;
      }
    },
    syncFailureChanged(state, { payload: failure }: PayloadAction<SyncFailure | null>) {
      state.failure = failure;
    },
    writeFailed(state) {
      state.failedWriteCount += 1;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(userDataRemoved, (state) => ({ ...state, cursor: null, failure: null }))
      .addCase(replicaChanged, (state, { payload }) => {
        if (payload.cursor !== undefined) {
          state.cursor = payload.cursor;
        }
      }),
});

export const { connectivityChanged, syncFailureChanged, writeFailed } = syncSlice.actions;
