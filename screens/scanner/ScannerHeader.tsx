import { router } from 'expo-router';

import { AccountButton } from '@/components/account/AccountButton';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { IconButton } from '@/components/primitives/IconButton';

export function ScannerHeader({ subtitle }: { subtitle?: string }) {
  return (
    <ScreenHeader
      variant="tab"
      title="Scanner"
      subtitle={subtitle}
      isTransparent
      isRounded={false}
      trailing={
        <>
          <IconButton
            icon="grid-outline"
            label="Series checklists"
            variant="header"
            onPress={() => router.push('/series')}
          />
          <AccountButton />
        </>
      }
    />
  );
}
