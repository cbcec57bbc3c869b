import { router } from 'expo-router';

import { Banner } from '@/components/feedback/Banner';
import { LoadErrorBanner } from '@/components/feedback/LoadErrorBanner';
import { Button } from '@/components/primitives/Button';
import { useBagCodeTable } from '@/hooks/useBagCodeTable';
import { useIsOnline } from '@/hooks/useIsOnline';

import { PanelMessage } from './PanelMessage';

/** Fills the panel until a code is read. */
export function ScanHint() {
  const { entries, hasLoadFailed, reload } = useBagCodeTable();
  const isOnline = useIsOnline();
  return (
    <>
      <PanelMessage
        icon="qr-code-outline"
        tone="selected"
        title="Find the square code"
        message="It's on the bottom of the box, from Series 25 on. Scan one box after another."
      />
      {entries === null && hasLoadFailed && (
        <LoadErrorBanner message="Connect once to save the box codes." onRetry={reload} />
      )}
      {entries !== null && !isOnline && (
        <Banner
          tone="success"
          icon="cloud-offline-outline"
          title="Offline"
          message="Scanning still works"
        />
      )}
      <Button
        label="Browse series"
        icon="grid-outline"
        variant="secondary"
        size="small"
        onPress={() => router.push('/series')}
      />
    </>
  );
}
