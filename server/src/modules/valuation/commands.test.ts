import { strToU8, zipSync } from 'fflate';
import { beforeEach, describe, expect, it } from 'vitest';

import { importTestCatalog, TEST_ITEMS } from '../../testing/testCatalog';
import { startTestServer } from '../../testing/testServer';
import {
  buildSalesCsv,
  deleteValuationData,
  getDateDaysAgo,
  runImportCommand,
} from '../../testing/testValues';
import { getValueRanges } from './valueRangeRepository';

const server = await startTestServer();
await importTestCatalog(server);
beforeEach(() => deleteValuationData(server));

const FIVE_PRICES = [10, 20, 30, 40, 50];

const importSales = (prices, fields?) =>
  runImportCommand(server, 'sales', buildSalesCsv(prices, fields));
const importRates = (content, fileName?) =>
  runImportCommand(server, 'exchange-rates', content, fileName);

async function getUsedRange(currency = 'USD') {
  const [usedRange] = await getValueRanges(
    server.dependencies.database,
    TEST_ITEMS.falcon,
    currency,
  );
  return usedRange;
}

describe('sales import', () => {
  it('stores the range of the imported sales', async () => {
    await importSales(FIVE_PRICES);

    expect(await getUsedRange()).toEqual({
      grade: 'used',
      low: '14.00',
      high: '46.00',
      unitLow: '14.0000',
      unitHigh: '46.0000',
      sampleSize: 5,
      windowDays: 90,
      currency: 'USD',
      computedAt: expect.any(String),
      sources: ['auction'],
    });
  });

  it('adds nothing when a file is imported again', async () => {
    await importSales(FIVE_PRICES);

    const { stdout } = await importSales(FIVE_PRICES);

    expect(stdout).toContain('Added 0 sales; 5 were already stored');
    expect((await getUsedRange()).sampleSize).toBe(5);
  });

  it('counts equal rows of one file as separate sales', async () => {
    await importSales([10, 10, 10]);

    expect((await getUsedRange()).sampleSize).toBe(3);
  });

  it('matches a set number without its only suffix', async () => {
    await importSales([10], { number: '75192' });

    expect((await getUsedRange()).sampleSize).toBe(1);
  });

  it('skips and lists a set number that has several variants', async () => {
    const content = `${buildSalesCsv([10])}\nset,71045,used,5,USD,2026-01-01,shop`;

    const { stdout } = await runImportCommand(server, 'sales', content);

    expect(stdout).toMatch(/Skipped 1 rows.*\n {2}line 3: set "71045"/);
  });

  it('fails when no row names a catalog item', async () => {
    const result = await importSales([10], { number: 'unknown' });

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('no row names a catalog item'),
    });
  });

  it('names the file and line of an invalid row and keeps the previous data', async () => {
    await importSales(FIVE_PRICES);

    const result = await importSales([60, 'free']);

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('sales.csv: line 3: price "free"'),
    });
    expect((await getUsedRange()).sampleSize).toBe(5);
  });

  it('names a missing file', async () => {
    const result = await server.runCommand('sales', 'import', 'absent.csv');

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('absent.csv') });
  });

  it('leaves out and counts a sale that has no rate', async () => {
    const { stdout } = await importSales([10, 20], { currency: 'DKK' });

    expect(stdout).toMatch(/lack of an exchange rate.*: 2 sales/);
    expect((await getUsedRange()).sampleSize).toBe(0);
  });
});

describe('exchange-rates import', () => {
  it('converts each sale at the rate of its own date', async () => {
    await importSales(FIVE_PRICES, { currency: 'EUR', sold_at: getDateDaysAgo(10) });

    await importRates(`Date,USD\n${getDateDaysAgo(1)},3\n${getDateDaysAgo(12)},2`);

    expect(await getUsedRange()).toMatchObject({ low: '28.00', high: '92.00' });
  });

  it('stores ranges in the other display currencies', async () => {
    await importSales(FIVE_PRICES);

    await importRates('Date,USD,JPY\n2020-01-02,1.25,125');

    expect(await getUsedRange('JPY')).toMatchObject({ low: '1400', high: '4600', currency: 'JPY' });
  });

  it('replaces a rate that is imported again', async () => {
    await importSales(FIVE_PRICES, { currency: 'EUR' });
    await importRates('Date,USD\n2020-01-02,2');

    await importRates('Date,USD\n2020-01-02,3');

    expect((await getUsedRange()).low).toBe('42.00');
  });

  it('reads a zip archive', async () => {
    const archive = zipSync({ 'history.csv': strToU8('Date,USD,DKK\n2020-01-02,1.25,7.5') });

    const { stdout } = await importRates(archive, 'history.zip');

    expect(stdout).toContain('Imported 2 rates of 2 currencies');
  });

  it('names a truncated archive', async () => {
    const archive = zipSync({ 'history.csv': strToU8('Date,USD\n2020-01-02,1.25') });

    const result = await importRates(archive.slice(0, 40), 'history.zip');

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('history.zip: invalid zip data'),
    });
  });
});
