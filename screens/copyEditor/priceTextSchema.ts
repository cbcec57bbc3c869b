import { z } from 'zod';

import { parsePrice } from '@/utils/price';

/** The API's money type has ten digits before the decimal point. */
const PRICE_LIMIT = 1e10;

/** An empty text is valid, and means that there is no price. */
export const priceTextSchema = z
  .string()
  .refine((text) => text.trim() === '' || parsePrice(text) !== null, 'Enter a price such as 12.99')
  .refine((text) => Number(parsePrice(text)) < PRICE_LIMIT, 'This price is too large');
