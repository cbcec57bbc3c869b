import { sortBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';

import { ListCard } from '@/components/cards/ListCard';
import { ListRow } from '@/components/cards/ListRow';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useColors } from '@/hooks/useColors';
import type { ItemSummary } from '@/redux/api/generated/studshelfApi';
import { selectUnsoldCopies } from '@/redux/selectors/records';
import { getConditionSummary, getGradeLabel } from '@/utils/copyCondition';
import { formatItemTitle } from '@/utils/itemLabels';
import { joinDetails } from '@/utils/joinDetails';

import { DetailSection } from './DetailSection';

interface OwnedCopiesProps {
  item: ItemSummary;
  /** Copies of a figure's boxed set, or of a boxed set's figure, are listed too. */
  counterparts: ItemSummary[];
}

const PREVIEW_COPY_COUNT = 5;

export function OwnedCopies({ item, counterparts }: OwnedCopiesProps) {
  const allCopies = useAppSelector(selectUnsoldCopies);
  const { findColor } = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  const copies = useMemo(() => {
    const itemIds = [item, ...counterparts].map(({ id }) => id);
    const itemCopies = allCopies.filter(({ itemId }) => itemIds.includes(itemId));
    return sortBy(itemCopies, [({ itemId }) => itemIds.indexOf(itemId), 'createdAt']);
  }, [allCopies, item, counterparts]);

  if (copies.length === 0) {
    return null;
  }
  const shownCopies = isExpanded ? copies : copies.slice(0, PREVIEW_COPY_COUNT);
  return (
    <DetailSection
      title="Your copies"
      count={copies.length}
      onSeeAll={shownCopies.length < copies.length ? () => setIsExpanded(true) : undefined}
    >
      <ListCard>
        {shownCopies.map((copy) => {
          const details = joinDetails([
            copy.itemId !== item.id && `Saved as ${formatItemTitle(copy.item)}`,
            copy.location,
          ]);
          return (
            <ListRow
              key={copy.id}
              icon={copy.sealed ? 'cube-outline' : 'layers-outline'}
              title={joinDetails([
                getGradeLabel(copy),
                getConditionSummary(copy, findColor(copy.colorId)?.name),
              ])}
              subtitle={details || undefined}
              trailing={<SyncBadge recordType="copy" recordId={copy.id} />}
              hasChevron
              onPress={() => router.push(`/copies/${copy.id}`)}
            />
          );
        })}
      </ListCard>
    </DetailSection>
  );
}
