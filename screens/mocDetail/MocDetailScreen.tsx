import { useState } from 'react';

import { MocRequestState } from '@/components/mocs/MocRequestState';
import { useMocDetail } from '@/hooks/useMocDetail';

import { BlockedMocNotice } from './BlockedMocNotice';
import { MocDetailContent } from './MocDetailContent';
import { MocDetailSkeleton } from './MocDetailSkeleton';
import { ModerationSheets, type ModerationSheet } from './ModerationSheets';

export function MocDetailScreen({ mocId }: { mocId: string }) {
  const request = useMocDetail(mocId);
  const { moc, isCached, refetch } = request;
  // Signing in reloads the MOC, so a sheet that a guest asked for must outlive the loaded view.
  const [openSheet, setOpenSheet] = useState<ModerationSheet | null>(null);

  if (!moc) {
    return <MocRequestState title="MOC" request={request} skeleton={<MocDetailSkeleton />} />;
  }
  if (moc.isBuilderBlocked) {
    return <BlockedMocNotice builder={moc.builder} />;
  }
  return (
    <>
      <MocDetailContent
        moc={moc}
        isCached={isCached}
        onRetry={refetch}
        onOpenMenu={() => setOpenSheet('menu')}
      />
      <ModerationSheets moc={moc} openSheet={openSheet} onOpenSheetChange={setOpenSheet} />
    </>
  );
}
