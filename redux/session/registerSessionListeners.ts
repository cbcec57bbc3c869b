import { isAnyOf } from '@reduxjs/toolkit';

import { writeUser } from '@/lib/storage/sessionStorage';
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
