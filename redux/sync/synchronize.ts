import { toApiError } from '@/lib/apiError';
import { syncCompleted, syncFailed, syncRequested, syncStarted } from '@/redux/slices/syncSlice';
import type { AppThunk } from '@/redux/types';

import { commitChanges, loadStoredData } from './commitChanges';
import { processFileQueue } from './processFileQueue';
import { computeEpochReset, pullRecords } from './pullRecords';
import { pushRecords } from './pushRecords';
import { RECORD_TYPES } from './recordDefinitions';
import { createSyncCycle, type SyncCycle } from './syncCycle';
import { isSessionActive, type SyncSession } from './syncSession';

async function pushAllRecords(cycle: SyncCycle): Promise<void> {
  for (const recordType of RECORD_TYPES) {
    await pushRecords(cycle, recordType);
  }
}

async function pullAllRecords(cycle: SyncCycle): Promise<void> {
  for (const recordType of RECORD_TYPES) {
    await pullRecords(cycle, recordType);
  }
}

async function exchangeChanges(cycle: SyncCycle): Promise<void> {
  await pushAllRecords(cycle);
  if (cycle.hasCorrectedTimestamps) {
    await pushAllRecords(cycle);
  }
  try {
    await processFileQueue(cycle);
  } finally {
    // A file that keeps timing out must not stop records from synchronizing.
    if (cycle.timestampsAwaitingPhoto.size > 0) {
      await pushRecords(cycle, 'moc');
    }
    await pullAllRecords(cycle);
  }
}

async function exchangeChangesAcrossEpochs(cycle: SyncCycle): Promise<void> {
  try {
    await exchangeChanges(cycle);
  } catch (error) {
    if (toApiError(error).code !== 'sync_epoch_changed') {
      throw error;
    }
    await commitChanges(cycle.session, computeEpochReset);
    await exchangeChanges(cycle);
  }
}

async function runCycle(session: SyncSession): Promise<void> {
  const cycle = createSyncCycle(session);
  session.dispatch(syncStarted());
  try {
    await loadStoredData(session);
    await exchangeChangesAcrossEpochs(cycle);
    const lastSyncedAt = new Date(session.services.clock.getCurrentTime()).toISOString();
    await commitChanges(session, ({ sync }) => ({ metadata: { ...sync.metadata, lastSyncedAt } }));
    if (isSessionActive(session)) {
      session.dispatch(syncCompleted({ changedRecordTypes: [...cycle.changedRecordTypes] }));
    }
  } catch (error) {
    if (!isSessionActive(session)) {
      return;
    }
    const errorCode = toApiError(error).code;
    if (errorCode === 'unknown_error' && session.getState().sync.errorCode !== errorCode) {
      session.services.crashReporter.reportError(error);
    }
    session.dispatch(syncFailed(errorCode));
  }
}

/**
 * Resolves after a cycle that started no earlier than this call, and never rejects. Calls made
 * during a cycle share the next one.
 */
export function synchronize(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { syncSessionRef }) => {
    const session = syncSessionRef.current;
    if (!session) {
      return;
    }
    dispatch(syncRequested());
    await session.cycleLock.runExclusive(async () => {
      if (isSessionActive(session) && getState().sync.isRequested) {
        await runCycle(session);
      }
    });
  };
}
