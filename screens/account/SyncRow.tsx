import { router } from 'expo-router';

import { ListRow } from '@/components/cards/ListRow';
import { ScalePressable } from '@/components/primitives/ScalePressable';
import { SyncSummaryBadge } from '@/components/sync/SyncSummaryBadge';
import { SPACING } from '@/components/theme';

function openSyncScreen() {
  router.navigate('/account/sync');
}

export function SyncRow() {
  return (
    <ListRow
      icon="sync-outline"
      title="Sync"
      onPress={openSyncScreen}
      trailing={
        <ScalePressable hitSlop={SPACING.lg} onPress={openSyncScreen}>
          <SyncSummaryBadge />
        </ScalePressable>
      }
    />
  );
}
