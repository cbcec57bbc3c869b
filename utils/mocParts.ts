import { sumBy } from 'es-toolkit';

import type { MocPart } from '@/types/records';
import { getPartKey, mergeEqualParts } from '@/utils/partQuantities';

export function getMocPartKey({ partItemId, colorId }: MocPart): string {
  return getPartKey(partItemId, colorId);
}

export function countPieces(parts: MocPart[]): number {
  return sumBy(parts, ({ quantity }) => quantity);
}

export function mergeMocParts(parts: MocPart[], maxQuantity: number): MocPart[] {
  return mergeEqualParts(parts).map((part) =>
    part.quantity > maxQuantity ? { ...part, quantity: maxQuantity } : part,
  );
}
