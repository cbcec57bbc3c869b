import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { expect, test } from './support/fixtures';
import { addPhotos, pickFiles, SAMPLE_MOC_DIRECTORY } from './support/photos';
import { publishMoc } from './support/publishMoc';

const createTitle = () => `Crane ${randomUUID().slice(0, 8)}`;
const getPublishSwitch = (page) => page.getByRole('switch', { name: 'Publish to the gallery' });
const pressSave = (page) => page.getByRole('button', { name: 'Save' }).click();
const fetchMoc = async (account) => (await account.http.get('/mocs')).data.records[0];

async function startNewMoc(page, title: string) {
  await page.goto('/mocs');
  await page.getByRole('button', { name: 'New MOC' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
}

async function addPhotoAndPublish(page) {
  await addPhotos(page, 1);
  await expect(page.getByText('1/20')).toBeVisible();
  await getPublishSwitch(page).click();
  await page.getByRole('button', { name: /agree|accept/i }).click();
  await pressSave(page);
}

test('acceptance check 9: a MOC needs a photo, and then reaches the gallery', async ({
  page,
  account: _account,
  secondDevice,
}) => {
  const title = createTitle();
  await startNewMoc(page, title);

  await getPublishSwitch(page).click();
  await expect(page.getByText('Add at least one photo to publish.')).toBeVisible();
  await expect(getPublishSwitch(page)).not.toBeChecked();

  await addPhotoAndPublish(page);
  await expect(page.getByText('Published to the gallery')).toBeVisible();
  await secondDevice.page.goto('/gallery');
  await expect(secondDevice.page.getByText(title)).toBeVisible();
});

test('acceptance check 10: an unpublished MOC leaves the gallery', async ({
  page,
  account: _account,
  secondDevice: { page: guestPage },
}) => {
  const title = createTitle();
  await startNewMoc(page, title);
  await addPhotoAndPublish(page);
  await expect(page.getByText('Published to the gallery')).toBeVisible();
  await guestPage.goto('/gallery');
  await guestPage.getByText(title).click();
  await expect(guestPage.getByRole('heading', { name: title })).toBeVisible();

  await page.getByText(title).click();
  await getPublishSwitch(page).click();
  await pressSave(page);
  await expect(page.getByText('Removed from the gallery')).toBeVisible();

  await guestPage.reload();
  await expect(guestPage.getByText(/not available/i)).toBeVisible();
  await guestPage.goto('/gallery');
  await expect(guestPage.getByText('Corner Bakery')).toBeVisible();
  await expect(guestPage.getByText(title)).toBeHidden();
});

test('a MOC published offline reaches the gallery after reconnecting', async ({
  page,
  device,
  api,
  account,
}) => {
  await startNewMoc(page, createTitle());
  await device.goOffline();

  await addPhotoAndPublish(page);
  await expect(page.getByText('This change has not reached the gallery yet')).toBeVisible();

  await device.goOnline();
  await expect(page.getByText('This change has not reached the gallery yet')).toBeHidden();
  const { id } = await fetchMoc(account);
  expect((await api.guestHttp.get(`/mocs/${id}`)).status).toBe(200);
});

test('a part found by search is saved with its colour and quantity', async ({ page, account }) => {
  await startNewMoc(page, createTitle());

  await page.getByRole('button', { name: 'Add part' }).click();
  await page.getByRole('searchbox').fill('3001');
  await page.getByText('Brick 2 x 4', { exact: true }).click();
  await page.getByRole('searchbox', { name: 'Search colours' }).fill('yellow');
  await page.getByRole('radio', { name: 'Yellow', exact: true }).click();
  await page.getByRole('textbox', { name: 'Quantity', exact: true }).fill('36');
  await page.getByRole('button', { name: 'Add to list' }).click();
  await pressSave(page);

  await expect
    .poll(async () => (await fetchMoc(account))?.parts)
    .toMatchObject([{ item: { number: '3001' }, colorId: 14, quantity: 36 }]);
});

test('a CSV file fills the parts list', async ({ page, account: _account }) => {
  await startNewMoc(page, createTitle());

  await page.getByRole('button', { name: 'Import CSV' }).click();
  await pickFiles(page, 'Choose a file', path.join(SAMPLE_MOC_DIRECTORY, 'parts.csv'));
  await page.getByRole('button', { name: /^(Add|Import) \d/ }).click();
  await pressSave(page);

  await expect(page.getByText('288 parts · No photos')).toBeVisible();
});

test('closing the editor with unsaved changes asks first', async ({ page, account: _account }) => {
  await startNewMoc(page, 'Half written');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Half written');
});

test('Edit on the detail returns to the editor that opened it', async ({ page, account }) => {
  const { id } = await publishMoc(account, { title: createTitle() });
  await page.goto(`/my-mocs/${id}`);
  await page.getByRole('textbox', { name: 'Description' }).fill('Half written');

  await page.getByRole('button', { name: 'View MOC' }).click();
  await page.getByRole('button', { name: 'Edit' }).click();

  await expect(page.getByRole('textbox', { name: 'Description' })).toHaveValue('Half written');
});
