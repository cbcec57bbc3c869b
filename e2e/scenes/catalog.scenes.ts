import { expect, LONG_NAME, test } from './support/fixtures';

test('results and sheets', async ({ page, demoAccount, captureScene }) => {
  await page.goto('/');
  await expect(page.getByText(/pieces$/).first()).toBeVisible();
  await captureScene('full');

  await page.getByRole('button', { name: /^Sort by/ }).click();
  await captureScene('sort');
  await page.getByRole('radio', { name: 'Most pieces' }).click();

  await page.getByRole('button', { name: 'Theme' }).click();
  await page.getByRole('radio', { name: 'Icons' }).click();
  await captureScene('filters');

  await page.getByRole('button', { name: 'All themes' }).click();
  await captureScene('themes');
  await page.getByRole('dialog', { name: 'All themes' }).getByRole('radio').first().click();

  await page.getByRole('button', { name: /^From/ }).click();
  await captureScene('years');
  await page.getByRole('button', { name: '2022', exact: true }).click();

  await page.getByRole('button', { name: 'Apply' }).click();
  await page.getByRole('searchbox').fill('zzzz');
  await expect(page.getByText('No items match')).toBeVisible();
  await captureScene('empty');
});

test('request states', async ({ page, device, network, captureScene }) => {
  await network.suspendRequests(/^\/catalog(\/set-index)?$/);
  await page.goto('/');
  await expect(page.getByRole('searchbox')).toBeVisible();
  await captureScene('loading');

  await network.failRequests('/catalog');
  await page.getByRole('radio', { name: 'Parts' }).click();
  await expect(page.getByText("Couldn't load – retry")).toBeVisible();
  await captureScene('error');

  await network.transformResponses('/catalog', (body) => ({
    ...body,
    items: body.items.map((item) => ({ ...item, name: LONG_NAME })),
  }));
  await page.getByRole('radio', { name: 'Sets' }).click();
  await expect(page.getByText(LONG_NAME).first()).toBeVisible();
  await captureScene('long-name');

  await network.removeStubs();
  await page.getByText(LONG_NAME).first().click();
  await expect(page.getByText('Market value')).toBeVisible();
  await device.goOffline();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Recently viewed')).toBeVisible();
  await captureScene('offline');
});
