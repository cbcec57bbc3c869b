import { PAGE_SIZE } from '../../http/schemas';
import type { CatalogSnapshot } from './catalogSnapshot';

import type { ItemSummary } from './schemas';

const COLLECTABLE_THEME = 'Collectible Minifigures';

/** The catalog lists a collectable figure twice: as the minifig and as the set that holds it. */
export function listCounterparts(snapshot: CatalogSnapshot, item: ItemSummary): ItemSummary[] {
  if (item.type === 'set') {
    const minifig = findBoxedMinifig(snapshot, item);
    return minifig ? [minifig] : [];
  }
  if (item.type === 'part') {
    return [];
  }
  const candidates = new Set([
    ...snapshot.bagCodes.flatMap((bagCode) => (bagCode.item === item && bagCode.boxedSet) || []),
    ...snapshot.listAppearances(item.id, 0, PAGE_SIZE).items.map(({ item: set }) => set),
  ]);
  return [...candidates].filter((set) => findBoxedMinifig(snapshot, set) === item);
}

/** The bag code table names the main figure of a box with two; older series are not in it. */
function findBoxedMinifig(snapshot: CatalogSnapshot, set: ItemSummary): ItemSummary | undefined {
  const bagCode = snapshot.bagCodes.find(({ boxedSet }) => boxedSet === set);
  if (bagCode || set.theme !== COLLECTABLE_THEME) {
    return bagCode?.item;
  }
  const minifigRows = snapshot.getContents(set.id).filter(({ item }) => item.type === 'minifig');
  return minifigRows.length === 1 ? minifigRows[0]?.item : undefined;
}
