import { useState } from 'react';

import { RecordsPlaceholder } from '@/components/copies/RecordsPlaceholder';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { Button } from '@/components/primitives/Button';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useGoBack } from '@/hooks/useGoBack';
import { selectMocById } from '@/redux/selectors/records';
import { selectUserId } from '@/redux/slices/sessionSlice';
import type { Moc } from '@/types/records';

import { MocForm } from './MocForm';

const SIGN_IN_INVITATION = {
  icon: 'construct',
  title: 'Sign in to edit MOCs',
  message: 'Your designs are kept in your account.',
} as const;

/** Without `mocId` the editor creates a MOC. */
export function MocEditorScreen({ mocId }: { mocId?: string }) {
  const goBack = useGoBack();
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
      <RecordsPlaceholder invitation={SIGN_IN_INVITATION}>
        <EmptyState
          icon="construct"
          title="This MOC is not available"
          message="It may have been deleted."
        >
          <Button label="Go back" variant="secondary" onPress={goBack} />
        </EmptyState>
      </RecordsPlaceholder>
    </ScreenLayout>
  );
}
