import { PAGE_SIZE } from '../../http/schemas';
import type { CatalogSnapshot } from './catalogSnapshot';
import { listCounterparts } from './counterparts';

import { createNextCursor } from './paging';
import type { AppearancePage, CatalogItem } from './routeSchemas';
import type { ItemSummary } from './schemas';

export function buildItemDetail(
  snapshot: CatalogSnapshot,
  item: ItemSummary,
): Omit<CatalogItem, 'valueRanges'> {
  const bagCodes = snapshot.bagCodes.filter((bagCode) => bagCode.item === item);
  const seriesBagCode = bagCodes[0] ?? snapshot.bagCodes.find(({ boxedSet }) => boxedSet === item);
  return {
    ...item,
    bagCodes: bagCodes.map(({ code }) => code),
    series: seriesBagCode?.series ?? null,
    counterparts: listCounterparts(snapshot, item),
    colorVariants: [...snapshot.getColorVariants(item.id)],
    contents: snapshot.getContents(item.id).map(({ item: child, colorId, quantity, isSpare }) => ({
      item: child,
      colorId,
      quantity,
      isSpare,
      imageUrl: getImageUrl(snapshot, child, colorId),
    })),
    appearances: buildAppearancePage(snapshot, item.id, 0),
  };
}

export function buildAppearancePage(
  snapshot: CatalogSnapshot,
  itemId: string,
  offset: number,
): AppearancePage {
  const { items, totalCount } = snapshot.listAppearances(itemId, offset, PAGE_SIZE);
  return { items, totalCount, nextCursor: createNextCursor(offset + PAGE_SIZE, totalCount) };
}

/** A part without an image in `colorId` gets none, because another color's would mislead. */
function getImageUrl(
  snapshot: CatalogSnapshot,
  item: ItemSummary,
  colorId: number | null,
): string | null {
  if (colorId === null) {
    return item.imageUrl;
  }
  const variants = snapshot.getColorVariants(item.id);
  return variants.find((variant) => variant.colorId === colorId)?.imageUrl ?? null;
}
