import { readFile } from 'node:fs/promises';

import { pushCopies } from './support/copies';
import { expect, test } from './support/fixtures';

test("a set's detail shows the share of its parts that the collector owns", async ({
  page,
  api,
  account,
}) => {
  await pushCopies(account, [
    { itemId: (await api.findItem('3622')).id, colorId: 1, quantity: 20 },
    { itemId: (await api.findItem('3001')).id, colorId: 0, quantity: 4 },
  ]);
  await page.goto(`/items/${(await api.findItem('10497-1')).id}`);

  await page.getByRole('button', { name: /You have 46% of the parts/ }).click();
  await expect(page.getByText('Need 4')).toBeVisible();
  await page.getByRole('radio', { name: 'Any colour' }).click();
  await expect(page.getByText('You have 55% of the parts')).toBeVisible();

  await page.getByRole('button', { name: 'Export as a wanted list' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export', exact: true }).click();
  const wantedList = await readFile(await (await download).path(), 'utf8');
  expect(wantedList.match(/<ITEM>/g)).toHaveLength(3);
});

test('the share follows a copy that is added and then kept built', async ({
  page,
  api,
  account,
}) => {
  await page.goto(`/items/${(await api.findItem('10497-1')).id}`);
  await expect(page.getByText('You have 0% of the parts')).toBeVisible();
  await page.getByRole('button', { name: 'Add copy' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('You have all the parts')).toBeVisible();

  const { data } = await account.http.get('/copies');
  await page.goto(`/copies/${data.records[0].id}`);
  await page.getByRole('switch', { name: 'Keep built' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Changes saved')).toBeVisible();
  await page.goto(`/items/${data.records[0].itemId}`);

  await expect(page.getByText('You have 0% of the parts')).toBeVisible();
});
