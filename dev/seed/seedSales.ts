import path from 'node:path';

import { differenceInCalendarDays, formatISO, subDays } from 'date-fns';

import { runServerCommand } from '@/dev/processes/apiServer';
import type { ItemSummary, ValueRange } from '@/redux/api/generated/studshelfApi';

import { getSampleItem, type SampleItems } from './seedCatalog';
import {
  createApiClient,
  getStableFraction,
  runWithTemporaryFiles,
  SAMPLE_DATA_DIRECTORY,
  type SeedOptions,
} from './seedContext';

const HISTORY_DAYS = 430;
const PRICE_BASE_DATE = new Date(2027, 0, 1);
const THREE_SALES_SET_NUMBER = '6990-1';
const NO_SALES_SET_NUMBER = '6285-1';
const GRADES = [
  { grade: 'used', dailySaleProbability: 0.13, priceFactor: 1 },
  { grade: 'new_sealed', dailySaleProbability: 0.09, priceFactor: 1.6 },
];

function formatSale(item: ItemSummary, grade: string, price: number, date: Date): string {
  const soldAt = formatISO(date, { representation: 'date' });
  return [item.type, item.number, grade, price.toFixed(2), 'USD', soldAt, 'sample'].join(',');
}

/** An invented typical price in USD for a used item. */
export function getTypicalPrice(item: ItemSummary): number {
  const variation = 0.8 + 0.5 * getStableFraction(item.number);
  const ageFactor = 1 + (PRICE_BASE_DATE.getFullYear() - (item.year ?? 2024)) * 0.04;
  const basePrices = { set: 5 + (item.pieces ?? 0) * 0.08, minifig: 5, part: 0.08 };
  return basePrices[item.type] * variation * ageFactor;
}

/** A sale depends only on its item and calendar date, so seeding again adds only the new days. */
function generateSales(item: ItemSummary, today: Date): string[] {
  const sales: string[] = [];
  for (let ageDays = 1; ageDays <= HISTORY_DAYS; ageDays++) {
    const date = subDays(today, ageDays);
    const dayIndex = differenceInCalendarDays(date, PRICE_BASE_DATE);
    for (const { grade, dailySaleProbability, priceFactor } of GRADES) {
      const draw = getStableFraction(`${item.number} ${grade} ${dayIndex}`) / dailySaleProbability;
      if (draw < 1) {
        const trend = 1.0004 ** dayIndex;
        const price = getTypicalPrice(item) * priceFactor * trend * (0.78 + 0.44 * draw);
        sales.push(formatSale(item, grade, price, date));
      }
    }
  }
  return sales;
}

async function hasSales(options: SeedOptions, item: ItemSummary): Promise<boolean> {
  const api = createApiClient(options);
  const { data } = await api.get<{ valueRanges: ValueRange[] }>(`/catalog/${item.id}`);
  return data.valueRanges.some((valueRange) => valueRange.sampleSize > 0);
}

export async function seedSales(options: SeedOptions, items: SampleItems): Promise<void> {
  const ratesFile = path.join(SAMPLE_DATA_DIRECTORY, 'exchange-rates.csv');
  await runServerCommand(options.serverEnvironment, 'exchange-rates', 'import', ratesFile);

  const today = new Date();
  const sales = [...items.values()]
    .filter(({ number }) => number !== THREE_SALES_SET_NUMBER && number !== NO_SALES_SET_NUMBER)
    .flatMap((item) => generateSales(item, today));

  const rareSet = getSampleItem(items, THREE_SALES_SET_NUMBER);
  if (!(await hasSales(options, rareSet))) {
    for (const ageDays of [5, 20, 45]) {
      sales.push(formatSale(rareSet, 'used', 900 + ageDays, subDays(today, ageDays)));
    }
  }

  const salesCsv = ['type,number,grade,price,currency,sold_at,source', ...sales].join('\n');
  await runWithTemporaryFiles({ 'sales.csv': salesCsv }, (directory) =>
    runServerCommand(
      options.serverEnvironment,
      'sales',
      'import',
      path.join(directory, 'sales.csv'),
    ),
  );
}
