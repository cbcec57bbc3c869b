import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { listCopies, pushCopies } from './support/copies';
import { expect, test } from './support/fixtures';
import { pickFiles } from './support/photos';

function chooseFile(page: Page, content: string | Buffer) {
  const file = { name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  return pickFiles(page, 'Choose a file', file);
}

async function downloadFile(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  return readFile(await (await download).path());
}

test('a spreadsheet is imported once its questions are answered', async ({ page, account }) => {
  await page.goto('/import');
  await chooseFile(page, 'Set no;Price paid;Bought on;Location\n10497;89,99;01.02.2024;Küche');

  await page.getByRole('button', { name: 'Day first' }).click();
  await page.getByRole('button', { name: 'EUR' }).click();
  await page.getByRole('button', { name: 'Import 1 copy' }).click();

  await expect
    .poll(() => listCopies(account))
    .toMatchObject([
      {
        purchasePrice: '89.99',
        purchaseCurrency: 'EUR',
        purchaseDate: '2024-02-01',
        location: 'Küche',
      },
    ]);
});

test('an import of pasted numbers can be undone', async ({ page, account }) => {
  await page.goto('/import');
  await page.getByLabel('Or paste set numbers').fill('10497, 21318,');
  await page.getByRole('button', { name: 'Preview these sets' }).click();
  await page.getByRole('button', { name: 'Import 2 copies' }).click();
  await expect.poll(() => listCopies(account)).toHaveLength(2);

  await page.getByRole('button', { name: 'Undo import' }).click();

  await expect.poll(() => listCopies(account)).toHaveLength(0);
});

test('an unknown number is corrected by searching the catalogue', async ({ page, account }) => {
  await page.goto('/import');
  await chooseFile(page, 'Number,Qty\nunknown,1');

  await page.getByRole('button', { name: 'Search: unknown' }).click();
  await page.getByRole('button', { name: 'Search the catalogue' }).click();
  await page.getByRole('searchbox').fill('10497');
  await page.getByRole('button', { name: /Galaxy Explorer/ }).click();
  await page.getByRole('button', { name: 'Use this' }).click();
  await page.getByRole('button', { name: 'Import 1 copy' }).click();

  await expect.poll(() => listCopies(account)).toMatchObject([{ item: { number: '10497-1' } }]);
});

test('importing an export into the same account adds nothing', async ({ page, account, api }) => {
  await pushCopies(account, [{ itemId: (await api.findItem('10497-1')).id }]);
  await page.goto('/export');
  const exportedFile = await downloadFile(page, 'Export CSV');

  await page.goto('/import');
  await chooseFile(page, exportedFile);

  await expect(page.getByRole('heading', { name: 'Already yours' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
});

test('the inventory report has the cover photo and the value', async ({ page, account, api }) => {
  const [copyId] = await pushCopies(account, [{ itemId: (await api.findItem('10497-1')).id }]);
  const photo = await readFile('dev/sample-data/mocs/retro-rocket/photo-1.jpg');
  const form = new FormData();
  form.set('id', randomUUID());
  form.set('ownerType', 'copy');
  form.set('ownerId', copyId);
  form.set('mediaRole', 'photo');
  form.set('file', new File([photo], 'photo.jpg'));
  await account.http.post('/media', form);
  await page.goto('/export');

  await page.setContent((await downloadFile(page, 'Create PDF')).toString());

  const row = page.getByRole('row', { name: /Galaxy Explorer/ });
  await expect(row).toContainText(/\$\d+–\d+/);
  await expect(row.locator('img')).toHaveJSProperty('naturalWidth', 240);
});

test('an LDraw model fills the parts list of a MOC', async ({ page, account }) => {
  await page.goto('/my-mocs/new');
  await page.getByLabel('Title').fill('Gate');
  await page.getByRole('button', { name: 'Import CSV' }).click();
  await chooseFile(page, await readFile('server/src/modules/imports/fixtures/gate.mpd'));

  await page.getByRole('button', { name: 'Add 7 parts' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(async () => (await account.http.get('/mocs')).data.records[0]?.parts)
    .toHaveLength(4);
});
