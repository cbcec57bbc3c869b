import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

async function submitSignIn(page: Page, { email, password }) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

async function confirmAction(page: Page, rowName: string, buttonName: string) {
  await page.getByRole('button', { name: rowName }).click();
  await page.getByRole('dialog').getByRole('button', { name: buttonName }).click();
}

async function pushRecord(account, path: string, fields: object) {
  const record = { id: randomUUID(), updatedAt: new Date().toISOString(), ...fields };
  await account.http.put(path, { records: [record] });
}

test('acceptance 12: after deleting the account, the same login starts empty', async ({
  page,
  api,
  account,
}) => {
  await pushRecord(account, '/copies', { itemId: (await api.findItem('10497-1')).id });
  await pushRecord(account, '/mocs', { title: 'Harbour crane' });
  await page.goto('/');
  await page.getByRole('button', { name: 'Account' }).click();
  await expect(page.getByLabel('Copies: 1')).toBeVisible();
  await expect(page.getByLabel('MOCs: 1')).toBeVisible();

  await confirmAction(page, 'Delete account', 'Delete forever');
  await page.getByRole('button', { name: 'Sign in or sign up' }).click();
  await submitSignIn(page, account);
  await page.getByRole('button', { name: 'Create an account with this email' }).click();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Maya Holt');
  await page.getByRole('button', { name: 'Create account' }).click();
  await expect(page.getByText(account.email)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('tab', { name: 'Collection' }).click();
  await expect(page.getByText('Your collection is empty')).toBeVisible();
  await page.getByRole('tab', { name: 'My MOCs' }).click();
  await expect(page.getByText('No MOCs yet')).toBeVisible();
});

test('a session survives a restart without a connection', async ({ page, api, device }) => {
  const account = await api.signUp();
  await page.goto('/account');
  await page.getByRole('button', { name: 'Sign in or sign up' }).click();
  await submitSignIn(page, account);
  await expect(page.getByText(account.email)).toBeVisible();

  await device.goOffline();
  await page.reload();

  await expect(page.getByText(account.email)).toBeVisible();
});

test('a new display name reaches the server', async ({ page, account }) => {
  await page.goto('/account');

  await page.getByRole('button', { name: 'Display name' }).click();
  await page.getByRole('textbox', { name: 'Display name' }).fill('  Tomas Reyl ');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Display name' })).toContainText('Tomas Reyl');
  expect((await account.http.get('/me')).data.displayName).toBe('Tomas Reyl');
});

test("a guest's currency survives a restart", async ({ page }) => {
  await page.goto('/account');
  await page.getByRole('button', { name: 'Currency' }).click();
  await page.getByRole('radio', { name: 'Euro' }).click();
  await expect(page.getByRole('button', { name: 'Currency' })).toContainText('EUR');

  await page.reload();

  await expect(page.getByRole('button', { name: 'Currency' })).toContainText('EUR');
});

test('signing out revokes the token', async ({ page, account }) => {
  await page.goto('/account');

  await confirmAction(page, 'Sign out', 'Sign out');

  await expect(page.getByRole('button', { name: 'Sign in or sign up' })).toBeVisible();
  await expect
    .poll(async () => (await account.http.get('/me', { validateStatus: null })).status)
    .toBe(401);
});

test('changing the password opens the sign-in prompt on another device', async ({
  page,
  api,
  account,
  secondDevice,
}) => {
  await secondDevice.storeSession(await api.signIn(account));
  await page.goto('/account/password');
  await page.getByLabel('Current password').fill(account.password);
  await page.getByLabel('New password').fill('a longer password');
  await page.getByRole('button', { name: 'Change password' }).click();
  await expect(page.getByText('Password changed')).toBeVisible();

  await secondDevice.page.goto('/');

  await expect(secondDevice.page.getByText('You were signed out')).toBeVisible();
});

test('a device learns that its account was deleted elsewhere', async ({ page, account }) => {
  await account.http.delete('/me');

  await page.goto('/');

  await expect(page.getByText('Your account was deleted')).toBeVisible();
});

test('a reset code sets a new password and signs in', async ({ page, api }) => {
  const { email } = await api.signUp();
  const commandOutput = await api.runCommand('users', 'reset-password', email);
  const [code] = /\b[A-Z\d]{4}-[A-Z\d]{4}\b/.exec(commandOutput);
  await page.goto('/account');
  await page.getByRole('button', { name: 'Sign in or sign up' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);

  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('button', { name: 'I already have a code' }).click();
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await page.getByLabel('New password').fill('a longer password');
  await page.getByRole('button', { name: 'Save and sign in' }).click();

  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
});
