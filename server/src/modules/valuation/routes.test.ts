import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { importTestCatalog, TEST_ITEMS } from '../../testing/testCatalog';
import { pushRecord } from '../../testing/testRecords';
import { startTestServer } from '../../testing/testServer';
import { buildSalesCsv, deleteValuationData, runImportCommand } from '../../testing/testValues';

const server = await startTestServer();
await importTestCatalog(server);
beforeEach(() => deleteValuationData(server));

const FIVE_PRICES = [10, 20, 30, 40, 50];
const RATES_CSV = 'Date,USD,DKK,CZK\n2026-06-01,1.5,7.5,25\n2025-01-02,1.25,7.5,25';

const importSales = (fields?) =>
  runImportCommand(server, 'sales', buildSalesCsv(FIVE_PRICES, fields));
const importRates = (content = RATES_CSV) => runImportCommand(server, 'exchange-rates', content);

async function signUpWithRecord(fields = {}, path = '/copies') {
  const user = await server.signUp();
  const { status } = await pushRecord(user, path, { itemId: TEST_ITEMS.falcon, ...fields });
  expect(status).toBe('applied');
  return user;
}

const getValuation = async (user) => (await user.get('/me/valuation?currency=USD')).body;

describe('GET /currencies', () => {
  it('offers only USD before rates are imported', async () => {
    const { body } = await server.guest.get('/currencies');

    expect(body).toEqual({ currencies: [], displayCurrencies: ['USD'] });
  });

  it('lists the euro and the currencies that have rates', async () => {
    await importRates();

    const { body } = await server.guest.get('/currencies');

    expect(body).toEqual({
      currencies: ['CZK', 'DKK', 'EUR', 'USD'],
      displayCurrencies: ['USD', 'EUR', 'DKK'],
    });
  });
});

describe('GET /catalog/:id/value-history', () => {
  async function getMonths() {
    server.clock.setTime('2026-03-15T12:00:00Z');
    return (await server.guest.get(`/catalog/${TEST_ITEMS.falcon}/value-history`)).body.months;
  }

  it('covers the last 12 month ends, oldest first', async () => {
    const dates = (await getMonths()).map((month) => month.date);

    expect([dates.length, dates[0], dates.at(-1)]).toEqual([12, '2025-03-31', '2026-02-28']);
  });

  it('uses only the sales up to each month end', async () => {
    await importSales({ sold_at: '2026-01-10' });

    const months = await getMonths();

    expect(months.slice(-3).map((month) => month.valueRanges[0].low)).toEqual([
      null,
      '14.00',
      '14.00',
    ]);
  });

  it('reaches back 365 days from the first month end', async () => {
    await importSales({ sold_at: '2024-03-31' });

    const [firstMonth] = await getMonths();

    expect(firstMonth.valueRanges[0]).toMatchObject({ low: '14.00', windowDays: 365 });
  });

  it('answers 404 for an unknown item', async () => {
    expect((await server.guest.get(`/catalog/${randomUUID()}/value-history`)).status).toBe(404);
  });

  it('answers 400 for an unknown currency', async () => {
    expect(
      (await server.guest.get(`/catalog/${TEST_ITEMS.falcon}/value-history?currency=XXX`)).status,
    ).toBe(400);
  });
});

describe('GET /me/valuation', () => {
  const KRONE_PURCHASE = {
    purchasePrice: '750.00',
    purchaseCurrency: 'DKK',
    purchaseDate: '2025-03-01',
  };

  it.each(['/copies', '/wishlist'])('returns the ranges of the items in %s', async (path) => {
    await importSales();
    const user = await signUpWithRecord({}, path);

    expect((await getValuation(user)).items).toMatchObject([
      {
        itemId: TEST_ITEMS.falcon,
        valueRanges: [
          { grade: 'used', unitLow: '14.0000' },
          { grade: 'new_sealed', unitLow: null },
        ],
      },
    ]);
  });

  it("omits other users' items and prices", async () => {
    await importRates();
    await importSales();
    await signUpWithRecord(KRONE_PURCHASE);

    expect(await getValuation(await server.signUp())).toMatchObject({
      items: [],
      convertedPrices: [],
    });
  });

  it('converts a price paid in DKK at the rate of its purchase date', async () => {
    await importRates();
    const user = await signUpWithRecord(KRONE_PURCHASE);

    expect((await getValuation(user)).convertedPrices).toEqual([
      { amount: '750.00', currency: 'DKK', date: '2025-03-01', convertedAmount: '125.00' },
    ]);
  });

  it('converts a sale price at the rate of its sale date', async () => {
    await importRates();
    const user = await signUpWithRecord({
      salePrice: '750.00',
      saleCurrency: 'DKK',
      soldAt: '2026-07-01',
    });

    expect((await getValuation(user)).convertedPrices).toMatchObject([
      { convertedAmount: '150.00' },
    ]);
  });

  it('converts a price without a date at the latest rate', async () => {
    await importRates();
    const user = await signUpWithRecord({ ...KRONE_PURCHASE, purchaseDate: null });

    expect((await getValuation(user)).convertedPrices).toMatchObject([
      { date: null, convertedAmount: '150.00' },
    ]);
  });

  it('converts a price of 0', async () => {
    await importRates();
    const user = await signUpWithRecord({ ...KRONE_PURCHASE, purchasePrice: '0' });

    expect((await getValuation(user)).convertedPrices).toMatchObject([{ convertedAmount: '0.00' }]);
  });

  it('omits a price that is older than every rate', async () => {
    await importRates();
    const user = await signUpWithRecord({ ...KRONE_PURCHASE, purchaseDate: '1995-01-01' });

    expect((await getValuation(user)).convertedPrices).toEqual([]);
  });

  it('uses rates that were imported after the first request', async () => {
    await importRates();
    const user = await signUpWithRecord(KRONE_PURCHASE);
    await getValuation(user);

    await importRates('Date,USD\n2025-03-01,2');

    expect((await getValuation(user)).convertedPrices).toMatchObject([
      { convertedAmount: '200.00' },
    ]);
  });
});
