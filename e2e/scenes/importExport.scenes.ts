import { pickFiles } from '../support/photos';
import { expect, LONG_NAME, test } from './support/fixtures';

const SPREADSHEET = {
  name: 'my-sets.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(
    `Set no;Price paid;Location\n10497;89,99;Loft\n21318;150,00;Study\n${LONG_NAME};1,00;Loft`,
  ),
};

test('an import', async ({ page, account, network, captureScene }) => {
  await page.goto('/import');
  await expect(page.getByText('Bring your collection with you')).toBeVisible();
  await captureScene('import');

  await network.failRequests('/imports/collection');
  await pickFiles(page, 'Choose a file', SPREADSHEET);
  await captureScene('import-error');

  await network.removeStubs();
  await pickFiles(page, 'Choose a file', SPREADSHEET);
  await expect(page.getByRole('button', { name: 'EUR' })).toBeVisible();
  await captureScene('import-question');
  await page.getByRole('button', { name: 'EUR' }).click();
  await captureScene('import-preview');
  await page.getByRole('button', { name: 'Import 2 copies' }).click();
  await expect(page.getByText('Import finished')).toBeVisible();
  await captureScene('import-finished');
});

test('an export', async ({ page, device, demoAccount, captureScene }) => {
  await page.goto('/export');
  await expect(page.getByText('Inventory report')).toBeVisible();
  await captureScene('export');

  await device.goOffline();
  await captureScene('export-offline');
});

test('an export of an empty collection', async ({ page, account, captureScene }) => {
  await page.goto('/export');
  await expect(page.getByText('Nothing to export yet')).toBeVisible();
  await captureScene('export-empty');
});
