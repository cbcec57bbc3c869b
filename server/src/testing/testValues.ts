import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getUtcDate, subtractDays } from '../modules/valuation/calendarDates';
import * as valuationTables from '../modules/valuation/tables';
import type { TestServer } from './testServer';

export function getDateDaysAgo(dayCount: number): string {
  return subtractDays(getUtcDate(new Date()), dayCount);
}

/** Returns a sales file with one used sale of 75192-1 for each price, unless `fields` differ. */
export function buildSalesCsv(prices: (number | string)[], fields: Record<string, string> = {}) {
  const rows = prices.map((price) => ({
    type: 'set',
    number: '75192-1',
    grade: 'used',
    price,
    currency: 'USD',
    sold_at: getDateDaysAgo(1),
    source: 'auction',
    ...fields,
  }));
  return [
    'type,number,grade,price,currency,sold_at,source',
    ...rows.map((row) => Object.values(row).join()),
  ].join('\n');
}

export async function runImportCommand(
  server: TestServer,
  commandGroup: 'sales' | 'exchange-rates',
  content: string | Uint8Array,
  fileName = `${commandGroup}.csv`,
) {
  const directory = await mkdtemp(path.join(tmpdir(), 'studshelf-values-'));
  try {
    await writeFile(path.join(directory, fileName), content);
    return await server.runCommand(commandGroup, 'import', path.join(directory, fileName));
  } finally {
    await rm(directory, { recursive: true });
  }
}

export async function deleteValuationData({ dependencies }: TestServer) {
  for (const table of Object.values(valuationTables)) {
    // The import ids must keep rising, or the server would serve the rates that it has cached.
    if (table !== valuationTables.exchangeRateImports) {
      await dependencies.database.delete(table);
    }
  }
}
