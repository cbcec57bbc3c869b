import type { CatalogSnapshot } from '../catalog/catalogSnapshot';
import type { ItemSummary } from '../catalog/schemas';
import { INVENTORY_ROW_LENGTH, InventoryCache } from './InventoryCache';

type QuantityByColorId = Map<number, number>;

/** The owned quantities of `trackedParts`, by color. Mold variants share one quantity. */
export class PartStock {
  private readonly inventories: InventoryCache;
  private readonly quantitiesByMoldGroupIndex = new Map<number, QuantityByColorId>();

  constructor(catalog: CatalogSnapshot, trackedParts: ItemSummary[]) {
    this.inventories = InventoryCache.getForSnapshot(catalog);
    for (const part of trackedParts) {
      this.quantitiesByMoldGroupIndex.set(this.inventories.getMoldGroupIndex(part), new Map());
    }
  }

  addPart(part: ItemSummary, colorId: number, quantity: number): void {
    this.addQuantity(this.inventories.getMoldGroupIndex(part), colorId, quantity);
  }

  /** Adds every part of one set or minifig. */
  addInventory(item: ItemSummary): void {
    const inventory = this.inventories.getInventory(item);
    for (let offset = 0; offset < inventory.length; offset += INVENTORY_ROW_LENGTH) {
      this.addQuantity(
        inventory[offset] ?? 0,
        inventory[offset + 1] ?? 0,
        inventory[offset + 2] ?? 0,
      );
    }
  }

  /** Removes up to `maxQuantity` pieces of one color, and returns how many it removed. */
  takeColor(part: ItemSummary, colorId: number, maxQuantity: number): number {
    const takenQuantity = Math.min(this.findQuantities(part)?.get(colorId) ?? 0, maxQuantity);
    this.addPart(part, colorId, -takenQuantity);
    return takenQuantity;
  }

  takeAnyColor(part: ItemSummary, maxQuantity: number): number {
    let takenQuantity = 0;
    for (const colorId of this.findQuantities(part)?.keys() ?? []) {
      takenQuantity += this.takeColor(part, colorId, maxQuantity - takenQuantity);
    }
    return takenQuantity;
  }

  private findQuantities(part: ItemSummary): QuantityByColorId | undefined {
    return this.quantitiesByMoldGroupIndex.get(this.inventories.getMoldGroupIndex(part));
  }

  private addQuantity(moldGroupIndex: number, colorId: number, quantity: number): void {
    const quantities = this.quantitiesByMoldGroupIndex.get(moldGroupIndex);
    quantities?.set(colorId, (quantities.get(colorId) ?? 0) + quantity);
  }
}
