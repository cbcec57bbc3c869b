import type { AppThunk } from '@/redux/types';

import { commitChanges } from './commitChanges';
import { synchronize } from './synchronize';
import { getSyncSession } from './syncSession';

function requeueFailed<V extends { status: string }>(
  valuesById: Record<string, V>,
  isSelected: (value: V) => boolean,
): Record<string, V> {
  return Object.fromEntries(
    Object.entries(valuesById)
      .filter(([, value]) => value.status === 'failed' && isSelected(value))
      .map(([id, value]) => [id, { ...value, status: 'pending', errorCode: undefined }]),
  );
}

/** Retries the record `recordId` together with its files, or without it everything that failed. */
export function retryFailedChanges(recordId?: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, extra) => {
    const isSelectedId = (id: string) => recordId === undefined || id === recordId;
    await commitChanges(getSyncSession(extra), ({ records, fileOperations }) => ({
      records: {
        copy: requeueFailed(records.copy, ({ record }) => isSelectedId(record.id)),
        moc: requeueFailed(records.moc, ({ record }) => isSelectedId(record.id)),
        wishlistEntry: requeueFailed(records.wishlistEntry, ({ record }) =>
          isSelectedId(record.id),
        ),
      },
      fileOperations: requeueFailed(fileOperations, ({ ownerId }) => isSelectedId(ownerId)),
    }));
    await dispatch(synchronize());
  };
}
