import { Badge } from '@/components/primitives/Badge';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectSyncStatus } from '@/redux/selectors/syncStatus';
import type { RecordType } from '@/types/records';

interface SyncBadgeProps {
  recordType: RecordType;
  recordId: string;
}

/** Subscribes by itself, so that a change of status does not render the row around it. */
export function SyncBadge({ recordType, recordId }: SyncBadgeProps) {
  const status = useAppSelector((state) => selectSyncStatus(state, recordType, recordId));
  if (status === 'synced') {
    return null;
  }
  return status === 'failed' ? (
    <Badge tone="danger" icon="alert-circle-outline" label="Failed" />
  ) : (
    <Badge tone="warning" icon="cloud-upload-outline" label="Pending" />
  );
}
