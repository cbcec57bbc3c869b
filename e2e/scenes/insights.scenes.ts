import { expect, test } from './support/fixtures';

test('a full collection', async ({ page, demoAccount, captureScene }) => {
  await page.goto('/insights');
  await expect(page.getByText('Worth today')).toBeVisible();
  await captureScene('top');

  await page.getByLabel('Pieces owned').scrollIntoViewIfNeeded();
  await captureScene('scrolled');
});

test('an empty collection', async ({ page, account, captureScene }) => {
  await page.goto('/insights');
  await expect(page.getByText('No insights yet')).toBeVisible();
  await captureScene('empty');
});

test('request states', async ({ page, device, demoAccount, network, captureScene }) => {
  await network.suspendRequests('/me/valuation');
  await page.goto('/insights');
  await expect(page.getByText(/copies owned/)).toBeVisible();
  await captureScene('loading');

  await network.failRequests('/me/valuation');
  await page.reload();
  await expect(page.getByText("Couldn't load – retry")).toBeVisible();
  await captureScene('error');

  await device.goOffline();
  await captureScene('offline');
});
