import { Badge } from '@/components/primitives/Badge';
import { useAppSelector } from '@/hooks/useAppSelector';
import {
  selectFailedCount,
  selectSyncErrorCode,
  selectUnsyncedCount,
} from '@/redux/selectors/syncStatus';
import { formatNumber } from '@/utils/numbers';

export function SyncSummaryBadge() {
  const failedCount = useAppSelector(selectFailedCount);
  const unsyncedCount = useAppSelector(selectUnsyncedCount);
  const errorCode = useAppSelector(selectSyncErrorCode);
  if (failedCount > 0) {
    const label = `${formatNumber(failedCount)} failed`;
    return <Badge tone="danger" icon="alert-circle-outline" label={label} />;
  }
  if (unsyncedCount > 0) {
    const label = `${formatNumber(unsyncedCount)} pending`;
    return <Badge tone="warning" icon="cloud-upload-outline" label={label} />;
  }
  return errorCode ? (
    <Badge icon="cloud-offline-outline" label="Not connected" />
  ) : (
    <Badge tone="success" icon="checkmark" label="Up to date" />
  );
}
