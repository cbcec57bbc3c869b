import { randomUUID } from 'node:crypto';

import { listCopies, pushCopies } from './support/copies';
import { expect, test } from './support/fixtures';

test('a collector records a whole condition profile', async ({ page, api, account }) => {
  await page.goto(`/copies/new?itemId=${(await api.findItem('10497-1')).id}`);

  await page.getByRole('radio', { name: '3, Some wear' }).click();
  await page.getByRole('radio', { name: 'Good' }).click();
  await page.getByRole('radio', { name: 'Incomplete' }).click();
  await page.getByLabel('Missing parts').fill('1 antenna');
  await page.getByRole('switch', { name: 'Instructions included' }).click();
  await page.getByLabel('Purchase price').fill('499,95');
  await page.getByRole('button', { name: 'Currency: USD' }).click();
  await page.getByRole('radio', { name: 'DKK' }).click();
  await page.getByRole('button', { name: /^Purchase date/ }).click();
  await page.getByLabel('Date picker').fill('2025-03-14');
  await page.getByLabel('Storage location').fill('Study');
  await page.getByLabel('Notes').fill('From a car boot sale');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(() => listCopies(account))
    .toMatchObject([
      {
        wearGrade: 3,
        boxCondition: 'good',
        completeness: 'incomplete',
        missingPartsNote: '1 antenna',
        instructionsPresent: true,
        yellowing: null,
        purchasePrice: '499.95',
        purchaseCurrency: 'DKK',
        purchaseDate: '2025-03-14',
        location: 'Study',
        notes: 'From a car boot sale',
      },
    ]);
});

test('a lot of parts has a color and a quantity', async ({ page, api, account }) => {
  await page.goto(`/copies/new?itemId=${(await api.findItem('3001')).id}`);

  await page.getByRole('button', { name: /^Colour/ }).click();
  await page.getByRole('dialog').getByText('Red', { exact: true }).first().click();
  await page.getByLabel('Quantity', { exact: true }).fill('250');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect.poll(() => listCopies(account)).toMatchObject([{ colorId: 4, quantity: 250 }]);
});

test('a duplicate starts from the original and takes a suggested location', async ({
  page,
  api,
  account,
}) => {
  const itemId = (await api.findItem('10497-1')).id;
  await pushCopies(account, [
    { itemId, wearGrade: 2 },
    { itemId, sealed: true, location: 'Loft' },
  ]);
  await page.goto('/collection');
  await page.getByRole('button', { name: /^Wear 2/ }).click();

  await page.getByRole('button', { name: 'Duplicate' }).click();
  await expect(page.getByRole('heading', { name: 'Duplicate copy' })).toBeVisible();
  await page.getByRole('button', { name: 'Loft', exact: true }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /Galaxy Explorer.*3 copies/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Wear 2.*Loft/ })).toHaveCount(1);
});

test('adding a copy offers to remove its wishlist entry', async ({ page, api, account }) => {
  const itemId = (await api.findItem('10497-1')).id;
  await account.http.put('/wishlist', {
    records: [{ id: randomUUID(), updatedAt: new Date().toISOString(), itemId }],
  });
  await page.goto('/collection');
  await page.getByRole('radio', { name: 'Wishlist' }).click();
  await page.getByRole('button', { name: 'Add a copy of Galaxy Explorer' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByText('Remove from wishlist').click();

  await expect
    .poll(async () => (await account.http.get('/wishlist')).data.records)
    .toMatchObject([{ deletedAt: expect.any(String) }]);
});

test('a copy is deleted after a confirmation', async ({ page, api, account }) => {
  await pushCopies(account, [{ itemId: (await api.findItem('10497-1')).id, wearGrade: 2 }]);
  await page.goto('/collection');
  await page.getByRole('button', { name: /^Wear 2/ }).click();

  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('Your collection is empty')).toBeVisible();
  await expect.poll(() => listCopies(account)).toEqual([]);
});
