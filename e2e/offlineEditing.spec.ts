import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { expect, test } from './support/fixtures';
import { addPhotos, pickFiles } from './support/photos';

async function createCopy(api, account) {
  const item = await api.findItem('10497-1');
  const id = randomUUID();
  await account.http.put('/copies', { records: [{ id, itemId: item.id, updatedAt: new Date() }] });
  return { id, fetchCopy: async () => (await account.http.get('/copies')).data.records[0] };
}

async function openCopy(page) {
  await page.getByRole('button', { name: /^Used/ }).click();
  await expect(page.getByRole('heading', { name: 'Edit copy' })).toBeVisible();
}

test('acceptance check 7: a copy takes 20 photos and no more', async ({ page, api, account }) => {
  const { id, fetchCopy } = await createCopy(api, account);
  await page.goto(`/copies/${id}`);

  await addPhotos(page, 19);
  await expect(page.getByText('19/20')).toBeVisible();
  await addPhotos(page, 1);

  await expect(page.getByText('20/20')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add photos' })).toBeDisabled();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect.poll(async () => (await fetchCopy()).photos, { timeout: 60_000 }).toHaveLength(20);
});

test('acceptance check 11: an offline edit is pending until the device reconnects', async ({
  page,
  device,
  api,
  account,
}) => {
  const { fetchCopy } = await createCopy(api, account);
  await page.goto('/collection');
  await openCopy(page);
  await device.goOffline();

  await page.getByRole('textbox', { name: 'Notes' }).fill('Edited on the plane');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Pending')).toBeVisible();
  expect((await fetchCopy()).notes).toBe('');

  await device.goOnline();
  await expect(page.getByText('Pending')).toBeHidden();
  expect((await fetchCopy()).notes).toBe('Edited on the plane');
});

test('a photo added offline survives a restart and uploads later', async ({
  page,
  device,
  api,
  account,
}) => {
  const { id, fetchCopy } = await createCopy(api, account);
  await page.goto(`/copies/${id}`);
  await addPhotos(page, 1);
  await device.goOffline();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: 'Edit copy' })).toBeHidden();

  await page.goto(`/copies/${id}`);
  await expect(page.getByRole('button', { name: 'photo 1, waiting to upload' })).toBeVisible();
  await device.goOnline();

  await expect.poll(async () => (await fetchCopy()).photos).toHaveLength(1);
});

test('a photo is resized to 2048 px before it is uploaded', async ({
  page,
  device,
  api,
  account,
}) => {
  const { id } = await createCopy(api, account);
  const create = { width: 4000, height: 3000, channels: 3, background: 'teal' } as const;
  const buffer = await sharp({ create }).png().toBuffer();
  await page.goto(`/copies/${id}`);
  await page.getByRole('button', { name: 'Add photos' }).click();
  await device.goOffline();

  await pickFiles(page, 'Choose from library', {
    name: 'large.png',
    mimeType: 'image/png',
    buffer,
  });

  const preview = page.getByRole('button', { name: 'Open photo 1' }).locator('img');
  await expect(preview).toHaveJSProperty('naturalWidth', 2048);
});
