import { isEqual, sumBy } from 'es-toolkit';

import { updateMocSearchTerms } from '../gallery/searchIndex';
import { listOwnerFiles, sortFilesByIds } from '../media/ownerFiles';
import { listTakedownTimes } from '../moderation/takedowns';
import { requireField } from '../sync/fieldChecks';
import type { RecordDefinition } from '../sync/recordDefinition';
import type { RecordHeader } from '../sync/schemas';
import { applyPublishingRules } from './applyPublishingRules';
import { MAX_MOCS_PER_USER } from './limits';
import { assertPartsAreValid, attachPartItems } from './mocParts';
import { resolveVisibility } from './resolveVisibility';
import { mocInputSchema, mocSchema, type Moc, type MocInput } from './schemas';
import { mocs, type MocRow } from './tables';

export const mocDefinition: RecordDefinition<MocInput, MocRow, Omit<Moc, keyof RecordHeader>> = {
  recordType: 'moc',
  table: mocs,
  maxRecordCount: MAX_MOCS_PER_USER,
  inputSchema: mocInputSchema,
  recordSchema: mocSchema,

  mergeWrite(write, context) {
    const { input, storedRow, baseRow } = write;
    assertPartsAreValid(context.catalog, input.parts ?? []);
    const parts = input.parts ?? storedRow?.parts ?? [];
    const moc: MocRow = {
      ...baseRow,
      ...resolveVisibility(input, write, context.now),
      title: requireField('title', input.title ?? storedRow?.title),
      description: input.description ?? storedRow?.description ?? '',
      publishedAt: storedRow?.publishedAt ?? null,
      parts,
      partCount: sumBy(parts, (part) => part.quantity),
      photoIds: input.photoIds ?? storedRow?.photoIds ?? [],
      instructionIds: input.instructionIds ?? storedRow?.instructionIds ?? [],
    };
    return applyPublishingRules(moc, storedRow, context);
  },

  async mergeSupersededWrite(input, storedRow, context) {
    const moc = { ...storedRow, ...resolveVisibility(input, { storedRow }, context.now) };
    return isEqual(moc, storedRow) ? undefined : applyPublishingRules(moc, storedRow, context);
  },

  async onRowsSaved(transaction, rows) {
    for (const row of rows) {
      await updateMocSearchTerms(transaction, row);
    }
  },

  async createSerializer(rows, { executor, userId, catalog }) {
    const ownerIds = rows.map((row) => row.id);
    const filesByOwnerId = await listOwnerFiles(executor, { userId, ownerType: 'moc', ownerIds });
    const takedownTimeById = await listTakedownTimes(executor, ownerIds);

    return (row) => {
      const files = filesByOwnerId.get(row.id);
      return {
        title: row.title,
        description: row.description,
        visibility: row.visibility,
        visibilityUpdatedAt: row.visibilityUpdatedAt.toISOString(),
        publishedAt: row.publishedAt?.toISOString() ?? null,
        takenDownAt: takedownTimeById.get(row.id)?.toISOString() ?? null,
        parts: attachPartItems(catalog, row.parts),
        photoIds: row.photoIds,
        instructionIds: row.instructionIds,
        photos: sortFilesByIds(files?.photos ?? [], row.photoIds),
        instructions: sortFilesByIds(files?.instructions ?? [], row.instructionIds),
      };
    };
  },
};
