import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Session } from '@/lib/storage/sessionStorage';
import type { User } from '@/redux/api/generated/studshelfApi';

export type SessionEndReason = 'signed_out' | 'expired' | 'account_deleted';

interface SessionState {
  user: User | null;
  token: string | null;
  /** The session that the server last answered with a 401, until the next sign-in. */
  rejectedSession: { email: string; reason: SessionEndReason } | null;
}

const initialState: SessionState = { user: null, token: null, rejectedSession: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(_state, action: PayloadAction<Session>) {
      return { ...initialState, ...action.payload };
    },
    sessionEnded(state, action: PayloadAction<{ userId: string; reason: SessionEndReason }>) {
      const { reason } = action.payload;
      if (reason === 'signed_out' || !state.user) {
        return initialState;
      }
      return { ...initialState, rejectedSession: { email: state.user.email, reason } };
    },
    userUpdated(state, action: PayloadAction<User>) {
      if (state.user?.id === action.payload.id) {
        state.user = action.payload;
      }
    },
  },
  selectors: {
    selectUser: (state) => state.user,
    selectUserId: (state) => state.user?.id ?? null,
    selectToken: (state) => state.token,
    selectRejectedSession: (state) => state.rejectedSession,
  },
});

export const { sessionStarted, sessionEnded, userUpdated } = sessionSlice.actions;
export const { selectUser, selectUserId, selectToken, selectRejectedSession } =
  sessionSlice.selectors;
