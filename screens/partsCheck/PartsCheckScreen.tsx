import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { CopyNotFoundState } from '@/components/copies/CopyNotFoundState';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { LoadErrorState } from '@/components/feedback/LoadErrorState';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useCatalogItem } from '@/hooks/useCatalogItem';
import { selectCopyById } from '@/redux/selectors/records';

import { listCheckRows } from './partsCheck';
import { PartsChecklist } from './PartsChecklist';
import { usePartsCheckDraft } from './usePartsCheckDraft';

export function PartsCheckScreen() {
  const { copyId } = useLocalSearchParams<{ copyId: string }>();
  const copy = useAppSelector((state) => selectCopyById(state, copyId));
  const { item, isError, refetch } = useCatalogItem(copy?.itemId);
  const draft = usePartsCheckDraft(copyId);
  const rows = useMemo(() => listCheckRows(item?.contents ?? []), [item]);

  if (copy && !copy.sealed && rows.length > 0 && !draft.isLoading) {
    return <PartsChecklist copy={copy} rows={rows} draft={draft} />;
  }

  function renderPlaceholder() {
    if (!copy) {
      return <CopyNotFoundState />;
    }
    if (copy.sealed) {
      return (
        <EmptyState
          icon="lock-closed"
          title="This copy is sealed"
          message="A sealed copy counts as complete. Switch off Sealed to check its parts."
        />
      );
    }
    if (item && rows.length === 0) {
      return (
        <EmptyState
          icon="list"
          title="No contents listed"
          message="The catalogue has no parts list for this item. You can note what is missing on the copy."
        />
      );
    }
    if (!item && isError) {
      return (
        <LoadErrorState
          message="Its contents aren't on this device yet. Load them once to check offline."
          onRetry={refetch}
        />
      );
    }
    return <ListSkeleton imageSize={44} />;
  }

  return (
    <ScreenLayout header={<ScreenHeader title="Check parts" subtitle={copy?.item.name} />}>
      {renderPlaceholder()}
    </ScreenLayout>
  );
}
