import { useRouter } from 'expo-router';

import { ItemImage } from '@/components/artwork/ItemImage';
import { ListRow } from '@/components/cards/ListRow';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { IconTile } from '@/components/primitives/IconTile';
import { getSyncErrorMessage } from '@/components/sync/getSyncErrorMessage';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { SIZE } from '@/components/theme';
import { useRetrySync } from '@/hooks/useRetrySync';
import type { UnsyncedChange } from '@/redux/selectors/syncStatus';
import type { RecordType, SyncRecord } from '@/types/records';
import { joinDetails } from '@/utils/joinDetails';
import { formatCount } from '@/utils/numbers';
import { isTombstone } from '@/utils/tombstones';

const RECORD_TYPE_LABELS: Record<RecordType, string> = {
  copy: 'Copy',
  moc: 'MOC',
  wishlistEntry: 'Wishlist entry',
};

function getRecordPath(recordType: RecordType, record: SyncRecord): string {
  if ('title' in record) {
    return `/my-mocs/${record.id}`;
  }
  return recordType === 'copy' ? `/copies/${record.id}` : `/items/${record.itemId}`;
}

export function UnsyncedChangeRow({ change }: { change: UnsyncedChange }) {
  const { recordType, record, errorCode, uploadCount } = change;
  const router = useRouter();
  const retrySync = useRetrySync();
  const typeLabel = RECORD_TYPE_LABELS[recordType];

  function getRecordProps() {
    if (isTombstone(record)) {
      return {
        title: `${typeLabel} deleted`,
        leading: <IconTile icon="trash-outline" tone="neutral" size={SIZE.touchTarget} />,
      };
    }
    const uploads = uploadCount > 0 ? formatCount(uploadCount, 'file') : undefined;
    return {
      title: 'title' in record ? record.title : record.item.name,
      subtitle: joinDetails([typeLabel, uploads]),
      leading:
        'title' in record ? (
          <IconTile icon="construct-outline" size={SIZE.touchTarget} />
        ) : (
          <ItemImage item={record.item} size={SIZE.touchTarget} />
        ),
      onPress: () => router.push(getRecordPath(recordType, record)),
    };
  }

  const recordProps = getRecordProps();
  if (!errorCode) {
    return (
      <ListRow
        {...recordProps}
        trailing={<SyncBadge recordType={recordType} recordId={record.id} />}
      />
    );
  }
  return (
    <ListRow
      {...recordProps}
      subtitle={
        <AppText variant="caption" color="dangerText">
          {getSyncErrorMessage(errorCode)}
        </AppText>
      }
      trailing={
        <Button
          label="Retry"
          accessibilityLabel={`Retry ${recordProps.title}`}
          variant="secondary"
          size="small"
          onPress={() => retrySync(record.id)}
        />
      }
    />
  );
}
