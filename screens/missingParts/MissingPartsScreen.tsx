import { FlashList } from '@shopify/flash-list';
import { sortBy, sumBy } from 'es-toolkit';
import { useRouter } from 'expo-router';
import { useMemo, useState } from 'react';

import { ExportWantedListButton } from '@/components/copies/ExportWantedListButton';
import { RecordsPlaceholder } from '@/components/copies/RecordsPlaceholder';
import { EmptyState } from '@/components/feedback/EmptyState';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { usePageContentStyle } from '@/components/layout/usePageContentStyle';
import { Button } from '@/components/primitives/Button';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useColors } from '@/hooks/useColors';
import { selectUnsoldCopies } from '@/redux/selectors/records';
import { countMissingPieces } from '@/utils/copyCondition';
import { listMissingParts } from '@/utils/missingParts';
import { mergeEqualParts } from '@/utils/partQuantities';
import { formatCount } from '@/utils/numbers';

import { listRowsByCopy, listRowsByPart } from './missingPartsList';
import { MissingPartsRow } from './MissingPartsRow';

const TITLE = 'Missing parts';

const GROUPING_OPTIONS = [
  { value: 'copy', label: 'By copy' },
  { value: 'part', label: 'By part' },
] as const;

export function MissingPartsScreen() {
  const router = useRouter();
  const { findColor } = useColors();
  const contentStyle = usePageContentStyle({ hasFooter: true });
  const unsoldCopies = useAppSelector(selectUnsoldCopies);
  const [grouping, setGrouping] = useState<'copy' | 'part'>('copy');

  const { copies, parts } = useMemo(() => {
    const incompleteCopies = unsoldCopies.filter((copy) => copy.missingParts.length > 0);
    return {
      copies: sortBy(incompleteCopies, [(copy) => copy.item.name]),
      parts: sortBy(mergeEqualParts(incompleteCopies.flatMap(listMissingParts)), [
        (part) => part.item.name,
      ]),
    };
  }, [unsoldCopies]);
  const rows = useMemo(
    () => (grouping === 'copy' ? listRowsByCopy(copies) : listRowsByPart(parts)),
    [grouping, copies, parts],
  );

  if (copies.length === 0) {
    return (
      <ScreenLayout header={<ScreenHeader title={TITLE} />}>
        <RecordsPlaceholder>
          <EmptyState
            icon="checkmark"
            title="No missing parts"
            message="Open a copy and tap Check parts. Whatever it lacks is gathered here."
          >
            <Button
              label="Open your collection"
              variant="secondary"
              onPress={() => router.dismissTo('/collection')}
            />
          </EmptyState>
        </RecordsPlaceholder>
      </ScreenLayout>
    );
  }

  const pieceCountText = formatCount(sumBy(copies, countMissingPieces), 'piece');
  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <ScreenHeader
          title={TITLE}
          subtitle={`${pieceCountText} from ${formatCount(copies.length, 'copy', 'copies')}`}
        />
      }
      footer={<ExportWantedListButton listName={TITLE} rows={parts} />}
    >
      <FlashList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <SegmentedControl
            label="Grouping"
            options={GROUPING_OPTIONS}
            value={grouping}
            onChange={setGrouping}
          />
        }
        renderItem={({ item: row }) => <MissingPartsRow row={row} findColor={findColor} />}
      />
    </ScreenLayout>
  );
}
