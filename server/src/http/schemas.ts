import { z } from '@hono/zod-openapi';

import { ERROR_STATUSES, type ErrorCode } from './errorCodes';

export const PAGE_SIZE = 50;

export const DISPLAY_CURRENCIES = [
  'USD',
  'EUR',
  'GBP',
  'CAD',
  'AUD',
  'NZD',
  'CHF',
  'SEK',
  'DKK',
  'NOK',
  'PLN',
  'JPY',
] as const;
export type DisplayCurrency = (typeof DISPLAY_CURRENCIES)[number];

// MySQL's DATE and DATETIME start at the year 1000.
const SUPPORTED_YEAR_PATTERN = /^[1-9]/;

export const uuidSchema = z.uuid().toLowerCase();
export const dateSchema = z.iso.date().regex(SUPPORTED_YEAR_PATTERN, 'year must be at least 1000');
export const instantSchema = z.iso
  .datetime()
  .regex(SUPPORTED_YEAR_PATTERN, 'year must be at least 1000');
/** Fits DECIMAL(12, 2). */
export const moneySchema = z
  .string()
  .regex(/^\d{1,10}(\.\d{1,2})?$/, 'must be a decimal string such as "40.00"');
export const currencyCodeSchema = z.string().regex(/^[A-Z]{3}$/, 'must be an ISO 4217 code');
export const displayCurrencySchema = z.enum(DISPLAY_CURRENCIES).openapi('DisplayCurrency');
export const currencyQuerySchema = z.object({ currency: displayCurrencySchema.default('USD') });

export const errorCodeSchema = z
  .enum(Object.keys(ERROR_STATUSES) as ErrorCode[])
  .openapi('ErrorCode');

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: errorCodeSchema,
      message: z.string(),
      requestId: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
    }),
  })
  .openapi('ErrorResponse');

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
