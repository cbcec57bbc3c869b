import { readFile } from 'node:fs/promises';

import { listCopies, pushCopies } from './support/copies';
import { expect, test } from './support/fixtures';

test('a parts check resumes offline and its result reaches the collection', async ({
  page,
  api,
  account,
  device,
}) => {
  await pushCopies(account, [{ itemId: (await api.findItem('10497-1')).id, wearGrade: 2 }]);
  await page.goto('/collection');
  await page.getByRole('button', { name: /^Wear 2/ }).click();
  await page.getByRole('button', { name: /^Check parts/ }).click();
  await page.getByRole('checkbox', { name: 'Have all Blue Brick 1 x 3' }).click();
  await expect(page.getByText('20 of 43 pieces checked')).toBeVisible();

  await device.goOffline();
  await page.reload();
  await expect(page.getByText('20 of 43 pieces checked')).toBeVisible();
  await page.getByRole('button', { name: /^Brick 2 x 4/ }).click();
  await page.getByRole('button', { name: 'Decrease Pieces you have' }).click();
  await page.getByRole('button', { name: 'Mark 2 missing' }).click();
  await page.getByRole('button', { name: 'Finish check' }).click();
  await page.getByRole('button', { name: /^The rest are there/ }).click();
  await expect(page.getByText('2 pieces added to Missing parts')).toBeVisible();

  await page.goto('/collection');
  await expect(page.getByRole('button', { name: /^Wear 2/ })).toContainText('2 missing');
  await device.goOnline();
  await expect
    .poll(() => listCopies(account))
    .toMatchObject([{ completeness: 'incomplete', missingParts: [{ colorId: 4, quantity: 2 }] }]);
});

test('the missing parts of all copies export as one wanted list', async ({
  page,
  api,
  account,
}) => {
  const missingParts = [{ itemId: (await api.findItem('3001')).id, colorId: 4, quantity: 2 }];
  const copy = {
    itemId: (await api.findItem('10497-1')).id,
    completeness: 'incomplete',
    missingParts,
  };
  await pushCopies(account, [copy, copy]);
  await page.goto('/collection');
  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Missing parts/ }).click();
  await expect(page.getByText('4 pieces from 2 copies')).toBeVisible();

  await page.getByRole('button', { name: 'Export as a wanted list' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export', exact: true }).click();

  expect(await readFile(await (await download).path(), 'utf8')).toMatch(
    /<ITEMID>3001<\/ITEMID>.*<MINQTY>4<\/MINQTY>/s,
  );
});
