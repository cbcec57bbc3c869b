import { expect, LONG_NAME, test } from './support/fixtures';

test('a guest', async ({ page, device, captureScene }) => {
  await page.goto('/account');
  await expect(page.getByText('Guest')).toBeVisible();
  await captureScene('guest');

  await page.getByRole('button', { name: 'Sign in or sign up' }).click();
  await captureScene('sign-in');

  await page.getByRole('radio', { name: 'Sign up' }).click();
  await page.getByRole('button', { name: 'Create account' }).click();
  await captureScene('sign-up-invalid');

  await page.getByRole('radio', { name: 'Sign in' }).click();
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await device.goOffline();
  await page.getByLabel('Email').last().fill('maya@example.com');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('alert').last()).toBeVisible();
  await captureScene('reset-offline');

  await page.getByRole('button', { name: 'I already have a code' }).click();
  await captureScene('reset-code');
});

test('a user with the longest name', async ({ page, api, device, captureScene }) => {
  await device.storeSession(await api.signUp({ displayName: LONG_NAME.slice(0, 40) }));
  await page.goto('/account');
  await expect(page.getByText('Your data')).toBeVisible();
  await captureScene('full');

  await page.getByRole('button', { name: /^Display name/ }).click();
  await captureScene('display-name');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Delete account' }).click();
  await captureScene('delete');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Password' }).click();
  await captureScene('password');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'About Studshelf' }).click();
  await captureScene('about');
});
