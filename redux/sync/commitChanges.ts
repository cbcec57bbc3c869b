import { changesCommitted, storedDataLoaded, storedDataLoadFailed } from '@/redux/slices/syncSlice';
import type { RootState } from '@/redux/types';
import type { ChangeSet } from '@/types/sync';

import { assertSessionIsActive, isSessionActive, type SyncSession } from './syncSession';
import { type ProgressListener, readStoredChanges, writeStoredChanges } from './syncStorage';

async function loadStoredDataOnce(session: SyncSession): Promise<void> {
  assertSessionIsActive(session);
  if (session.getState().sync.loadStatus === 'loaded') {
    return;
  }
  try {
    const storedChanges = await readStoredChanges(session);
    assertSessionIsActive(session);
    session.dispatch(storedDataLoaded(storedChanges));
  } catch (error) {
    assertSessionIsActive(session);
    session.dispatch(storedDataLoadFailed());
    throw error;
  }
}

export function loadStoredData(session: SyncSession): Promise<void> {
  return session.writeLock.runExclusive(() => loadStoredDataOnce(session));
}

/** A queued upload owns its local file, which is deleted once the upload has left the queue. */
function listReleasedFilePaths(state: RootState, changes: ChangeSet): string[] {
  return Object.entries(changes.fileOperations ?? {}).flatMap(([id, operation]) => {
    const previousOperation = state.fileOperations[id];
    return previousOperation?.kind === 'upload' && operation?.kind !== 'upload'
      ? [previousOperation.path]
      : [];
  });
}

/**
 * The only way to change records, file operations or metadata. `computeChanges` receives the state
 * after every earlier commit, and its result reaches the store only after storage has it.
 */
export function commitChanges<C extends ChangeSet>(
  session: SyncSession,
  computeChanges: (state: RootState) => C,
  onProgress?: ProgressListener,
): Promise<C> {
  return session.writeLock.runExclusive(async () => {
    await loadStoredDataOnce(session);
    const state = session.getState();
    const changes = computeChanges(state);
    await writeStoredChanges(session, changes, onProgress);
    if (isSessionActive(session)) {
      session.dispatch(changesCommitted(changes));
    }
    const { fileStorage, crashReporter } = session.services;
    for (const path of listReleasedFilePaths(state, changes)) {
      await fileStorage.deleteFile(path).catch((error) => crashReporter.reportError(error));
    }
    return changes;
  });
}
