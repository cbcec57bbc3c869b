import { expect, LONG_NAME, test } from './support/fixtures';

const MOC_DETAIL_PATH = /^\/mocs\/[\w-]+$/;

const getButton = (page, name: string | RegExp) => page.getByRole('button', { name });

async function openLighthouse(page) {
  await page.goto('/gallery');
  await page.getByRole('searchbox').fill('Gull Rock');
  await getButton(page, /^Gull Rock Lighthouse by/).click();
}

test('gallery states', async ({ page, device, network, captureScene }) => {
  const searchBox = page.getByRole('searchbox');
  await page.goto('/gallery');
  await expect(getButton(page, / by /).first()).toBeVisible();
  await captureScene('full');

  await device.goOffline();
  await expect(page.getByText('Offline')).toBeVisible();
  await captureScene('offline');
  await device.goOnline();

  await searchBox.fill('zzzz');
  await expect(page.getByText('No MOCs match')).toBeVisible();
  await captureScene('no-match');

  await network.suspendRequests('/gallery');
  await searchBox.fill('castle');
  await captureScene('loading');

  await network.failRequests('/gallery');
  await searchBox.fill('rocket');
  await expect(page.getByText("Couldn't load – retry")).toBeVisible();
  await captureScene('error');

  await network.transformResponses('/gallery', (body) => ({
    ...body,
    items: body.items.map((item) => ({ ...item, title: LONG_NAME, partCount: 987_654 })),
  }));
  await searchBox.fill('tug');
  await expect(page.getByText(LONG_NAME).first()).toBeVisible();
  await captureScene('long-name');

  await network.transformResponses(MOC_DETAIL_PATH, (body) => ({ ...body, title: LONG_NAME }));
  await page.getByText(LONG_NAME).first().click();
  await expect(page.getByRole('heading', { name: LONG_NAME })).toBeVisible();
  await captureScene('detail-long-name');
});

test('detail, parts and instructions', async ({ page, demoAccount, captureScene }) => {
  await openLighthouse(page);
  await expect(page.getByText(/of the parts/)).toBeVisible();
  await captureScene('detail');

  await getButton(page, 'See all parts').click();
  await captureScene('parts');
  await getButton(page, 'Export parts list').click();
  await captureScene('parts-export');
  await page.goBack();

  await getButton(page, 'View instructions').click();
  await expect(page.getByText(/^Page 1 of/)).toBeVisible();
  await captureScene('instructions-pdf');

  await page.goto('/gallery');
  await getButton(page, /Tug.* by /).click();
  await getButton(page, 'View instructions').click();
  await getButton(page, 'Next page').click();
  await captureScene('instructions-pictures');
});

test('moderation', async ({ page, account, captureScene }) => {
  await openLighthouse(page);
  await getButton(page, 'More').click();
  await captureScene('menu');

  await getButton(page, /^Report this MOC/).click();
  await captureScene('report');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await getButton(page, 'More').click();
  await getButton(page, /^Block /).click();
  await captureScene('block');
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(page.getByText(/^You blocked/)).toBeVisible();
  await captureScene('blocked');

  await page.goto('/account/blocked-builders');
  await expect(getButton(page, /^Unblock/)).toBeVisible();
  await captureScene('blocked-builders');
  await getButton(page, /^Unblock/).click();
  await expect(page.getByText('No blocked builders')).toBeVisible();
  await captureScene('blocked-builders-empty');
});

test('detail request states', async ({ page, network, captureScene }) => {
  await network.suspendRequests(MOC_DETAIL_PATH);
  await openLighthouse(page);
  await captureScene('detail-loading');

  await network.failRequests(MOC_DETAIL_PATH, 403, 'forbidden');
  await page.reload();
  await expect(page.getByText('This MOC is not available')).toBeVisible();
  await captureScene('detail-unavailable');
});
