import { expect, test } from './support/fixtures';

test('an unknown link offers the catalogue', async ({ page }) => {
  await page.goto('/no/such/route');

  await expect(page.getByRole('button', { name: 'Open the catalogue' })).toBeVisible();
});
