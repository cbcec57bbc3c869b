import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { MocRequestState } from '@/components/mocs/MocRequestState';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useMocDetail } from '@/hooks/useMocDetail';
import { selectRecordFiles } from '@/redux/selectors/recordFiles';
import { selectMocById } from '@/redux/selectors/records';

import { InstructionsViewer } from './InstructionsViewer';

export function InstructionsScreen({ mocId }: { mocId: string }) {
  const request = useMocDetail(mocId);
  // The user's own MOC is read from the device, where it may have files that are not uploaded yet.
  const ownMoc = useAppSelector((state) => selectMocById(state, mocId));
  const ownFiles = useAppSelector((state) => selectRecordFiles(state, 'moc', mocId, 'instruction'));

  if (ownMoc) {
    return <InstructionsViewer mocTitle={ownMoc.title} files={ownFiles} isOwn />;
  }
  if (request.moc) {
    const { title, instructions } = request.moc;
    return <InstructionsViewer mocTitle={title} files={instructions} isOwn={false} />;
  }
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={420} />
    </Skeleton>
  );
  return <MocRequestState title="Instructions" request={request} skeleton={skeleton} />;
}
