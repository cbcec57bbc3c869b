import { expect, LONG_NAME, SIX_FIGURE_AMOUNT, test } from './support/fixtures';

const DETECTIVE_BOX = '6472866 249S3 13960369 025303';
const SECOND_DETECTIVE_BOX = '6471965 146R3 13960370 011842';
const HARPY_BOX = '6471963 146R3 13960371 007715';
const UNKNOWN_BOX = '6719402 412S6 17203381 004516';

test('a guest scans boxes', async ({ page, device, camera, captureScene }) => {
  await page.goto('/scanner');
  await expect(page.getByText('Find the square code')).toBeVisible();
  await captureScene('empty');

  await camera.showCode(UNKNOWN_BOX);
  await expect(page.getByText('Code not recognised')).toBeVisible();
  await captureScene('unknown');

  await camera.clearFrame();
  await device.goOffline();
  await page.getByRole('button', { name: 'Scan again' }).click();
  await captureScene('offline');

  for (const [index, text] of [DETECTIVE_BOX, SECOND_DETECTIVE_BOX, HARPY_BOX].entries()) {
    await camera.showCode(text);
    await expect(page.getByText(`${index + 1} scanned`)).toBeVisible();
  }
  await captureScene('match');

  await page.getByRole('button', { name: /^Scanned boxes/ }).click();
  await captureScene('tray');
});

test('long name and six-figure value', async ({ page, network, camera, captureScene }) => {
  await network.transformResponses('/catalog/bag-codes', (table) => ({
    ...table,
    items: table.items.map((entry) => ({
      ...entry,
      item: { ...entry.item, name: LONG_NAME },
      valueRanges: entry.valueRanges.map((range) => ({
        ...range,
        low: '123456.00',
        high: SIX_FIGURE_AMOUNT,
      })),
    })),
  }));
  await page.goto('/scanner');
  await camera.showCode(DETECTIVE_BOX);
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await captureScene('long-name');
});

test('series checklists', async ({ page, demoAccount, captureScene }) => {
  await page.goto('/series');
  await expect(page.getByText('Series 25')).toBeVisible();
  await captureScene('series-list');

  await page.getByRole('button', { name: /^Series 25/ }).click();
  await expect(page.getByText(/to find$/)).toBeVisible();
  await captureScene('series-checklist');
});

test('no code table', async ({ page, network, captureScene }) => {
  await network.failRequests('/catalog/bag-codes');
  await page.goto('/scanner');
  await expect(page.getByText("Couldn't load – retry")).toBeVisible();
  await captureScene('error');
});

test.describe('with camera permission denied', () => {
  test.use({ permissions: [] });

  test('explanation', async ({ page, captureScene }) => {
    await page.goto('/scanner');
    await expect(page.getByText('Camera access is off')).toBeVisible();
    await captureScene('denied');
  });
});
