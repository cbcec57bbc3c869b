import { useLocalSearchParams } from 'expo-router';

import { CopyNotFoundState } from '@/components/copies/CopyNotFoundState';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenLayout } from '@/components/layout/ScreenLayout';

import { StoredCopyEditor } from './StoredCopyEditor';
import { useRetainedCopy } from './useRetainedCopy';

export function EditCopyScreen() {
  const { copyId } = useLocalSearchParams<{ copyId: string }>();
  const copy = useRetainedCopy(copyId);

  if (!copy) {
    return (
      <ScreenLayout header={<ScreenHeader variant="modal" title="Edit copy" />}>
        <CopyNotFoundState />
      </ScreenLayout>
    );
  }
  return <StoredCopyEditor key={copy.id} copy={copy} />;
}
