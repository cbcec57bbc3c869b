import { pushCopies } from '../support/copies';
import { expect, test } from './support/fixtures';

test('a parts check and its result', async ({ page, api, account, captureScene }) => {
  await pushCopies(account, [{ itemId: (await api.findItem('10497-1')).id, wearGrade: 2 }]);
  await page.goto('/missing-parts');
  await expect(page.getByText('No missing parts')).toBeVisible();
  await captureScene('missing-empty');

  await page.getByRole('button', { name: 'Open your collection' }).click();
  await page.getByRole('button', { name: /^Wear 2/ }).click();
  await page.getByRole('button', { name: /^Check parts/ }).click();
  await page.getByRole('checkbox', { name: 'Have all Blue Brick 1 x 3' }).click();
  await page.getByRole('button', { name: /^Brick 2 x 4/ }).click();
  await captureScene('check-count');
  await page.getByRole('button', { name: 'Mark 1 missing' }).click();
  await captureScene('check');
  await page.getByRole('button', { name: 'Finish check' }).click();
  await captureScene('check-finish');
  await page.getByRole('button', { name: /^The rest are missing/ }).click();
  await expect(page.getByText(/added to Missing parts/)).toBeVisible();

  await page.goto('/missing-parts');
  await expect(page.getByText(/from 1 copy/)).toBeVisible();
  await captureScene('missing');
  await page.getByRole('button', { name: 'Export as a wanted list' }).click();
  await captureScene('missing-export');
});

test('part coverage', async ({ page, api, device, demoAccount, network, captureScene }) => {
  const { id } = await api.findItem('10497-1');
  await page.goto(`/part-coverage?setId=${id}&name=Galaxy%20Explorer`);
  await expect(page.getByText(/^You have/)).toBeVisible();
  await captureScene('coverage');

  await device.goOffline();
  await page.getByRole('radio', { name: 'Any colour' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScene('coverage-offline');

  await network.suspendRequests(/part-coverage$/);
  await device.goOnline();
  await page.reload();
  await expect(page.getByText('Can I build it?')).toBeVisible();
  await captureScene('coverage-loading');
});
