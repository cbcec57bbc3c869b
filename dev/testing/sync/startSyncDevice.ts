import { randomUUID } from 'node:crypto';

import { buildPickedPhoto } from '@/dev/testing/buildPickedPhoto';
import { createTestServices } from '@/dev/testing/createTestServices';
import { launchStore } from '@/dev/testing/startTestApp';
import type { AuthResponse } from '@/redux/api/generated/studshelfApi';
import { selectRecordFiles } from '@/redux/selectors/recordFiles';
import { startSession } from '@/redux/session/sessionThunks';
import { sessionEnded } from '@/redux/slices/sessionSlice';
import { synchronize } from '@/redux/sync/synchronize';
import type { AppThunk, RootState } from '@/redux/types';
import type { FileChanges, FileOwnerType } from '@/types/sync';

import { startFaultyTransport } from './startFaultyTransport';

/** A clock that can be set wrong. Its timers never fire, so only the test starts a retry. */
function createManualClock() {
  const clock = {
    errorMs: 0,
    getCurrentTime: () => Date.now() + clock.errorMs,
    setTimer: () => () => {},
  };
  return clock;
}

/** Signs a real store in, with its own storage, clock and transport, and synchronizes it once. */
export async function startSyncDevice(serverUrl: string, { user, token }: AuthResponse) {
  const transport = await startFaultyTransport(serverUrl);
  const services = { ...createTestServices(transport.url), clock: createManualClock() };
  let store = await launchStore(services);
  await store.dispatch(startSession({ user, token }));
  await store.dispatch(synchronize());

  return {
    services,
    transport,
    getStore: () => store,
    dispatch: <Result>(thunk: AppThunk<Result>) => store.dispatch(thunk),
    select: <Args extends unknown[], Result>(
      selector: (state: RootState, ...args: Args) => Result,
      ...args: Args
    ) => selector(store.getState(), ...args),
    synchronize: () => store.dispatch(synchronize()),
    goOffline: () => transport.setFault('drop_request'),

    async reconnect() {
      transport.clearFault();
      await store.dispatch(synchronize());
    },

    /** Discards the store and its work in progress, as when the system kills the app. */
    async restart() {
      store.dispatch(sessionEnded({ userId: user.id, reason: 'expired' }));
      store = await launchStore(services);
    },

    listPhotoIds: (ownerType: FileOwnerType, ownerId: string) =>
      selectRecordFiles(store.getState(), ownerType, ownerId, 'photo').map(
        ({ storageKey }) => storageKey,
      ),

    /** Returns a picked photo's id, and the save options that add it. */
    pickPhoto(content?: string) {
      const file = { ...buildPickedPhoto(services, content), id: randomUUID() };
      return { id: file.id, fileChanges: buildPhotoChanges({ addedFiles: [file] }) };
    },

    listDocumentFiles: () =>
      [...services.files.keys()].filter((uri) =>
        uri.startsWith(services.fileStorage.getFileUri('')),
      ),
  };
}

export function buildPhotoChanges(changes: Partial<FileChanges>): FileChanges[] {
  return [{ mediaRole: 'photo', addedFiles: [], removedIds: [], orderedIds: [], ...changes }];
}
