import type { CatalogSnapshot } from '../catalog/catalogSnapshot';
import type { ItemSummary } from '../catalog/schemas';

type QuantityByColorId = Map<number, number>;

/** The owned quantities of `trackedParts`, by color. Mold variants share one quantity. */
export class PartStock {
  private readonly quantitiesByMoldGroupKey = new Map<number, QuantityByColorId>();
  /** 1 at each tracked key. Most owned parts are not tracked, and this is faster than the map. */
  private readonly trackedFlags: Uint8Array;

  constructor(
    private readonly catalog: CatalogSnapshot,
    trackedParts: ItemSummary[],
  ) {
    this.trackedFlags = new Uint8Array(catalog.itemCount);
    for (const part of trackedParts) {
      const moldGroupKey = catalog.getMoldGroupKey(part.id);
      this.trackedFlags[moldGroupKey] = 1;
      this.quantitiesByMoldGroupKey.set(moldGroupKey, new Map());
    }
  }

  addPart(part: ItemSummary, colorId: number, quantity: number): void {
    this.addQuantity(this.catalog.getMoldGroupKey(part.id), colorId, quantity);
  }

  /** Adds every part of one set or minifig. */
  addInventory(item: ItemSummary): void {
    this.catalog.forEachContainedMoldGroup(item.id, (moldGroupKey, colorId, quantity) =>
      this.addQuantity(moldGroupKey, colorId, quantity),
    );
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
    return this.quantitiesByMoldGroupKey.get(this.catalog.getMoldGroupKey(part.id));
  }

  private addQuantity(moldGroupKey: number, colorId: number, quantity: number): void {
    if (this.trackedFlags[moldGroupKey] === 1) {
      const quantities = this.quantitiesByMoldGroupKey.get(moldGroupKey);
      quantities?.set(colorId, (quantities.get(colorId) ?? 0) + quantity);
    }
  }
}
