import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { publishMoc } from './support/publishMoc';

const createUniqueTitle = () => `Crane ${randomUUID().slice(0, 8)}`;

async function openFromGallery(page: Page, title: string) {
  await page.goto('/gallery');
  await page.getByRole('searchbox', { name: 'Search MOCs' }).fill(title);
  await page.getByRole('button', { name: title }).first().click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

async function chooseMenuAction(page: Page, name: string) {
  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('button', { name }).click();
}

test('markup and emoji are found and shown as typed', async ({ page, api }) => {
  const texts = { title: "<script>'; --%_", description: 'Lift-off 🚀👩‍🚀' };
  await publishMoc(await api.signUp(), texts);

  await openFromGallery(page, texts.title);

  await expect(page.getByText(texts.description)).toBeVisible();
});

test('a guest steps through picture instructions', async ({ page }) => {
  await openFromGallery(page, 'Harbour Tugboat');
  await page.getByRole('button', { name: 'View instructions' }).click();

  await page.getByRole('button', { name: 'Next page' }).click();

  await expect(page.getByText('Page 2 of 8')).toBeVisible();
});

test('a guest exports the parts list', async ({ page }) => {
  await openFromGallery(page, 'Corner Bakery');
  await page.getByRole('button', { name: 'See all parts' }).click();
  await page.getByRole('button', { name: 'Export parts list' }).click();
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export', exact: true }).click();

  expect((await download).suggestedFilename()).toMatch(/bakery.*\.xml$/i);
});

test('the shared link opens a page with the photo and a link to the app', async ({ page, api }) => {
  const title = createUniqueTitle();
  const moc = await publishMoc(await api.signUp(), { title });
  await openFromGallery(page, title);
  const shareMessage = page.waitForEvent('console', (message) =>
    message.text().startsWith('Shared'),
  );
  await page.getByRole('button', { name: 'Share' }).click();

  await page.goto((await shareMessage).text().replace('Shared ', ''));

  await expect(page.getByRole('img', { name: title })).not.toHaveJSProperty('naturalWidth', 0);
  await expect(page.getByRole('link', { name: 'Open in Studshelf' })).toHaveAttribute(
    'href',
    `studshelf://mocs/${moc.id}`,
  );
});

test('a viewed MOC opens offline', async ({ page, device }) => {
  await openFromGallery(page, 'Corner Bakery');

  await device.goOffline();
  await page.reload();

  await expect(page.getByText('Showing a saved copy')).toBeVisible();
});

test('an unpublished MOC loses its offline copy', async ({ page, device, api }) => {
  const title = createUniqueTitle();
  const moc = await publishMoc(await api.signUp(), { title });
  await openFromGallery(page, title);
  await moc.unpublish();
  await page.reload();
  await expect(page.getByText('This MOC is not available')).toBeVisible();

  await device.goOffline();
  await page.reload();

  await expect(page.getByText("Couldn't load – retry")).toBeVisible();
  await expect(page.getByText(title)).toBeHidden();
});

test('a report reaches the operator', async ({ page, api, account }) => {
  const title = createUniqueTitle();
  const details = `Copied from ${account.user.id}`;
  await publishMoc(await api.signUp(), { title });
  await openFromGallery(page, title);
  await chooseMenuAction(page, 'Report this MOC');
  await page.getByRole('radio', { name: "Someone else's design" }).click();
  await page.getByLabel('Details (optional)').fill(details);

  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByText("We'll review this MOC")).toBeVisible();
  expect(await api.runCommand('abuse-reports', 'list')).toContain(details);
});

test("a guest's report continues after sign-in", async ({ page, api }) => {
  const { email, password } = await api.signUp();
  await openFromGallery(page, 'Corner Bakery');
  await chooseMenuAction(page, 'Report this MOC');
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);

  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(page.getByRole('dialog', { name: 'Report this MOC' })).toBeVisible();
});

test('blocking hides a builder from the gallery', async ({ page, api, account: _account }) => {
  const title = createUniqueTitle();
  await publishMoc(await api.signUp({ displayName: 'Noor Vale' }), { title });
  await openFromGallery(page, title);
  await chooseMenuAction(page, 'Block Noor Vale');
  await page.getByRole('button', { name: 'Block', exact: true }).click();

  await page.getByRole('button', { name: 'Go back' }).click();

  await expect(page.getByText('No MOCs match')).toBeVisible();
});

test('a builder is unblocked from the list of blocked builders', async ({ page, api, account }) => {
  const builder = await api.signUp({ displayName: 'Noor Vale' });
  await account.http.put(`/me/blocked-users/${builder.user.id}`);
  await page.goto('/account/blocked-builders');

  await page.getByRole('button', { name: 'Unblock Noor Vale' }).click();

  await expect(page.getByText('No blocked builders')).toBeVisible();
});
