import { Decimal } from 'decimal.js';

import type { CatalogSnapshot } from '../catalog/catalogSnapshot';
import { assertColorExists, createFieldError, requireItem } from '../sync/fieldChecks';
import type { CopyFields } from './schemas';

export const COPY_DEFAULTS: Omit<CopyFields, 'itemId'> = {
  colorId: null,
  quantity: 1,
  sealed: false,
  boxCondition: null,
  instructionsPresent: null,
  completeness: 'unknown',
  missingPartsNote: null,
  missingParts: [],
  wearGrade: null,
  yellowing: null,
  stickersApplied: null,
  isKeptBuilt: false,
  purchasePrice: null,
  purchaseCurrency: null,
  purchaseDate: null,
  location: null,
  notes: '',
  soldAt: null,
  salePrice: null,
  saleCurrency: null,
  isSaleShared: false,
  photoIds: [],
};

/** A sealed copy is complete, and has no wear grade and no sticker state. */
function applySealedRule<Fields extends Pick<CopyFields, 'sealed'>>(copy: Fields): Fields {
  if (!copy.sealed) {
    return copy;
  }
  return {
    ...copy,
    completeness: 'complete',
    missingParts: [],
    wearGrade: null,
    stickersApplied: null,
  };
}

/** Gives a price the form in which DECIMAL(12, 2) returns it. */
function normalizePrice(price: string | null): string | null {
  return price === null ? null : new Decimal(price).toFixed(2);
}

export function normalizeCopy(copy: CopyFields): CopyFields {
  return applySealedRule({
    ...copy,
    purchasePrice: normalizePrice(copy.purchasePrice),
    salePrice: normalizePrice(copy.salePrice),
    isSaleShared: copy.isSaleShared && copy.soldAt !== null && copy.salePrice !== null,
  });
}

/** Checks the rules that involve the catalog or several fields. */
export function assertCopyIsValid(copy: CopyFields, catalog: CatalogSnapshot): void {
  const { type } = requireItem(catalog, copy.itemId);
  if (type !== 'part' && copy.quantity !== 1) {
    throw createFieldError('quantity', `must be 1 for a ${type}`);
  }
  if (type !== 'part' && copy.colorId !== null) {
    throw createFieldError('colorId', `must be null for a ${type}`);
  }
  if (copy.purchasePrice !== null && copy.purchaseCurrency === null) {
    throw createFieldError('purchaseCurrency', 'is required with purchasePrice');
  }
  if (copy.salePrice !== null && copy.saleCurrency === null) {
    throw createFieldError('saleCurrency', 'is required with salePrice');
  }
  assertColorExists(catalog, copy.colorId);
  for (const missingPart of copy.missingParts) {
    requireItem(catalog, missingPart.itemId);
    assertColorExists(catalog, missingPart.colorId);
  }
}
