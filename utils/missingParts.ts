import type { Copy } from '@/types/records';

import type { PartQuantity } from './partQuantities';

export function listMissingParts({ missingParts, missingPartItems }: Copy): PartQuantity[] {
  const itemById = new Map(missingPartItems.map((item) => [item.id, item]));
  return missingParts.flatMap(({ itemId, colorId, quantity }) => {
    const item = itemById.get(itemId);
    return item ? [{ item, colorId, quantity }] : [];
  });
}
