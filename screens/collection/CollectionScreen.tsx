import { AccountButton } from '@/components/account/AccountButton';
import { SignInInvitation } from '@/components/account/SignInInvitation';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { LoadErrorState } from '@/components/feedback/LoadErrorState';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useSession } from '@/hooks/useSession';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import { selectRecordsStatus } from '@/redux/selectors/syncStatus';

import { CollectionContent } from './CollectionContent';

export function CollectionScreen() {
  const { isSignedIn } = useSession();
  const recordsStatus = useAppSelector(selectRecordsStatus);
  const { refresh } = useSyncRefresh();

  if (isSignedIn && recordsStatus === 'ready') {
    return <CollectionContent />;
  }

  function renderPlaceholder() {
    if (!isSignedIn) {
      return (
        <SignInInvitation
          icon="file-tray-stacked"
          title="Keep track of every copy"
          message="Sign in to record what you own, its condition and what it's worth."
        />
      );
    }
    return recordsStatus === 'failed' ? (
      <LoadErrorState onRetry={refresh} />
    ) : (
      <ListSkeleton imageSize={60} />
    );
  }

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          variant="tab"
          title="Collection"
          subtitle="Your sets, minifigures and parts"
          trailing={<AccountButton />}
        />
      }
    >
      {renderPlaceholder()}
    </ScreenLayout>
  );
}
