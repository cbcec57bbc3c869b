import { expect, test } from './support/fixtures';

const DETECTIVE_BOX = '6472866 249S3 13960369 025303';
const UNKNOWN_BOX = '6719402 412S6 17203381 004516';

test("acceptance 2: a guest scans a box and sees the figure's card", async ({ page, camera }) => {
  await page.goto('/scanner');

  await camera.showCode(DETECTIVE_BOX);

  const card = page.getByRole('button', { name: /Film Noir Detective/ });
  await expect(card).toContainText(/Sealed: \$[\d.]+–[\d.]+ · \d+ sales · last \d+ days/);
  await card.click();
  await expect(page.getByRole('heading', { name: 'Film Noir Detective' }).first()).toBeVisible();
});

test('acceptance 3: an unknown code is shown as not recognised', async ({ page, camera }) => {
  await page.goto('/scanner');

  await camera.showCode(UNKNOWN_BOX);

  await expect(page.getByText('Code not recognised')).toBeVisible();
  await expect(page.getByText(UNKNOWN_BOX)).toBeVisible();
});

test('"Search manually" starts a new search', async ({ page, camera }) => {
  await page.goto('/?q=galaxy&type=part');
  await page.getByRole('tab', { name: 'Scanner' }).click();
  await camera.showCode(UNKNOWN_BOX);

  await page.getByRole('button', { name: 'Search manually' }).click();

  await expect(page.getByRole('searchbox')).toBeFocused();
  await expect(page.getByRole('searchbox')).toBeEmpty();
  await expect(page.getByRole('radio', { name: 'All' })).toBeChecked();
});

test.describe('with camera permission denied', () => {
  test.use({ permissions: [] });

  test('acceptance 4: the Scanner explains and opens the settings', async ({ page }) => {
    await page.goto('/scanner');
    await expect(page.getByText('Camera access is off')).toBeVisible();

    const settingsLaunch = page.waitForEvent(
      'console',
      (message) => message.text() === 'Opened the app settings',
    );
    await page.getByRole('button', { name: 'Open settings' }).click();

    await settingsLaunch;
  });
});

test('the first scan works offline, after a restart', async ({ page, device, camera }) => {
  await page.goto('/series');
  await expect(page.getByText('Series 25')).toBeVisible();
  await device.goOffline();
  await page.goto('/');

  await page.getByRole('tab', { name: 'Scanner' }).click();
  await camera.showCode(DETECTIVE_BOX);

  await expect(page.getByRole('button', { name: /Film Noir Detective/ })).toBeVisible();
});

test('a launch stores the codes without the Scanner being opened', async ({
  page,
  device,
  camera,
}) => {
  const tableResponse = page.waitForResponse(/\/catalog\/bag-codes/);
  await page.goto('/');
  await (await tableResponse).finished();
  await device.goOffline();

  await page.getByRole('tab', { name: 'Scanner' }).click();
  await camera.showCode(DETECTIVE_BOX);

  await expect(page.getByRole('button', { name: /Film Noir Detective/ })).toBeVisible();
});
