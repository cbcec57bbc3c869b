import { FlashList } from '@shopify/flash-list';

import { CardSegment } from '@/components/cards/CardSegment';
import { ExportPartsSheet } from '@/components/exports/ExportPartsSheet';
import { EmptyState } from '@/components/feedback/EmptyState';
import { SearchField } from '@/components/forms/SearchField';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { usePageContentStyle } from '@/components/layout/usePageContentStyle';
import { usePartsSearch } from '@/components/mocs/usePartsSearch';
import { Button } from '@/components/primitives/Button';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { MocDetail } from '@/redux/api/generated/studshelfApi';
import { formatCount } from '@/utils/numbers';

import { MocPartRow } from './MocPartRow';
import { useMocPartRows } from './useMocPartRows';

export function MocPartList({ moc }: { moc: MocDetail }) {
  const { matchingParts, listKey, searchFieldProps } = usePartsSearch(useMocPartRows(moc));
  const exportSheet = useDisclosure();
  const hasParts = moc.parts.length > 0;
  const contentStyle = usePageContentStyle({ hasFooter: hasParts });
  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <ScreenHeader title={formatCount(moc.partCount, 'part')} subtitle={moc.title}>
          {hasParts && <SearchField {...searchFieldProps} />}
        </ScreenHeader>
      }
      footer={
        hasParts && (
          <Button label="Export parts list" icon="share-outline" onPress={exportSheet.open} />
        )
      }
    >
      <FlashList
        key={listKey}
        data={matchingParts}
        keyExtractor={(part) => part.key}
        renderItem={({ item: part, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === matchingParts.length - 1}>
            <MocPartRow part={part} />
          </CardSegment>
        )}
        ListEmptyComponent={
          hasParts ? (
            <EmptyState isCompact icon="search" title="No parts match" />
          ) : (
            <EmptyState
              icon="list"
              title="No parts list"
              message="The builder has not added one."
            />
          )
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      />
      <ExportPartsSheet
        isOpen={exportSheet.isOpen}
        onClose={exportSheet.close}
        listName={moc.title}
        parts={moc.parts}
      />
    </ScreenLayout>
  );
}
