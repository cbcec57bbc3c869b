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

    return ({ id, userId: _userId, createdAt: _createdAt, ...fields }) => {
      const missingItemIds = new Set(fields.missingParts.map((part) => part.itemId));
      return {
        ...fields,
        item: requireItem(catalog, fields.itemId),
        missingPartItems: [...missingItemIds].map((itemId) => requireItem(catalog, itemId)),
        photos: sortFilesByIds(filesByOwnerId.get(id)?.photos ?? [], fields.photoIds),
      };
    };
  },
};
