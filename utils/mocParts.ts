import { sumBy } from 'es-toolkit';

import type { MocPart } from '@/types/records';

/** Identifies a row: a parts list has one for each part and color. */
export function getPartKey({ partItemId, colorId }: Pick<MocPart, 'partItemId' | 'colorId'>) {
  return `${partItemId}:${colorId}`;
}

export function countPieces(parts: MocPart[]): number {
  return sumBy(parts, ({ quantity }) => quantity);
}

/** Adds up the rows with the same key, up to `maxQuantity`, at the index of the first one. */
export function mergeParts(parts: MocPart[], maxQuantity: number): MocPart[] {
  const partsByKey = new Map<string, MocPart>();
  for (const part of parts) {
    const key = getPartKey(part);
    const earlierPart = partsByKey.get(key);
    const quantity = Math.min(part.quantity + (earlierPart?.quantity ?? 0), maxQuantity);
    partsByKey.set(key, earlierPart ? { ...earlierPart, quantity } : part);
  }
  return [...partsByKey.values()];
}
