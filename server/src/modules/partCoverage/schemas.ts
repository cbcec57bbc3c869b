import { z } from '@hono/zod-openapi';

import { uuidSchema } from '../../http/schemas';
import { itemSummarySchema } from '../catalog/schemas';

const colorMatchSchema = z.enum(['exact', 'any']);

export const partCoverageQuerySchema = z.object({
  mocId: uuidSchema.optional(),
  setId: uuidSchema.optional(),
  colorMatch: colorMatchSchema.default('exact'),
});

const partCoverageRowSchema = z
  .object({
    item: itemSummarySchema,
    colorId: z.int(),
    requiredQuantity: z.int(),
    ownedQuantity: z.int().openapi({ description: 'At most requiredQuantity' }),
    missingQuantity: z.int(),
  })
  .openapi('PartCoverageRow');

export const partCoverageSchema = z
  .object({
    requiredQuantity: z.int(),
    ownedQuantity: z.int(),
    parts: z.array(partCoverageRowSchema),
  })
  .openapi('PartCoverage');

export type ColorMatch = z.infer<typeof colorMatchSchema>;
export type PartCoverageQuery = z.infer<typeof partCoverageQuerySchema>;
export type PartCoverageRow = z.infer<typeof partCoverageRowSchema>;
export type PartCoverage = z.infer<typeof partCoverageSchema>;
