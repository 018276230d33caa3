import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SessionState =
  | { status: 'loading' | 'loadFailed' | 'signedOut'; userId: null }
  | { status: 'signedIn'; userId: string };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'loading', userId: null } as SessionState,
  reducers: {
    signedIn: (_state, { payload: userId }: PayloadAction<string>): SessionState => ({
      status: 'signedIn',
      userId,
    }),
    signedOut: (): SessionState => ({ status: 'signedOut', userId: null }),
    loadFailed: (): SessionState => ({ status: 'loadFailed', userId: null }),
  },
});

export const { signedIn, signedOut, loadFailed } = sessionSlice.actions;
