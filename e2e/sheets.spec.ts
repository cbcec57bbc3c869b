import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

/** A touch drag that starts at the center of `target`. A positive `distance` is downwards. */
async function dragVertically(page: Page, target: Locator, distance: number) {
  await target.hover();
  const box = await target.boundingBox();
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  const cdpSession = await page.context().newCDPSession(page);
  const stepCount = 10;

  await cdpSession.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x, y }],
  });
  for (let step = 1; step <= stepCount; step++) {
    const touchPoints = [{ x, y: y + (distance * step) / stepCount }];
    await cdpSession.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await cdpSession.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.use({ viewport: { width: 360, height: 640 }, contextOptions: { reducedMotion: 'reduce' } });

test('a sheet closes when its title is dragged down', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Theme' }).click();

  await dragVertically(page, page.getByRole('heading', { name: 'Filters' }), 480);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('dragging content that fits closes the sheet and presses nothing', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: /^Sort by/ }).click();

  await dragVertically(page, page.getByRole('radio', { name: 'Newest' }), 220);

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Sort by: Best match' })).toBeVisible();
});

test('the Year chip opens the filters at the years', async ({ page }) => {
  await page.goto('/');

  await page.getByRole('button', { name: 'Year' }).click();

  await expect(page.getByRole('button', { name: 'This year' })).toBeInViewport();
});

test('dragging content that overflows scrolls it', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Theme' }).click();

  await dragVertically(page, page.getByRole('radio', { name: 'Creator' }), -200);

  await expect(page.getByRole('button', { name: 'This year' })).toBeInViewport();
});
