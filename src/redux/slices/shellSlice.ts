import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { userDataRemoved } from '../actions';

/** The sheets that can open over any screen. */
export type GlobalSheet = 'capture' | 'sync';

interface ShellState {
  openSheet: GlobalSheet | null;
  /** True from Command-N until the Inbox's quick-add field or a sheet takes the keyboard. */
  isQuickAddRequested: boolean;
  /** `tendril://` URLs that wait until a user is signed in and the navigator is ready. */
  pendingUrls: string[];
  /** True if the system refused part of the last change to the scheduled reminders. */
  hasReminderFailure: boolean;
}

const initialState: ShellState = {
  openSheet: null,
  isQuickAddRequested: false,
  pendingUrls: [],
  hasReminderFailure: false,
};

export const shellSlice = createSlice({
  name: 'shell',
  initialState,
  reducers: {
    sheetOpened(state, { payload: sheet }: PayloadAction<GlobalSheet>) {
      state.openSheet = sheet;
      state.isQuickAddRequested = false;
    },
    sheetClosed(state) {
      state.openSheet = null;
    },
    quickAddRequested(state) {
      state.openSheet = null;
      state.isQuickAddRequested = true;
    },
    quickAddFocused(state) {
      state.isQuickAddRequested = false;
    },
    remindersReconciled(state, { payload }: PayloadAction<{ hasFailure: boolean }>) {
      state.hasReminderFailure = payload.hasFailure;
    },
    urlReceived(state, { payload: url }: PayloadAction<string>) {
      state.pendingUrls.push(url);
    },
    urlHandled(state) {
      state.pendingUrls.shift();
    },
  },
  extraReducers: (builder) =>
    builder.addCase(userDataRemoved, (state) => {
      state.openSheet = null;
    }),
});

export const {
  sheetOpened,
  sheetClosed,
  quickAddRequested,
  quickAddFocused,
  remindersReconciled,
  urlReceived,
  urlHandled,
} = shellSlice.actions;
