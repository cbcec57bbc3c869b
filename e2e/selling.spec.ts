import { listCopies, pushCopies } from './support/copies';
import { expect, test } from './support/fixtures';

test('a sold copy moves to Sold, and comes back when the sale is undone', async ({
  page,
  api,
  account,
}) => {
  await pushCopies(account, [{ itemId: (await api.findItem('10497-1')).id, wearGrade: 2 }]);
  await page.goto('/collection');
  await page.getByRole('button', { name: /^Wear 2/ }).click();
  await page.getByRole('button', { name: 'Mark as sold' }).click();
  await page.getByLabel('Sale price').fill('95');
  await page.getByRole('switch', { name: 'Share this price anonymously' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Mark as sold' }).click();

  await expect(page.getByText('Your collection is empty')).toBeVisible();
  await expect
    .poll(() => listCopies(account))
    .toMatchObject([{ salePrice: '95.00', isSaleShared: true }]);

  await page.getByRole('radio', { name: 'Sold' }).click();
  await page.getByRole('button', { name: /Galaxy Explorer/ }).click();
  await page.getByRole('button', { name: 'Undo sale' }).click();

  await expect
    .poll(() => listCopies(account))
    .toMatchObject([{ soldAt: null, isSaleShared: false }]);
});

test('part of a lot is sold', async ({ page, api, account }) => {
  await pushCopies(account, [
    { itemId: (await api.findItem('3001')).id, colorId: 4, quantity: 100 },
  ]);
  await page.goto('/collection');
  await page.getByRole('button', { name: /Red · 100 pieces/ }).click();

  await page.getByRole('button', { name: 'Mark as sold' }).click();
  await page.getByLabel('Pieces sold', { exact: true }).fill('30');
  await page.getByLabel('Sale price').fill('4.50');
  await page.getByRole('dialog').getByRole('button', { name: 'Mark as sold' }).click();

  await expect(page.getByRole('button', { name: /Red · 70 pieces/ })).toBeVisible();
  await expect
    .poll(() => listCopies(account))
    .toContainEqual(expect.objectContaining({ quantity: 30, salePrice: '4.50' }));
});
