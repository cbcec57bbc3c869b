import { listCopies, pushCopies } from './support/copies';
import { expect, test } from './support/fixtures';

const VALUE_RANGE = /\$[\d,.]+–[\d,.]+/;

test('acceptance check 6: two copies of a set show a count of 2 and two conditions', async ({
  page,
  api,
  account,
}) => {
  const item = await api.findItem('10497-1');
  await page.goto(`/items/${item.id}`);
  await page.getByRole('button', { name: 'Add copy' }).click();
  await page.getByRole('switch', { name: 'Sealed' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Add copy' }).click();
  await page.getByRole('radio', { name: /Some wear/ }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect.poll(() => listCopies(account)).toHaveLength(2);

  await page.goto('/collection');

  await expect(page.getByRole('button', { name: /Galaxy Explorer.*2 copies/ })).toContainText(
    VALUE_RANGE,
  );
  await expect(page.getByRole('button', { name: /^Sealed/ })).toContainText('Complete');
  await expect(page.getByRole('button', { name: /^Wear 3/ })).toBeVisible();
});

test('the collection opens offline with its total', async ({ page, api, account, device }) => {
  await pushCopies(account, [{ itemId: (await api.findItem('10497-1')).id }]);
  await page.goto('/collection');
  await expect(page.getByText('1 of 1 copy valued')).toBeVisible();

  await device.goOffline();
  await page.reload();

  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(page.getByText('1 of 1 copy valued')).toBeVisible();
});

test('an item on the wishlist is listed with its value range', async ({ page, api, account }) => {
  await page.goto(`/items/${(await api.findItem('10497-1')).id}`);
  await page.getByRole('button', { name: 'Add to wishlist' }).click();
  await expect.poll(async () => (await account.http.get('/wishlist')).data.records).toHaveLength(1);

  await page.goto('/collection');
  await page.getByRole('radio', { name: 'Wishlist' }).click();

  await expect(page.getByText('Galaxy Explorer')).toBeVisible();
  await expect(page.getByText(/Used: \$.* sales · last \d+ days/)).toBeVisible();
});

test('insights compare a price paid in DKK with the value in USD', async ({
  page,
  api,
  account,
}) => {
  const itemId = (await api.findItem('10497-1')).id;
  await pushCopies(account, [
    { itemId, purchasePrice: '300.00', purchaseCurrency: 'DKK' },
    { itemId },
    {
      itemId,
      purchasePrice: '0',
      purchaseCurrency: 'USD',
      soldAt: '2026-01-05',
      salePrice: '80',
      saleCurrency: 'USD',
    },
  ]);
  await page.goto('/collection');

  await page.getByRole('button', { name: 'Insights' }).click();

  await expect(page.getByLabel('Paid against value')).toContainText(
    /You paid\$4\d.*Covers 1 of 2 copies/,
  );
  await expect(page.getByLabel('Realised gain')).toContainText('+$80');
  await expect(page.getByLabel('Pieces owned')).toContainText('2,508');
});

test.describe('with two of three copies selected', () => {
  test.beforeEach(async ({ page, api, account }) => {
    const itemId = (await api.findItem('10497-1')).id;
    await pushCopies(
      account,
      [1, 2, 3].map((wearGrade) => ({ itemId, wearGrade })),
    );
    await page.goto('/collection');
    await page.getByRole('button', { name: 'More' }).click();
    await page.getByRole('button', { name: 'Select copies' }).click();
    await page.getByRole('checkbox', { name: /Wear 1/ }).click();
    await page.getByRole('checkbox', { name: /Wear 2/ }).click();
  });

  test('their condition can be set', async ({ page }) => {
    await page.getByRole('button', { name: 'Set condition' }).click();
    await page.getByRole('radio', { name: '5' }).click();
    await page.getByRole('button', { name: 'Apply' }).click();

    await expect(page.getByRole('button', { name: /^Wear 5/ })).toHaveCount(2);
  });

  test('they can be moved, and found by location', async ({ page }) => {
    await page.getByRole('button', { name: 'Move' }).click();
    await page.getByRole('textbox', { name: 'Storage location' }).fill('Attic');
    await page.getByRole('dialog').getByRole('button', { name: 'Move' }).click();
    await page.getByRole('button', { name: 'Location', exact: true }).click();
    await page.getByRole('radio', { name: 'Attic (2)' }).click();

    await expect(page.getByRole('button', { name: /^Wear/ })).toHaveCount(2);
  });

  test('they can be deleted', async ({ page, account }) => {
    await page.getByRole('button', { name: 'Delete' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

    await expect.poll(() => listCopies(account)).toMatchObject([{ wearGrade: 3 }]);
  });
});
