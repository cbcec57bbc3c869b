import type { ComponentProps, ReactNode } from 'react';

import { selectCollectionStatus } from '@/redux/selectors/selectCollectionStatus';
import { SignInInvitation } from '@/components/account/SignInInvitation';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { LoadErrorState } from '@/components/feedback/LoadErrorState';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useSession } from '@/hooks/useSession';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';

interface RecordsPlaceholderProps {
  invitation?: ComponentProps<typeof SignInInvitation>;
  skeleton?: ReactNode;
  children?: ReactNode;
}

const COPIES_INVITATION = {
  title: 'Sign in to see your copies',
  message: 'Your collection is kept in your account, on every device.',
};

/** Shows `children` once a user is signed in and that user's records have loaded. */
export function RecordsPlaceholder({
  invitation = COPIES_INVITATION,
  skeleton = <ListSkeleton />,
  children,
}: RecordsPlaceholderProps) {
  const { isSignedIn } = useSession();
  const recordsStatus = useAppSelector(selectCollectionStatus);
  const { refresh } = useSyncRefresh();

  if (!isSignedIn) {
    return <SignInInvitation {...invitation} />;
  }
  if (recordsStatus === 'loading') {
    return skeleton;
  }
  if (recordsStatus === 'failed') {
    return (
      <LoadErrorState
        message="Nothing has been lost. Check your connection and try again."
        onRetry={refresh}
      />
    );
  }
  return children;
}
