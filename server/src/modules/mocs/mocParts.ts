import type { CatalogSnapshot } from '../catalog/catalogSnapshot';
import { assertColorExists, createFieldError, requireItem } from '../sync/fieldChecks';
import type { MocPart } from './schemas';
import type { StoredMocPart } from './tables';

export function attachPartItems(catalog: CatalogSnapshot, parts: StoredMocPart[]): MocPart[] {
  return parts.map((part) => ({ ...part, item: requireItem(catalog, part.partItemId) }));
}

export function assertPartsAreValid(catalog: CatalogSnapshot, parts: StoredMocPart[]): void {
  for (const [index, { partItemId, colorId }] of parts.entries()) {
    const { type } = requireItem(catalog, partItemId);
    if (type !== 'part') {
      throw createFieldError(`parts.${index}.partItemId`, `must name a part, not a ${type}`);
    }
    assertColorExists(catalog, colorId);
  }
}
