import { selectCopies, selectWishlistEntries } from '@/redux/selectors/records';
import {
  selectLastSyncedAt,
  selectRecordsStatus,
  selectSyncErrorCode,
} from '@/redux/selectors/syncStatus';
import type { RootState } from '@/redux/types';

/** A device whose first pull failed cannot tell an empty collection from one it has not received. */
export function selectCollectionStatus(state: RootState): 'loading' | 'ready' | 'failed' {
  const recordsStatus = selectRecordsStatus(state);
  const hasFirstPullFailed =
    selectLastSyncedAt(state) === null && selectSyncErrorCode(state) !== null;
  const isEmpty = selectCopies(state).length + selectWishlistEntries(state).length === 0;
  return recordsStatus === 'ready' && hasFirstPullFailed && isEmpty ? 'failed' : recordsStatus;
}
