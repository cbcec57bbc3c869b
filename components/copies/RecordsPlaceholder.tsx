import type { ComponentProps, ReactNode } from 'react';

import { SignInInvitation } from '@/components/account/SignInInvitation';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { LoadErrorState } from '@/components/feedback/LoadErrorState';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useSession } from '@/hooks/useSession';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import { selectRecordsStatus } from '@/redux/selectors/syncStatus';

interface RecordsPlaceholderProps {
  invitation?: ComponentProps<typeof SignInInvitation>;
  children: ReactNode;
}

const COPIES_INVITATION = {
  title: 'Sign in to see your copies',
  message: 'Your collection is kept in your account, on every device.',
};

/** For a screen that has no record to show. `children` appear once that is known to be final. */
export function RecordsPlaceholder({
  invitation = COPIES_INVITATION,
  children,
}: RecordsPlaceholderProps) {
  const { isSignedIn } = useSession();
  const recordsStatus = useAppSelector(selectRecordsStatus);
  const { refresh } = useSyncRefresh();

  if (!isSignedIn) {
    return <SignInInvitation {...invitation} />;
  }
  if (recordsStatus === 'loading') {
    return <ListSkeleton />;
  }
  return recordsStatus === 'failed' ? <LoadErrorState onRetry={refresh} /> : children;
}
