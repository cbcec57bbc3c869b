import { expect, LONG_NAME, test } from './support/fixtures';

test('results', async ({ page, captureScene }) => {
  await page.goto('/');
  await expect(page.getByText(/pieces$/).first()).toBeVisible();
  await captureScene('full');
});

test('loading', async ({ page, network, captureScene }) => {
  await network.suspendRequests('/catalog');
  await page.goto('/');
  await expect(page.getByRole('searchbox')).toBeVisible();
  await captureScene('loading');
});

test('long name', async ({ page, network, captureScene }) => {
  await network.transformResponses('/catalog', (body) => ({
    ...body,
    items: body.items.map((item) => ({ ...item, name: LONG_NAME })),
  }));
  await page.goto('/');
  await expect(page.getByText(LONG_NAME).first()).toBeVisible();
  await captureScene('long-name');
});
