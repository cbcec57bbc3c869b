import type { Copy } from '@/types/records';
import { listMissingParts } from '@/utils/missingParts';
import { getPartKey, type PartQuantity } from '@/utils/partQuantities';

export type MissingPartsListRow = { key: string; isFirst: boolean; isLast: boolean } & (
  { kind: 'copy'; copy: Copy } | { kind: 'part'; part: PartQuantity }
);

export function listRowsByPart(parts: PartQuantity[]): MissingPartsListRow[] {
  return parts.map((part, index) => ({
    kind: 'part',
    key: getPartKey(part.item.id, part.colorId),
    part,
    isFirst: index === 0,
    isLast: index === parts.length - 1,
  }));
}

/** Each copy heads a card that holds its missing parts. */
export function listRowsByCopy(copies: Copy[]): MissingPartsListRow[] {
  return copies.flatMap((copy) => [
    { kind: 'copy', key: copy.id, copy, isFirst: true, isLast: false },
    ...listRowsByPart(listMissingParts(copy)).map((row) => ({
      ...row,
      key: `${copy.id}:${row.key}`,
      isFirst: false,
    })),
  ]);
}
