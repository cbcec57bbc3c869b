import { pick } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';

import { CardsSkeleton } from '@/components/copies/CardsSkeleton';
import { CopyNotFoundState } from '@/components/copies/CopyNotFoundState';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadErrorState } from '@/components/feedback/LoadErrorState';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { SIZE } from '@/components/theme';
import { useCatalogItem } from '@/hooks/useCatalogItem';

import { EDITABLE_FIELD_NAMES } from './copyForm';
import { NewCopyEditor } from './NewCopyEditor';
import { useRetainedCopy } from './useRetainedCopy';
import { useRetainedValue } from './useRetainedValue';

type NewCopyParams = { itemId?: string; sealed?: string; colorId?: string; duplicateOf?: string };

const COLOR_ID_PATTERN = /^-?\d{1,4}$/;

export function NewCopyScreen() {
  const { itemId, sealed, colorId = '', duplicateOf } = useLocalSearchParams<NewCopyParams>();
  const original = useRetainedCopy(duplicateOf ?? '');
  const { summary, isError, isNotFound, refetch } = useCatalogItem(
    duplicateOf ? undefined : itemId,
  );
  const item = useRetainedValue(summary, itemId);

  if (original) {
    return (
      <NewCopyEditor
        title="Duplicate copy"
        item={original.item}
        initialFields={pick(original, EDITABLE_FIELD_NAMES)}
      />
    );
  }
  if (item) {
    const hasColor = item.type === 'part' && COLOR_ID_PATTERN.test(colorId);
    return (
      <NewCopyEditor
        title="Add copy"
        item={item}
        initialFields={{ sealed: sealed === 'true', colorId: hasColor ? Number(colorId) : null }}
      />
    );
  }

  function renderPlaceholder() {
    if (duplicateOf) {
      return <CopyNotFoundState />;
    }
    if (!itemId || isNotFound) {
      return (
        <EmptyState
          icon="help"
          title="This item isn't in the catalogue"
          message="Search the catalogue to add a copy."
        />
      );
    }
    return isError ? (
      <LoadErrorState onRetry={refetch} />
    ) : (
      <CardsSkeleton blockCounts={[1, 3, 3]} blockHeight={SIZE.touchTarget} />
    );
  }

  return (
    <ScreenLayout header={<ScreenHeader variant="modal" title="Add copy" />}>
      {renderPlaceholder()}
    </ScreenLayout>
  );
}
