import { expect, LONG_NAME, SIX_FIGURE_AMOUNT, test } from './support/fixtures';

test('a full collection', async ({ page, device, demoAccount, captureScene }) => {
  await page.goto('/collection');
  await expect(page.getByText(/^[1-9]\d* of \d+ copies valued/)).toBeVisible();
  await captureScene('owned');

  await page.getByRole('button', { name: 'Theme' }).click();
  await captureScene('theme-filter');
  await page.getByRole('radio', { name: /^Icons/ }).click();

  await page.getByRole('button', { name: 'More' }).click();
  await captureScene('menu');
  await page.getByRole('button', { name: 'Select copies' }).click();
  await page.getByRole('button', { name: 'Select all' }).click();
  await captureScene('selection');
  await page.getByRole('button', { name: 'Set condition' }).click();
  await captureScene('set-condition');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Move' }).click();
  await captureScene('move');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await page.getByRole('radio', { name: 'Wishlist' }).click();
  await captureScene('wishlist');
  await page.getByRole('radio', { name: 'Sold' }).click();
  await captureScene('sold');

  await page.getByRole('searchbox').fill('zebra');
  await captureScene('no-matches');

  await page.getByRole('radio', { name: 'Owned' }).click();
  await device.goOffline();
  await captureScene('offline');
});

test('an empty collection', async ({ page, account, captureScene }) => {
  await page.goto('/collection');
  await expect(page.getByText('Your collection is empty')).toBeVisible();
  await captureScene('empty');
  await page.getByRole('radio', { name: 'Wishlist' }).click();
  await captureScene('empty-wishlist');
  await page.getByRole('radio', { name: 'Sold' }).click();
  await captureScene('empty-sold');
});

test('a guest', async ({ page, captureScene }) => {
  await page.goto('/collection');
  await expect(page.getByText('Keep track of every copy')).toBeVisible();
  await captureScene('guest');
});

test('request states', async ({ page, demoAccount, network, captureScene }) => {
  await network.suspendRequests('/copies');
  await page.goto('/collection');
  await expect(page.getByRole('heading', { name: 'Collection' })).toBeVisible();
  await captureScene('loading');

  await network.failRequests('/copies');
  await page.reload();
  await expect(page.getByText("Couldn't load – retry")).toBeVisible();
  await captureScene('error');
});

test('long names and six-figure values', async ({ page, demoAccount, network, captureScene }) => {
  await network.transformResponses('/copies', (body) => ({
    ...body,
    records: body.records.map((copy) => ({
      ...copy,
      location: LONG_NAME,
      item: { ...copy.item, name: LONG_NAME },
    })),
  }));
  await network.transformResponses('/me/valuation', (valuation) => ({
    ...valuation,
    items: valuation.items.map((item) => ({
      ...item,
      valueRanges: item.valueRanges.map((range) => ({
        ...range,
        unitLow: '123456.00',
        unitHigh: SIX_FIGURE_AMOUNT,
      })),
    })),
  }));
  await page.goto('/collection');
  await expect(page.getByText(/^[1-9]\d* of \d+ copies valued/)).toBeVisible();
  await captureScene('long-name');

  await page.getByRole('button', { name: 'Insights' }).click();
  await captureScene('long-name-insights');
});
