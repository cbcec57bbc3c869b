import { router } from 'expo-router';

import { PartRow } from '@/components/cards/PartRow';
import { PartCoverageMark } from '@/components/partCoverage/PartCoverageMark';
import { useColors } from '@/hooks/useColors';

import type { MocPartListRow } from './useMocPartRows';

export function MocPartRow({ part }: { part: MocPartListRow }) {
  const { item, colorId, quantity, missingQuantity } = part;
  const { findColor } = useColors();
  return (
    <PartRow
      item={item}
      color={findColor(colorId)}
      quantity={quantity}
      trailing={
        missingQuantity !== undefined && <PartCoverageMark missingQuantity={missingQuantity} />
      }
      onPress={() => router.push(`/items/${item.id}`)}
    />
  );
}
