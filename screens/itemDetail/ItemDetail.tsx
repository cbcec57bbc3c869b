import { useState } from 'react';
import { ScrollView } from 'react-native';

import { AccountButton } from '@/components/account/AccountButton';
import { ListCard } from '@/components/cards/ListCard';
import { ListRow } from '@/components/cards/ListRow';
import { ConnectionBanner } from '@/components/catalog/ConnectionBanner';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { Column } from '@/components/layout/Column';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { usePageContentStyle } from '@/components/layout/usePageContentStyle';
import { PartCoverageCard } from '@/components/partCoverage/PartCoverageCard';
import { ValuePanel } from '@/components/values/ValuePanel';
import { useAppSelector } from '@/hooks/useAppSelector';
import type { CatalogItemRequest } from '@/hooks/useCatalogItem';
import type { ItemSummary } from '@/redux/api/generated/studshelfApi';
import { selectOwnedCount } from '@/redux/selectors/records';
import { formatItemTitle } from '@/utils/itemLabels';
import { joinDetails } from '@/utils/joinDetails';

import { AppearancesPreview } from './AppearancesPreview';
import { ContentsPreview } from './ContentsPreview';
import { ItemActions } from './ItemActions';
import { ItemHero } from './ItemHero';
import { ItemStats } from './ItemStats';
import { KnownColors } from './KnownColors';
import { OwnedCopies } from './OwnedCopies';
import { RelatedLinks } from './RelatedLinks';

interface ItemDetailProps {
  summary: ItemSummary;
  request: CatalogItemRequest;
  /** The color of the contents row that led to a part. */
  initialColorId: number | null;
}

/** About where the hero's name has scrolled under the header. */
const TITLE_SCROLL_OFFSET = 100;

/** Shows what is known at once, and the rest when the full item has loaded. */
export function ItemDetail({ summary, request, initialColorId }: ItemDetailProps) {
  const { item, valueRanges, series, counterparts, cachedAt, isError, refetch } = request;
  const [isTitleShown, setIsTitleShown] = useState(false);
  const [selectedColorId, setSelectedColorId] = useState(initialColorId);
  const colorVariant = item?.colorVariants.find(({ colorId }) => colorId === selectedColorId);
  const ownedCount = useAppSelector((state) => selectOwnedCount(state, summary.id));
  const contentStyle = usePageContentStyle({ hasFooter: true });
  const subtitle = joinDetails([formatItemTitle(summary), summary.theme, summary.year]);

  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <ScreenHeader
          {...(isTitleShown && { title: summary.name, subtitle })}
          trailing={<AccountButton />}
        />
      }
      footer={<ItemActions item={summary} colorId={colorVariant?.colorId} />}
    >
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsTitleShown(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)
        }
      >
        <ItemHero
          item={summary}
          colorVariant={colorVariant ?? item?.colorVariants[0]}
          ownedCount={ownedCount}
        />
        <Column gap="section" style={contentStyle}>
          <ConnectionBanner
            message={item ? 'Showing saved details' : 'Showing the basics'}
            hasRequestFailed={isError || cachedAt !== null}
            onRetry={refetch}
          />
          <ItemStats summary={summary} item={item} />
          {item && (
            <KnownColors
              variants={item.colorVariants}
              value={selectedColorId}
              onChange={setSelectedColorId}
            />
          )}
          {valueRanges && <ValuePanel item={summary} valueRanges={valueRanges} />}
          {!item && !isError && <ListSkeleton rowCount={4} />}
          <OwnedCopies item={summary} counterparts={counterparts} />
          <RelatedLinks series={series} counterparts={counterparts} />
          {!valueRanges && isError && (
            <ListCard>
              <ListRow
                icon="cloud-offline-outline"
                title="Value and contents"
                subtitle="Not saved on this phone yet. They appear when you reconnect."
              />
            </ListCard>
          )}
          {item && (
            <>
              {item.type === 'set' && item.contents.length > 0 && (
                <PartCoverageCard setId={item.id} name={item.name} />
              )}
              <ContentsPreview item={item} />
              <AppearancesPreview item={item} />
            </>
          )}
        </Column>
      </ScrollView>
    </ScreenLayout>
  );
}
