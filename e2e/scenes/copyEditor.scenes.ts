import { pushCopies } from '../support/copies';
import { addPhotos } from '../support/photos';
import { expect, SIX_FIGURE_AMOUNT, test } from './support/fixtures';

test('a set, from photos to its sale', async ({ page, api, account, captureScene }) => {
  await pushCopies(account, [
    { itemId: (await api.findItem('10497-1')).id, wearGrade: 2, location: 'Study, top shelf' },
  ]);
  await page.goto('/collection');
  await page.getByRole('button', { name: /^Wear 2/ }).click();
  await addPhotos(page, 2);
  await expect(page.getByText('2/20')).toBeVisible();
  await captureScene('set');

  await page.getByLabel('Purchase price').fill('twelve');
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScene('invalid-price');
  await page.getByLabel('Purchase price').fill('80');

  await page.getByRole('button', { name: 'Mark as sold' }).click();
  await page.getByLabel('Sale price').fill(SIX_FIGURE_AMOUNT);
  await captureScene('sale');
  await page.getByRole('dialog').getByRole('button', { name: 'Mark as sold' }).click();
  await page.getByRole('radio', { name: 'Sold' }).click();
  await page.getByRole('button', { name: /Galaxy Explorer/ }).click();
  await captureScene('sold');

  await page.getByRole('button', { name: 'Delete' }).click();
  await captureScene('delete');
});

test('a minifig', async ({ page, api, account, captureScene }) => {
  await page.goto(`/copies/new?itemId=${(await api.findItem('fig-014651')).id}`);
  await expect(page.getByText('Wear grade')).toBeVisible();
  await captureScene('minifig');

  await page.getByLabel('Purchase price').scrollIntoViewIfNeeded();
  await captureScene('minifig-scrolled');
});

test('a lot of parts', async ({ page, api, account, captureScene }) => {
  await page.goto(`/copies/new?itemId=${(await api.findItem('3001')).id}&colorId=4`);
  await expect(page.getByText('Red', { exact: true })).toBeVisible();
  await captureScene('part');
});

test('request states', async ({ page, api, account, network, captureScene }) => {
  const item = await api.findItem('fig-000020');
  await network.suspendRequests(`/catalog/${item.id}`);
  await page.goto(`/copies/new?itemId=${item.id}`);
  await expect(page.getByRole('heading', { name: 'Add copy' })).toBeVisible();
  await captureScene('loading');

  await page.goto(`/copies/${item.id}`);
  await expect(page.getByText("This copy isn't in your collection")).toBeVisible();
  await captureScene('not-found');
});
