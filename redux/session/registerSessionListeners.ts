import { isAnyOf } from '@reduxjs/toolkit';

import { writeUser } from '@/lib/storage/sessionStorage';
import { studshelfApi } from '@/redux/api/generated/studshelfApi';
import { appForegrounded, appInitialized } from '@/redux/slices/appStatusSlice';
import {
  selectUser,
  selectUserId,
  sessionEnded,
  sessionStarted,
  userUpdated,
} from '@/redux/slices/sessionSlice';
import type { AppStartListening } from '@/redux/types';

export function registerSessionListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(sessionStarted, sessionEnded),
    effect: (_action, { getState, extra }) =>
      extra.services.crashReporter.setUserId(selectUserId(getState())),
  });

  // Takes in a display name or currency that was changed on another device.
  startListening({
    matcher: isAnyOf(appInitialized, appForegrounded),
    effect: (_action, { dispatch, getState }) => {
      if (selectUser(getState())) {
        dispatch(studshelfApi.util.prefetch('getCurrentUser', undefined, { force: true }));
      }
    },
  });

  const { getCurrentUser, updateCurrentUser } = studshelfApi.endpoints;
  startListening({
    matcher: getCurrentUser.matchFulfilled,
    effect: ({ payload }, { dispatch }) => void dispatch(userUpdated(payload)),
  });
  startListening({
    matcher: updateCurrentUser.matchFulfilled,
    effect: ({ payload }, { dispatch }) => void dispatch(userUpdated(payload)),
  });

  startListening({
    actionCreator: userUpdated,
    effect: async (_action, { getState, extra }) => {
      const user = selectUser(getState());
      if (user) {
        await writeUser(extra.services, user);
      }
    },
  });
}
