import { expect, test } from './support/fixtures';

test.use({ hasSeenWelcome: false });

test('slides', async ({ page, captureScene }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Skip' })).toBeVisible();
  await captureScene('slide-1');

  await page.getByRole('button', { name: 'Next' }).click();
  await captureScene('slide-2');

  await page.getByRole('button', { name: 'Next' }).click();
  await captureScene('slide-3');
});

test('an unknown link', async ({ page, captureScene }) => {
  await page.goto('/no-such-screen');
  await expect(page.getByText('This link leads nowhere')).toBeVisible();
  await captureScene('not-found');
});
