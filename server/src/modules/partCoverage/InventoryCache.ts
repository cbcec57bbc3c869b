import type { CatalogSnapshot } from '../catalog/catalogSnapshot';
import type { ItemSummary } from '../catalog/schemas';
import { forEachPart } from './forEachPart';

/** Mold group index, color id and quantity. */
export const INVENTORY_ROW_LENGTH = 3;

const cacheBySnapshot = new WeakMap<CatalogSnapshot, InventoryCache>();

/**
 * The parts of each set and minifig as packed integers, which a request can scan ten times faster
 * than it can expand the contents again. The catalog bounds its size, at about 25 MB.
 */
export class InventoryCache {
  private readonly indexByMoldGroupId = new Map<string, number>();
  private readonly moldGroupIndexByPart = new Map<ItemSummary, number>();
  private readonly inventoryByItem = new Map<ItemSummary, Int32Array>();

  private constructor(private readonly catalog: CatalogSnapshot) {}

  static getForSnapshot(catalog: CatalogSnapshot): InventoryCache {
    const cache = cacheBySnapshot.get(catalog) ?? new InventoryCache(catalog);
    cacheBySnapshot.set(catalog, cache);
    return cache;
  }

  /** Returns a small integer that all mold variants of `part` share. */
  getMoldGroupIndex(part: ItemSummary): number {
    let index = this.moldGroupIndexByPart.get(part);
    if (index === undefined) {
      const moldGroupId = this.catalog.getMoldGroupId(part.id);
      index = this.indexByMoldGroupId.get(moldGroupId) ?? this.indexByMoldGroupId.size;
      this.indexByMoldGroupId.set(moldGroupId, index);
      this.moldGroupIndexByPart.set(part, index);
    }
    return index;
  }

  getInventory(item: ItemSummary): Int32Array {
    let inventory = this.inventoryByItem.get(item);
    if (!inventory) {
      const values: number[] = [];
      forEachPart(this.catalog, { item, colorId: null, quantity: 1 }, (part, colorId, quantity) => {
        values.push(this.getMoldGroupIndex(part), colorId, quantity);
      });
      inventory = Int32Array.from(values);
      this.inventoryByItem.set(item, inventory);
    }
    return inventory;
  }
}
