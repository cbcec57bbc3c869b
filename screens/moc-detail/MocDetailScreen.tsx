import { MocRequestState } from '@/components/mocs/MocRequestState';
import { useMocDetail } from '@/hooks/useMocDetail';

import { BlockedMocNotice } from './BlockedMocNotice';
import { MocDetailContent } from './MocDetailContent';
import { MocDetailSkeleton } from './MocDetailSkeleton';

export function MocDetailScreen({ mocId }: { mocId: string }) {
  const request = useMocDetail(mocId);
  const { moc, isCached, refetch } = request;

  if (!moc) {
    return <MocRequestState title="MOC" request={request} skeleton={<MocDetailSkeleton />} />;
  }
  if (moc.isBuilderBlocked) {
    return <BlockedMocNotice builder={moc.builder} />;
  }
  return <MocDetailContent moc={moc} isCached={isCached} onRetry={refetch} />;
}
