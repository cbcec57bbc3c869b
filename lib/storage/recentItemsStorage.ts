import type { ItemSummary } from '@/redux/api/generated/studshelfApi';
import type { KeyValueStorage } from '@/types/services';

const RECENT_ITEMS_KEY = 'recentItems';
const MAX_RECENT_ITEM_COUNT = 20;

/** Returns the most recently viewed item first. */
export async function readRecentItems(storage: KeyValueStorage): Promise<ItemSummary[]> {
  return JSON.parse((await storage.getItem(RECENT_ITEMS_KEY)) ?? '[]');
}

export async function addRecentItem(storage: KeyValueStorage, item: ItemSummary): Promise<void> {
  const otherItems = (await readRecentItems(storage)).filter(({ id }) => id !== item.id);
  const items = [item, ...otherItems].slice(0, MAX_RECENT_ITEM_COUNT);
  await storage.setItem(RECENT_ITEMS_KEY, JSON.stringify(items));
}
