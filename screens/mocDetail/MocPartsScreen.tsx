import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { MocRequestState } from '@/components/mocs/MocRequestState';
import { SIZE } from '@/components/theme';
import { useMocDetail } from '@/hooks/useMocDetail';

import { MocPartList } from './MocPartList';

export function MocPartsScreen({ mocId }: { mocId: string }) {
  const request = useMocDetail(mocId);
  if (!request.moc) {
    const skeleton = <ListSkeleton rowCount={9} imageSize={SIZE.touchTarget} />;
    return <MocRequestState title="Parts" request={request} skeleton={skeleton} />;
  }
  return <MocPartList moc={request.moc} />;
}
