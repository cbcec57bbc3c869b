import { expect, it } from 'vitest';

import { parseConfig } from './config';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'mysql://user@127.0.0.1/studshelf',
  SESSION_SECRET: 's'.repeat(32),
};

it('listens on loopback by default', () => {
  expect(parseConfig(REQUIRED_SETTINGS)).toMatchObject({ HOST: '127.0.0.1', PORT: 4000 });
});

it('treats an empty variable as unset', () => {
  expect(parseConfig({ ...REQUIRED_SETTINGS, SMTP_URL: '' }).SMTP_URL).toBeUndefined();
});

it.each([
  [{ DATABASE_URL: undefined }, 'DATABASE_URL is required'],
  [{ SESSION_SECRET: 'short' }, 'SESSION_SECRET must have at least 32 characters'],
  [{ S3_BUCKET: 'media' }, 'S3_ENDPOINT must be set together with'],
  [{ SMTP_URL: 'smtp://127.0.0.1' }, 'SUPPORT_EMAIL is required'],
])('names the setting when given %o', (settings, expectedMessage) => {
  expect(() => parseConfig({ ...REQUIRED_SETTINGS, ...settings })).toThrow(expectedMessage);
});
