import { v5 as createUuidV5 } from 'uuid';

import type { ItemType } from './schemas';

// Stored records refer to item ids, so this value can never change.
const ITEM_ID_NAMESPACE = '7d0b8f52-3c1e-4a69-9b57-52f1c6a0e4d3';

/** Returns the same id for an item in every import and on every server. */
export function createItemId(type: ItemType, number: string): string {
  return createUuidV5(`${type}:${number.toLowerCase()}`, ITEM_ID_NAMESPACE);
}
