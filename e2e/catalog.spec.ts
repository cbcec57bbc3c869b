import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

async function openItem(page: Page, query: string, name: string) {
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('button', { name }).first().click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

test('acceptance check 1: a guest finds a set by number and sees its value range', async ({
  page,
}) => {
  await page.goto('/');

  await openItem(page, '10497', 'Galaxy Explorer');

  await expect(page.getByText(/^Used: \$\d+–\d+ · \d+ sales · last (90|365) days$/)).toBeVisible();
});

test('acceptance check 5: "Add copy" asks a guest to sign in', async ({ page }) => {
  await page.goto('/');
  await openItem(page, '10497', 'Galaxy Explorer');

  await page.getByRole('button', { name: 'Add copy' }).click();

  await expect(page.getByRole('button', { name: 'Sign in', exact: true }).last()).toBeVisible();
  await expect(page).toHaveURL('/sign-in');
});

test('acceptance check 8: an item with 3 sales has no range', async ({ page }) => {
  await page.goto('/');

  await openItem(page, '6990', 'Monorail Transport System');

  await expect(page.getByText('Used: Not enough sales data (3)')).toBeVisible();
});

test('scrolling to the end of the list loads the next page', async ({ page, api }) => {
  const { data: secondPage } = await api.guestHttp.get('/catalog', { params: { cursor: 50 } });
  await page.goto('/');
  await page
    .getByText(/pieces$/)
    .first()
    .hover();

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(page.getByText(secondPage.items[5].name, { exact: true })).toBeVisible({
      timeout: 200,
    });
  }).toPass({ intervals: [0] });
});

test('a recently viewed item opens after an offline restart', async ({ page, device }) => {
  await page.goto('/');
  await openItem(page, 'brick 2x4', 'Brick 2 x 4');
  await expect(page.getByRole('heading', { name: 'Appears in' })).toBeVisible();
  await device.goOffline();

  await page.goto('/');
  await expect(page.getByText('Showing your last results')).toBeVisible();
  await page.getByRole('button', { name: 'Brick 2 x 4' }).click();

  await expect(page.getByRole('heading', { name: 'Appears in' })).toBeVisible();
});

test('a set that was never opened is found and added offline', async ({
  page,
  device,
  account,
}) => {
  const setIndexResponse = page.waitForResponse('**/catalog/set-index*');
  await page.goto('/');
  await (await setIndexResponse).finished();
  await device.goOffline();

  await openItem(page, 'barracuda 6285', 'Black Seas Barracuda');
  await page.getByRole('button', { name: 'Add copy' }).click();
  await page.getByRole('button', { name: /^Save/ }).click();
  await expect(page.getByText('You own 1')).toBeVisible();
  await device.goOnline();

  await expect
    .poll(async () => (await account.http.get('/copies')).data.records)
    .toMatchObject([{ item: { number: '6285-1' } }]);
});

test('a link opens the app on a search that can then be edited', async ({ page }) => {
  await page.goto('/?q=galaxy&type=set');
  await page.getByRole('searchbox').press('End');

  await page.getByRole('searchbox').pressSequentially(' explorer');

  await expect(page.getByRole('searchbox')).toHaveValue('galaxy explorer');
  await expect(page.getByRole('radio', { name: 'Sets' })).toBeChecked();
  await expect(page.getByRole('button', { name: 'Galaxy Explorer' }).first()).toBeVisible();
});
