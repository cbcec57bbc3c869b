import { useState } from 'react';

import { SignInInvitation } from '@/components/account/SignInInvitation';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { LoadErrorState } from '@/components/feedback/LoadErrorState';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { Button } from '@/components/primitives/Button';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useGoBack } from '@/hooks/useGoBack';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import { selectMocById } from '@/redux/selectors/records';
import { selectRecordsStatus } from '@/redux/selectors/syncStatus';
import { selectUserId } from '@/redux/slices/sessionSlice';
import type { Moc } from '@/types/records';

import { MocForm } from './MocForm';

function UnavailableEditor({ isSignedIn }: { isSignedIn: boolean }) {
  const recordsStatus = useAppSelector(selectRecordsStatus);
  const { refresh } = useSyncRefresh();
  const goBack = useGoBack();
  if (!isSignedIn) {
    return (
      <SignInInvitation
        icon="construct"
        title="Sign in to edit MOCs"
        message="Your designs are kept in your account."
      />
    );
  }
  if (recordsStatus === 'loading') {
    return <ListSkeleton rowCount={4} />;
  }
  if (recordsStatus === 'failed') {
    return <LoadErrorState onRetry={refresh} />;
  }
  return (
    <EmptyState
      icon="construct"
      title="This MOC is not available"
      message="It may have been deleted."
    >
      <Button label="Go back" variant="secondary" onPress={goBack} />
    </EmptyState>
  );
}

/** Without `mocId` the editor creates a MOC. */
export function MocEditorScreen({ mocId }: { mocId?: string }) {
  const userId = useAppSelector(selectUserId);
  const moc = useAppSelector((state) => selectMocById(state, mocId ?? ''));

  // An open form outlives an expired session and a deletion on another device, so that typed text
  // is not lost. It closes only when another user signs in.
  const [openForm, setOpenForm] = useState<{ userId: string; initialMoc?: Moc } | null>(null);
  if (userId !== null && openForm && openForm.userId !== userId) {
    setOpenForm(null);
  } else if (userId !== null && !openForm && (moc || !mocId)) {
    setOpenForm({ userId, initialMoc: moc });
  }

  if (openForm) {
    const { initialMoc } = openForm;
    return <MocForm key={openForm.userId} initialMoc={initialMoc} moc={moc ?? initialMoc} />;
  }
  return (
    <ScreenLayout header={<ScreenHeader variant="modal" title={mocId ? 'Edit MOC' : 'New MOC'} />}>
      <UnavailableEditor isSignedIn={userId !== null} />
    </ScreenLayout>
  );
}
