import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEVICE_VALUE_PREFIX } from '../../sync/storageFormat';
import { userDataRemoved } from '../actions';

/** Values that never leave the device, by storage key. Read them through `defineLocalValue`. */
const initialState: Record<string, unknown> = {};

export const localValuesSlice = createSlice({
  name: 'localValues',
  initialState,
  reducers: {
    /** A null value removes its key. */
    localValuesChanged(state, { payload }: PayloadAction<Record<string, unknown>>) {
      for (const [key, value] of Object.entries(payload)) {
        if (value === null) {
          delete state[key];
        } else {
          state[key] = value;
        }
      }
    },
  },
  extraReducers: (builder) =>
    builder.addCase(userDataRemoved, (state) =>
      Object.fromEntries(
        Object.entries(state).filter(([key]) => key.startsWith(DEVICE_VALUE_PREFIX)),
      ),
    ),
});

export const { localValuesChanged } = localValuesSlice.actions;
