import { expect, test } from './support/fixtures';

test.use({ hasSeenWelcome: false });

test('three welcome slides lead to the tabs', async ({ page }) => {
  await page.goto('/');

  for (const title of [/Every copy/, /Know what/]) {
    await expect(page.getByRole('heading', { name: title })).toBeInViewport({ ratio: 1 });
    await page.getByRole('button', { name: 'Next' }).click();
  }
  await page.getByRole('button', { name: 'Get started' }).click();

  await expect(page.getByRole('tab')).toHaveCount(5);
});

test('skipped welcome slides stay away after a restart', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Skip' }).click();
  await expect(page.getByRole('tab', { name: 'Scanner' })).toBeVisible();

  await page.goto('/');

  await expect(page.getByRole('tab', { name: 'Scanner' })).toBeVisible();
});
