import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Session } from '@/lib/storage/sessionStorage';
import type { User } from '@/redux/api/generated/studshelfApi';

export type SessionEndReason = 'signed_out' | 'expired' | 'account_deleted';

interface SessionState {
  user: User | null;
  token: string | null;
  /** The email of a session that the server rejected, until the next sign-in. */
  expiredEmail: string | null;
}

const initialState: SessionState = { user: null, token: null, expiredEmail: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(_state, action: PayloadAction<Session>) {
      return { ...initialState, ...action.payload };
    },
    sessionEnded(state, action: PayloadAction<{ userId: string; reason: SessionEndReason }>) {
      const isExpired = action.payload.reason === 'expired';
      return { ...initialState, expiredEmail: isExpired ? (state.user?.email ?? null) : null };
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
    selectExpiredEmail: (state) => state.expiredEmail,
  },
});

export const { sessionStarted, sessionEnded, userUpdated } = sessionSlice.actions;
export const { selectUser, selectUserId, selectToken, selectExpiredEmail } = sessionSlice.selectors;
