import { z } from '@hono/zod-openapi';

import { uuidSchema } from '../../http/schemas';

// Above a MOC's limit, because the missing parts of a whole collection can be a longer list.
const MAX_EXPORTED_PART_COUNT = 20_000;
const MAX_EXPORTED_QUANTITY = 1_000_000;

export const partsExportQuerySchema = z.object({
  format: z.enum(['bricklink-xml', 'rebrickable-csv']).openapi('PartsExportFormat'),
});

const exportedPartSchema = z
  .object({
    partItemId: uuidSchema.openapi({ description: 'A part, or a minifig or set that is missing' }),
    colorId: z.int().nullable(),
    quantity: z.int().min(1).max(MAX_EXPORTED_QUANTITY),
  })
  .openapi('ExportedPart');

export const partsExportRequestSchema = z
  .object({ parts: z.array(exportedPartSchema).max(MAX_EXPORTED_PART_COUNT) })
  .openapi('PartsExportRequest');

export type ExportedPart = z.infer<typeof exportedPartSchema>;
