import type { Page } from '@playwright/test';

import type { FakeCamera } from './support/fakeCamera';
import { expect, test } from './support/fixtures';

const DETECTIVE_BOX = '6472866 249S3 13960369 025303';
const SECOND_DETECTIVE_BOX = '6471965 146R3 13960370 011842';
const HARPY_BOX = '6471963 146R3 13960371 007715';

async function scanBoxes(page: Page, camera: FakeCamera, texts: string[]) {
  for (const [index, text] of texts.entries()) {
    await camera.showCode(text);
    await expect(page.getByText(`${index + 1} scanned`)).toBeVisible();
  }
  await camera.clearFrame();
}

test('a collector scans boxes offline and adds the needed ones', async ({
  page,
  account,
  device,
  camera,
}) => {
  await page.goto('/scanner');
  await page.getByRole('button', { name: 'Series checklists' }).click();
  await expect(page.getByText('Series 25', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await device.goOffline();
  await scanBoxes(page, camera, [DETECTIVE_BOX, HARPY_BOX, SECOND_DETECTIVE_BOX]);

  await page.getByRole('button', { name: '3 scanned, 2 you need, 1 duplicate' }).click();
  await expect(page.getByRole('checkbox', { name: /Duplicate/ })).not.toBeChecked();
  await page.getByRole('button', { name: 'Add 2 sealed copies' }).click();

  await expect(page.getByTestId('scan-result')).toContainText('You own 1');
  await page.getByRole('button', { name: 'Checklist', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Harpy, you own 1' })).toBeVisible();
  await expect(page.getByText('10 to find')).toBeVisible();

  await device.goOnline();
  await expect
    .poll(async () => (await account.http.get('/copies')).data.records)
    .toMatchObject([{ sealed: true }, { sealed: true }]);
});

test("a guest's tray is added after signing in", async ({ page, api, camera }) => {
  const { email, password } = await api.signUp();
  await page.goto('/scanner');
  await scanBoxes(page, camera, [HARPY_BOX]);
  await page.getByRole('button', { name: /^Scanned boxes/ }).click();
  await page.getByRole('button', { name: 'Add 1 sealed copy' }).click();

  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(page.getByText('Added 1 sealed copy')).toBeVisible();
});

test('a scanned figure goes on the wishlist', async ({ page, account, camera }) => {
  await page.goto('/scanner');
  await scanBoxes(page, camera, [HARPY_BOX]);

  await page.getByRole('button', { name: 'Add to wishlist' }).click();

  await expect
    .poll(async () => (await account.http.get('/wishlist')).data.records)
    .toMatchObject([{ item: { name: 'Harpy' } }]);
});

test('a checklist opens without a scan', async ({ page }) => {
  await page.goto('/scanner');

  await page.getByRole('button', { name: 'Series checklists' }).click();
  await page.getByRole('button', { name: /^Series 25/ }).click();

  await expect(page.getByRole('button', { name: /still to find/ })).toHaveCount(12);
});
