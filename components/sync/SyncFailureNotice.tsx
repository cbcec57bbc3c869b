import { Banner } from '@/components/feedback/Banner';
import { TextButton } from '@/components/primitives/TextButton';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useRetrySync } from '@/hooks/useRetrySync';
import { selectRecordErrorCode } from '@/redux/selectors/syncStatus';
import type { RecordType } from '@/types/records';

import { getSyncErrorMessage } from './getSyncErrorMessage';

interface SyncFailureNoticeProps {
  recordType: RecordType;
  recordId: string;
}

/** Renders nothing unless the server refused the record or one of its files. */
export function SyncFailureNotice({ recordType, recordId }: SyncFailureNoticeProps) {
  const errorCode = useAppSelector((state) => selectRecordErrorCode(state, recordType, recordId));
  const retrySync = useRetrySync();
  if (!errorCode) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      title="Saved on this phone only"
      message={getSyncErrorMessage(errorCode)}
      trailing={<TextButton label="Retry" color="dangerText" onPress={() => retrySync(recordId)} />}
    />
  );
}
