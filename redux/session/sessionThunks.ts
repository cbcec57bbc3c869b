import {
  deleteSession,
  readSession,
  writeSession,
  type Session,
} from '@/lib/storage/sessionStorage';
import {
  selectUserId,
  sessionEnded,
  sessionStarted,
  type SessionEndReason,
} from '@/redux/slices/sessionSlice';
import type { AppThunk } from '@/redux/types';

import { eraseSession, resumeErasure } from './eraseSession';

export function restoreSession(): AppThunk<Promise<void>> {
  return (dispatch, _getState, extra) =>
    extra.sessionLock.runExclusive(async () => {
      await resumeErasure(extra);
      const session = await readSession(extra.services);
      if (session) {
        dispatch(sessionStarted(session));
      }
    });
}

export function startSession(session: Session): AppThunk<Promise<void>> {
  return (dispatch, _getState, extra) =>
    extra.sessionLock.runExclusive(async () => {
      await resumeErasure(extra);
      await writeSession(extra.services, session);
      dispatch(sessionStarted(session));
    });
}

/**
 * Never rejects. An expired session keeps the user's data, so that pending changes go out after
 * the next sign-in.
 */
export function endSession(reason: SessionEndReason): AppThunk<Promise<void>> {
  return async (dispatch, getState, extra) => {
    const userId = selectUserId(getState());
    if (userId === null) {
      return;
    }
    dispatch(sessionEnded({ userId, reason }));
    await extra.sessionLock
      .runExclusive(() =>
        reason === 'expired' ? deleteSession(extra.services) : eraseSession(extra, userId),
      )
      .catch(extra.services.crashReporter.reportError);
  };
}

/** Signs out on the device without waiting for the server, which may be unreachable. */
export function signOut(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { httpClient }) => {
    void Promise.allSettled([httpClient.post('/auth/signout')]);
    return dispatch(endSession('signed_out'));
  };
}
