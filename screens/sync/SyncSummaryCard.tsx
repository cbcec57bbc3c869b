import { StyleSheet } from 'react-native';

import { Card } from '@/components/cards/Card';
import { Divider } from '@/components/layout/Divider';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/primitives/AppText';
import { Icon, type IconName } from '@/components/primitives/Icon';
import { IconTile } from '@/components/primitives/IconTile';
import { getSyncErrorMessage } from '@/components/sync/getSyncErrorMessage';
import { SPACING, type Tone } from '@/components/theme';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import {
  selectFailedCount,
  selectIsSyncing,
  selectLastSyncedAt,
  selectSyncErrorCode,
  selectUnsyncedCount,
} from '@/redux/selectors/syncStatus';
import { formatTimestamp } from '@/utils/dates';
import { formatCount } from '@/utils/numbers';

interface SyncSummary {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

function useSyncSummary(): SyncSummary {
  const isOnline = useIsOnline();
  const isSyncing = useAppSelector(selectIsSyncing);
  const errorCode = useAppSelector(selectSyncErrorCode);
  const failedCount = useAppSelector(selectFailedCount);
  const unsyncedCount = useAppSelector(selectUnsyncedCount);

  if (!isOnline) {
    const message = 'Your changes are saved on this phone and will sync when you reconnect.';
    return { icon: 'cloud-offline-outline', tone: 'warning', title: "You're offline", message };
  }
  if (errorCode) {
    const message = `${getSyncErrorMessage(errorCode)} Your changes are saved on this phone.`;
    return { icon: 'cloud-offline-outline', tone: 'warning', title: "Couldn't sync", message };
  }
  if (failedCount > 0) {
    const title = `${formatCount(failedCount, 'change')} didn't sync`;
    const message = 'Nothing is lost. The reason is shown under each one.';
    return { icon: 'alert-circle-outline', tone: 'danger', title, message };
  }
  if (isSyncing || unsyncedCount > 0) {
    const message = 'You can keep using the app meanwhile.';
    return { icon: 'sync-outline', tone: 'info', title: 'Syncing…', message };
  }
  const message = 'Your copies, wishlist, MOCs and photos are safe in your account.';
  return { icon: 'cloud-done-outline', tone: 'success', title: 'Everything is synced', message };
}

export function SyncSummaryCard() {
  const { clock } = useServices();
  const { icon, tone, title, message } = useSyncSummary();
  const lastSyncedAt = useAppSelector(selectLastSyncedAt);
  return (
    <Card>
      <Column align="center" aria-live="polite" style={styles.summary}>
        <IconTile icon={icon} tone={tone} size={64} isRound />
        <AppText role="heading" variant="title2" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </Column>
      <Divider />
      <Row gap="sm" justify="center">
        <Icon name="time-outline" size={16} color="textMuted" />
        <AppText variant="bodySmall" color="textMuted">
          {lastSyncedAt
            ? `Last synced ${formatTimestamp(lastSyncedAt, clock.getCurrentTime())}`
            : 'Not synced on this phone yet'}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { padding: SPACING.md } });
