import { z } from '@hono/zod-openapi';

import { currencyCodeSchema, instantSchema } from '../../http/schemas';
import { itemSummarySchema, itemTypeSchema } from '../catalog/schemas';
import { copyFieldsSchema } from '../copies/schemas';

const importFormatSchema = z
  .enum([
    'studshelf_csv',
    'brickset_sets',
    'brickset_minifigs',
    'brickeconomy',
    'rebrickable_sets',
    'rebrickable_parts',
    'studio_parts',
    'bricklink_xml',
    'brickstore',
    'ldraw',
    'spreadsheet',
    'number_list',
  ])
  .openapi('ImportFormat');

const rowErrorCodeSchema = z
  .enum([
    'unknown_item',
    'ambiguous_item',
    'missing_number',
    'unsupported_item_type',
    'unknown_color',
    'extra_cells',
    'invalid_quantity',
    'zero_quantity',
    'spare_part',
    'invalid_price',
    'invalid_date',
    'text_too_long',
    'missing_sale_date',
  ])
  .openapi('ImportRowErrorCode');

const importAnswersSchema = z
  .object({
    worksheet: z.string().max(100),
    dateOrder: z.enum(['day_first', 'month_first']),
    decimalSeparator: z.enum(['.', ',']),
    currency: currencyCodeSchema,
    newCondition: z.enum(['opened', 'sealed']),
    priceBasis: z.enum(['per_item', 'total']),
    listedPrice: z.enum(['asking', 'paid']),
    numbering: z.enum(['rebrickable', 'bricklink']),
  })
  .partial();

export const importRequestSchema = importAnswersSchema.extend({
  file: z.instanceof(File).openapi({ type: 'string', format: 'binary' }),
});

const importQuestionSchema = z
  .object({
    field: importAnswersSchema.keyof().openapi({
      description: 'To answer, send the file again with one of the options in this field',
    }),
    options: z.array(z.string()),
    selectedOption: z.string().nullable().openapi({
      description: 'The answer or the default. While null, rows lack the values in question',
    }),
    lineNumber: z.int().nullable(),
    exampleText: z.string().nullable(),
  })
  .openapi('ImportQuestion');

/** The copy's fields that a file can state. Prices are for one copy, or for a whole lot. */
export const copyDetailsSchema = copyFieldsSchema
  .omit({ itemId: true, colorId: true, quantity: true, photoIds: true })
  .extend({ createdAt: instantSchema })
  .partial();

const listedRowSchema = copyDetailsSchema.extend({
  lineNumber: z.int(),
  colorId: z.int().nullable(),
  isWishlist: z.boolean(),
});

const importRowSchema = listedRowSchema
  .extend({ item: itemSummarySchema, quantity: z.int() })
  .openapi('ImportRow');

const importRowErrorSchema = listedRowSchema
  .extend({
    code: rowErrorCodeSchema,
    rawText: z.string().openapi({ description: 'The row as a CSV line below headerText' }),
    number: z.string(),
    name: z.string(),
    itemTypes: z.array(itemTypeSchema).openapi({ description: 'The types that fit the row' }),
    quantity: z.int().nullable(),
    suggestions: z.array(itemSummarySchema),
  })
  .openapi('ImportRowError');

export const importPreviewSchema = z
  .object({
    format: importFormatSchema,
    rows: z.array(importRowSchema),
    rowErrors: z.array(importRowErrorSchema),
    questions: z.array(importQuestionSchema),
    headerText: z.string(),
    unusedColumns: z.array(z.string()),
    ignoredRowCount: z.int().openapi({
      description: 'Rows that list nothing: totals, and items that are neither owned nor wanted',
    }),
    maxCopyCount: z.int().openapi({ description: 'How many copies one account can hold' }),
  })
  .openapi('ImportPreview');

export type ImportFormat = z.infer<typeof importFormatSchema>;
export type RowErrorCode = z.infer<typeof rowErrorCodeSchema>;
export type ImportAnswers = z.infer<typeof importAnswersSchema>;
export type ImportQuestion = z.infer<typeof importQuestionSchema>;
export type CopyDetails = z.infer<typeof copyDetailsSchema>;
export type ImportRow = z.infer<typeof importRowSchema>;
export type ImportRowError = z.infer<typeof importRowErrorSchema>;
export type ImportPreview = z.infer<typeof importPreviewSchema>;
