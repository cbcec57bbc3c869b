import path from 'node:path';

import { addPhotos, pickFiles, SAMPLE_MOC_DIRECTORY } from '../support/photos';
import { expect, LONG_NAME, test } from './support/fixtures';

const PDF_PATH = path.join(SAMPLE_MOC_DIRECTORY, '../harbour-tugboat/instructions.pdf');

const getButton = (page, name: string | RegExp) => page.getByRole('button', { name });

test('seeded MOCs', async ({ page, demoAccount, captureScene }) => {
  await page.goto('/mocs');
  await expect(page.getByText('Published', { exact: true }).first()).toBeVisible();
  await captureScene('full');

  await page.getByText('Published', { exact: true }).first().click();
  await captureScene('editor');

  await getButton(page, 'Open photo 2').click();
  await captureScene('photo-sheet');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await getButton(page, /^See the whole list/).click();
  await captureScene('parts-list');
  await getButton(page, 'Done').click();

  await getButton(page, 'Delete').click();
  await captureScene('delete');
});

test('a new MOC', async ({ page, account, device, captureScene }) => {
  const publishSwitch = page.getByRole('switch', { name: 'Publish to the gallery' });
  await page.goto('/mocs');
  await expect(page.getByText('No MOCs yet')).toBeVisible();
  await captureScene('empty');

  await getButton(page, 'New MOC').click();
  await captureScene('new');

  await page.getByRole('textbox', { name: 'Title' }).fill(LONG_NAME.slice(0, 80));
  await getButton(page, 'Add part').click();
  await page.getByRole('searchbox').fill('3001');
  await page.getByText('Brick 2 x 4', { exact: true }).click();
  await page.getByRole('searchbox', { name: 'Search colours' }).fill('yellow');
  await page.getByRole('radio', { name: 'Yellow', exact: true }).click();
  await captureScene('part-sheet');
  await getButton(page, 'Add to list').click();

  await getButton(page, 'Add a PDF or images').click();
  await pickFiles(page, 'Choose a PDF', PDF_PATH);
  await publishSwitch.click();
  await page.getByText('Add at least one photo to publish.').scrollIntoViewIfNeeded();
  await captureScene('publishing-blocked');

  await addPhotos(page, 2);
  await expect(page.getByText('2/20')).toBeVisible();
  await publishSwitch.click();
  await captureScene('community-rules');

  await device.goOffline();
  await getButton(page, 'Accept the rules').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('This change has not reached the gallery yet')).toBeVisible();
  await captureScene('offline');

  await page.goto('/account/sync');
  await expect(page.getByText('Waiting to sync')).toBeVisible();
  await captureScene('sync-pending');
});

test('a refused MOC', async ({ page, account, network, captureScene }) => {
  await network.failRequests('/media', 415, 'unsupported_media_type');
  await page.goto('/my-mocs/new');
  await page.getByRole('textbox', { name: 'Title' }).fill('Dockside Crane');
  await addPhotos(page, 1);
  await expect(page.getByText('1/20')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(page.getByText('MOC saved')).toBeVisible();

  await page.goto('/account/sync');
  await expect(getButton(page, 'Retry all')).toBeVisible();
  await captureScene('sync-failed');

  await page.getByText('Dockside Crane').click();
  await captureScene('editor-failed');
});

test('a MOC that was taken down', async ({ page, demoAccount, network, captureScene }) => {
  const takedown = { visibility: 'private', takenDownAt: '2026-03-04T12:00:00.000Z' };
  await network.transformResponses('/mocs', (body) => ({
    ...body,
    records: body.records.map((moc) => ({ ...moc, ...takedown })),
  }));
  await page.goto('/mocs');
  await page.getByText('Gull Rock Lighthouse').click();
  await page.getByText(/^This MOC broke/).scrollIntoViewIfNeeded();
  await captureScene('taken-down');
});
