import { sumBy } from 'es-toolkit';

import { StatTiles } from '@/components/cards/StatTiles';
import type { CatalogItem, ItemSummary } from '@/redux/api/generated/studshelfApi';
import { formatNumber } from '@/utils/numbers';

interface ItemStatsProps {
  summary: ItemSummary;
  item: CatalogItem | undefined;
}

const UNKNOWN_VALUE = '–';

function countMinifigs(item: CatalogItem | undefined): number | undefined {
  if (!item || item.contents.length === 0) {
    return undefined;
  }
  return sumBy(item.contents, (row) => (row.item.type === 'minifig' ? row.quantity : 0));
}

export function ItemStats({ summary, item }: ItemStatsProps) {
  const isPart = summary.type === 'part';
  // The catalog has 0 for an unknown piece count.
  const counts: [string, number | undefined][] = [
    isPart ? ['Colours', item?.colorVariants.length] : ['Pieces', summary.pieces || undefined],
    summary.type === 'set'
      ? ['Minifigures', countMinifigs(item)]
      : ['Appears in', item?.appearances.totalCount],
  ];
  return (
    <StatTiles
      stats={[
        { label: isPart ? 'First year' : 'Year', value: String(summary.year ?? UNKNOWN_VALUE) },
        ...counts.map(([label, count]) => ({
          label,
          value: count === undefined ? UNKNOWN_VALUE : formatNumber(count),
        })),
      ]}
    />
  );
}
