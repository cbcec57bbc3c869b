import { uniq } from 'es-toolkit';

import { listOwnerFiles, sortFilesByIds } from '../media/ownerFiles';
import { requireField, requireItem } from '../sync/fieldChecks';
import type { RecordDefinition } from '../sync/recordDefinition';
import type { RecordHeader } from '../sync/schemas';
import { assertCopyIsValid, COPY_DEFAULTS, normalizeCopy } from './copyRules';
import { MAX_COPIES_PER_USER } from './limits';
import { copyInputSchema, copySchema, type Copy, type CopyInput } from './schemas';
import { copies, type CopyRow } from './tables';

export const copyDefinition: RecordDefinition<
  CopyInput,
  CopyRow,
  Omit<Copy, keyof RecordHeader>
> = {
  recordType: 'copy',
  table: copies,
  maxRecordCount: MAX_COPIES_PER_USER,
  inputSchema: copyInputSchema,
  recordSchema: copySchema,

  mergeWrite({ input, storedRow, baseRow }, { catalog }) {
    const { updatedAt, deletedAt, ...changes } = input;
    const itemId = requireField('itemId', changes.itemId ?? storedRow?.itemId);
    const copy = normalizeCopy({ ...COPY_DEFAULTS, ...storedRow, ...changes, itemId });
    assertCopyIsValid(copy, catalog);
    return { ...copy, ...baseRow };
  },

  async createSerializer(rows, { executor, userId, catalog }) {
    const ownerIds = rows.map((row) => row.id);
    const filesByOwnerId = await listOwnerFiles(executor, { userId, ownerType: 'copy', ownerIds });

    // Listing the fields is several times faster than an object rest, over a page of 1,000 rows.
    return (row) => {
      const missingItemIds = uniq(row.missingParts.map((part) => part.itemId));
      return {
        itemId: row.itemId,
        colorId: row.colorId,
        quantity: row.quantity,
        sealed: row.sealed,
        boxCondition: row.boxCondition,
        instructionsPresent: row.instructionsPresent,
        completeness: row.completeness,
        missingPartsNote: row.missingPartsNote,
        missingParts: row.missingParts,
        wearGrade: row.wearGrade,
        yellowing: row.yellowing,
        stickersApplied: row.stickersApplied,
        isKeptBuilt: row.isKeptBuilt,
        purchasePrice: row.purchasePrice,
        purchaseCurrency: row.purchaseCurrency,
        purchaseDate: row.purchaseDate,
        location: row.location,
        notes: row.notes,
        soldAt: row.soldAt,
        salePrice: row.salePrice,
        saleCurrency: row.saleCurrency,
        isSaleShared: row.isSaleShared,
        photoIds: row.photoIds,
        item: requireItem(catalog, row.itemId),
        missingPartItems: missingItemIds.map((itemId) => requireItem(catalog, itemId)),
        photos: sortFilesByIds(filesByOwnerId.get(row.id)?.photos ?? [], row.photoIds),
      };
    };
  },
};
