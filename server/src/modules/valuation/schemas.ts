import { z } from '@hono/zod-openapi';

import { displayCurrencySchema } from '../../http/schemas';
import { GRADES } from './sales';

const amountSchema = z.string().openapi({ example: '40.00' });

const gradeSchema = z.enum(GRADES).openapi('Grade');

const gradeRangeFields = {
  grade: gradeSchema,
  low: amountSchema.nullable().describe('10th percentile; null below 5 samples'),
  high: amountSchema.nullable().describe('90th percentile; null below 5 samples'),
  unitLow: amountSchema.nullable().describe('low with four decimals'),
  unitHigh: amountSchema.nullable().describe('high with four decimals'),
  sampleSize: z.int(),
  windowDays: z.int(),
  sources: z.array(z.string()),
};

const computedAtSchema = z.iso.datetime().nullable().describe('Null before the first computation');

const gradeRangeSchema = z.object(gradeRangeFields).openapi('GradeRange');

export const valueRangeSchema = z
  .object({ ...gradeRangeFields, currency: displayCurrencySchema, computedAt: computedAtSchema })
  .openapi('ValueRange');

export const currencyListSchema = z
  .object({
    currencies: z.array(z.string()).describe('The currencies that prices can be converted from'),
    displayCurrencies: z.array(displayCurrencySchema),
  })
  .openapi('CurrencyList');

const monthEndRangesSchema = z
  .object({ date: z.iso.date(), valueRanges: z.array(gradeRangeSchema) })
  .openapi('MonthEndRanges');

export const valueHistorySchema = z
  .object({ currency: displayCurrencySchema, months: z.array(monthEndRangesSchema) })
  .openapi('ValueHistory');

const itemValuationSchema = z
  .object({ itemId: z.uuid(), valueRanges: z.array(gradeRangeSchema) })
  .openapi('ItemValuation');

const convertedPriceSchema = z
  .object({
    amount: amountSchema,
    currency: z.string(),
    date: z.iso
      .date()
      .nullable()
      .describe('A price without a date is converted at the latest rate'),
    convertedAmount: amountSchema,
  })
  .openapi('ConvertedPrice');

export const valuationSchema = z
  .object({
    currency: displayCurrencySchema,
    computedAt: computedAtSchema,
    items: z.array(itemValuationSchema).describe('Owned and wishlist items that have sales'),
    convertedPrices: z
      .array(convertedPriceSchema)
      .describe('Each distinct purchase or sale price in another currency that has a rate'),
  })
  .openapi('Valuation');

export type GradeRange = z.infer<typeof gradeRangeSchema>;
export type ValueRange = z.infer<typeof valueRangeSchema>;
export type ValueHistory = z.infer<typeof valueHistorySchema>;
export type ConvertedPrice = z.infer<typeof convertedPriceSchema>;
export type Valuation = z.infer<typeof valuationSchema>;
