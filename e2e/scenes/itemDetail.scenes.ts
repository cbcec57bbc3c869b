import { expect, LONG_NAME, SIX_FIGURE_AMOUNT, test } from './support/fixtures';

const ITEM_PATH = /^\/catalog\/[\da-f-]{36}$/;

test('a set and its parts', async ({ page, api, demoAccount, captureScene }) => {
  await page.goto(`/items/${(await api.findItem('10497-1')).id}`);
  await expect(page.getByText('Market value')).toBeVisible();
  await captureScene('set');

  await page.getByRole('button', { name: 'View image' }).click();
  await captureScene('set-image');
  await page.getByRole('button', { name: 'Close' }).click();

  const partsSection = page.getByRole('region', { name: 'Parts' });
  await partsSection.scrollIntoViewIfNeeded();
  await captureScene('set-scrolled');

  await partsSection.getByRole('button', { name: 'See all' }).click();
  await expect(page.getByRole('heading', { name: 'Contents' })).toBeVisible();
  await captureScene('contents');

  await page
    .getByRole('button', { name: /^Brick/ })
    .first()
    .click();
  await expect(page.getByRole('heading', { name: 'Appears in' })).toBeVisible();
  await captureScene('part');

  await page.getByRole('button', { name: 'See all' }).last().click();
  await expect(page.getByText('Newest first')).toBeVisible();
  await captureScene('appearances');
});

test('long name and six-figure value', async ({ page, api, network, captureScene }) => {
  await network.transformResponses(ITEM_PATH, (item) => ({
    ...item,
    name: LONG_NAME,
    valueRanges: item.valueRanges.map((range) => ({
      ...range,
      low: '123456.00',
      high: SIX_FIGURE_AMOUNT,
    })),
  }));
  await page.goto(`/items/${(await api.findItem('10497-1')).id}`);
  await expect(page.getByText('Market value')).toBeVisible();
  await captureScene('long-name');
});

test('request states', async ({ page, api, device, network, captureScene }) => {
  await network.suspendRequests(ITEM_PATH);
  await page.goto('/');
  await page.getByRole('button', { name: /Eiffel Tower/ }).click();
  await captureScene('loading');

  await network.removeStubs();
  await page.getByRole('button', { name: 'Back' }).click();
  await device.goOffline();
  await page.getByRole('button', { name: /Barad/ }).first().click();
  await expect(page.getByText('Value and contents')).toBeVisible();
  await captureScene('offline');

  await page.goto(`/items/${(await api.findItem('3001')).id}`);
  await expect(page.getByText("Couldn't load – retry")).toBeVisible();
  await captureScene('error');
});
