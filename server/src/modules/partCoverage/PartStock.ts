import type { CatalogSnapshot } from '../catalog/catalogSnapshot';
import type { ItemSummary } from '../catalog/schemas';

type QuantityByColorId = Map<number, number>;

/** The owned quantities of `trackedParts`, by color. Mold variants share one quantity. */
export class PartStock {
  private readonly quantitiesByMoldGroupKey = new Map<number | undefined, QuantityByColorId>();

  constructor(
    private readonly catalog: CatalogSnapshot,
    trackedParts: ItemSummary[],
  ) {
    for (const part of trackedParts) {
      this.quantitiesByMoldGroupKey.set(catalog.getMoldGroupKey(part.id), new Map());
    }
  }

  addPart(part: ItemSummary, colorId: number, quantity: number): void {
    addQuantity(this.findQuantities(part), colorId, quantity);
  }

  /** Adds every part of one set or minifig. */
  addInventory(item: ItemSummary): void {
    this.catalog.forEachContainedPart(item.id, ({ moldGroupKey }, colorId, quantity) =>
      addQuantity(this.quantitiesByMoldGroupKey.get(moldGroupKey), colorId, quantity),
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
}

/** `quantities` is undefined for a part that is not tracked. */
function addQuantity(
  quantities: QuantityByColorId | undefined,
  colorId: number,
  quantity: number,
): void {
  quantities?.set(colorId, (quantities.get(colorId) ?? 0) + quantity);
}
