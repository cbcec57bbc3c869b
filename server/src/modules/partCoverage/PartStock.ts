import type { CatalogSnapshot } from '../catalog/catalogSnapshot';
import type { ItemSummary } from '../catalog/schemas';

type QuantityByColorId = Map<number, number>;

/** The owned quantities of some parts, by color. Mold variants share one quantity. */
export class PartStock {
  private readonly quantitiesByMoldGroupId = new Map<string, QuantityByColorId>();
  // A large collection visits a million rows of a few thousand parts.
  private readonly quantitiesByPart = new Map<ItemSummary, QuantityByColorId | null>();

  constructor(
    private readonly catalog: CatalogSnapshot,
    trackedParts: ItemSummary[],
  ) {
    for (const part of trackedParts) {
      this.quantitiesByMoldGroupId.set(catalog.getMoldGroupId(part.id), new Map());
    }
  }

  /** Ignores a part that is not tracked. */
  addQuantity(part: ItemSummary, colorId: number, quantity: number): void {
    const quantities = this.findQuantities(part);
    quantities?.set(colorId, (quantities.get(colorId) ?? 0) + quantity);
  }

  /** Removes up to `maxQuantity` pieces of one color, and returns how many it removed. */
  takeColor(part: ItemSummary, colorId: number, maxQuantity: number): number {
    const takenQuantity = Math.min(this.findQuantities(part)?.get(colorId) ?? 0, maxQuantity);
    this.addQuantity(part, colorId, -takenQuantity);
    return takenQuantity;
  }

  takeAnyColor(part: ItemSummary, maxQuantity: number): number {
    let takenQuantity = 0;
    for (const colorId of this.findQuantities(part)?.keys() ?? []) {
      takenQuantity += this.takeColor(part, colorId, maxQuantity - takenQuantity);
    }
    return takenQuantity;
  }

  private findQuantities(part: ItemSummary): QuantityByColorId | null {
    let quantities = this.quantitiesByPart.get(part);
    if (quantities === undefined) {
      quantities = this.quantitiesByMoldGroupId.get(this.catalog.getMoldGroupId(part.id)) ?? null;
      this.quantitiesByPart.set(part, quantities);
    }
    return quantities;
  }
}
