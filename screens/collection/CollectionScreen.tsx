import { RecordsPlaceholder } from '@/components/copies/RecordsPlaceholder';
import { selectCollectionStatus } from '@/redux/selectors/selectCollectionStatus';
import { AccountButton } from '@/components/account/AccountButton';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useSession } from '@/hooks/useSession';

import { CollectionContent } from './CollectionContent';

const SIGN_IN_INVITATION = {
  icon: 'file-tray-stacked',
  title: 'Keep track of every copy',
  message: "Sign in to record what you own, its condition and what it's worth.",
} as const;

export function CollectionScreen() {
  const { isSignedIn } = useSession();
  const collectionStatus = useAppSelector(selectCollectionStatus);

  if (isSignedIn && collectionStatus === 'ready') {
    return <CollectionContent />;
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
      <RecordsPlaceholder
        invitation={SIGN_IN_INVITATION}
        skeleton={<ListSkeleton imageSize={60} />}
      />
    </ScreenLayout>
  );
}
