import { ApiError } from '../../http/ApiError';
import type { CatalogSnapshot } from '../catalog/catalogSnapshot';
import type { ItemSummary } from '../catalog/schemas';

export function createFieldError(fieldName: string, problem: string): ApiError {
  return new ApiError('invalid_request', `${fieldName}: ${problem}`, { [fieldName]: problem });
}

/** Returns a field that has no default, which a write must therefore give when it creates a record. */
export function requireField<Value>(fieldName: string, value: Value | undefined): Value {
  if (value === undefined) {
    throw createFieldError(fieldName, 'is required for a new record');
  }
  return value;
}

export function requireItem(catalog: CatalogSnapshot, itemId: string): ItemSummary {
  const item = catalog.findItem(itemId);
  if (!item) {
    throw new ApiError('unknown_item', `item ${itemId} is not in the catalog`);
  }
  return item;
}

export function assertColorExists(catalog: CatalogSnapshot, colorId: number | null): void {
  if (colorId !== null && !catalog.findColor(colorId)) {
    throw new ApiError('unknown_color', `color ${colorId} is not in the catalog`);
  }
}
