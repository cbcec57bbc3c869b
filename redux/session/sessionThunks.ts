import { deleteSession, writeSession, type Session } from '@/lib/storage/sessionStorage';
import { eraseUserData, getUserKeyPrefix } from '@/lib/storage/userData';
import {
  selectUserId,
  sessionEnded,
  sessionStarted,
  type SessionEndReason,
} from '@/redux/slices/sessionSlice';
import type { AppThunk } from '@/redux/types';

export function startSession(session: Session): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await writeSession(services, session);
    dispatch(sessionStarted(session));
  };
}

/** An expired session keeps the user's data, so that pending changes go out after sign-in. */
export function endSession(reason: SessionEndReason): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, responseCache }) => {
    const userId = selectUserId(getState());
    if (userId === null) {
      return;
    }
    dispatch(sessionEnded({ userId, reason }));
    await deleteSession(services);
    if (reason !== 'expired') {
      await responseCache.removeResponses(
        (key, pool) => pool === 'ownedSets' || key.startsWith(getUserKeyPrefix(userId)),
      );
      await eraseUserData(services, userId);
    }
  };
}

/** Signs out on the device without waiting for the server, which may be unreachable. */
export function signOut(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { httpClient }) => {
    void Promise.allSettled([httpClient.post('/auth/signout')]);
    return dispatch(endSession('signed_out'));
  };
}
