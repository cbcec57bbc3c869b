import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { TEST_PASSWORD } from '../../testing/apiClient';
import { startTestServer } from '../../testing/testServer';
import { findUserByEmail } from './repository';

const server = await startTestServer();

function buildSignUp(fields = {}) {
  return {
    email: `${randomUUID()}@example.com`,
    password: TEST_PASSWORD,
    displayName: 'Ada',
    ...fields,
  };
}

describe('POST /auth/signup', () => {
  it('returns a token that authenticates the new user', async () => {
    const user = await server.signUp({ displayName: 'Zoë 🧱' });

    const response = await user.get('/me');

    expect(response.body).toMatchObject({ id: user.id, displayName: 'Zoë 🧱' });
  });

  it('trims and lowercases the email', async () => {
    const response = await server.guest.post(
      '/auth/signup',
      buildSignUp({ email: ' Ada@Example.COM ' }),
    );

    expect(response.body.user.email).toBe('ada@example.com');
  });

  it('stores the password as an argon2id hash', async () => {
    const user = await server.signUp();

    const storedUser = await findUserByEmail(server.dependencies.database, user.email);

    expect(storedUser?.passwordHash).toMatch(/^\$argon2id\$/);
  });

  it('refuses an email that has an account', async () => {
    const { email } = await server.signUp();

    const response = await server.guest.post(
      '/auth/signup',
      buildSignUp({ email: email.toUpperCase() }),
    );

    expect([response.status, response.body.error.code]).toEqual([409, 'email_taken']);
  });

  it.each([
    ['email', 'not an email'],
    ['password', '7 chars'],
    ['displayName', 'A'],
    ['displayName', 'A'.repeat(41)],
  ])('names the field when %s is "%s"', async (field, value) => {
    const response = await server.guest.post('/auth/signup', buildSignUp({ [field]: value }));

    expect([response.status, Object.keys(response.body.error.fields)]).toEqual([400, [field]]);
  });

  it('refuses an objectionable display name', async () => {
    const response = await server.guest.post('/auth/signup', buildSignUp({ displayName: 'fuck' }));

    expect(response.body.error.code).toBe('objectionable_text');
  });
});

describe('POST /auth/signin', () => {
  it('returns the account for the right password', async () => {
    const { id, email } = await server.signUp();

    const response = await server.guest.post('/auth/signin', { email, password: TEST_PASSWORD });

    expect(response.body.user.id).toBe(id);
  });

  it('accepts a password whose accents are encoded differently', async () => {
    const signUp = buildSignUp({ password: 'café corner'.normalize('NFC') });
    await server.guest.post('/auth/signup', signUp);

    const response = await server.guest.post('/auth/signin', {
      email: signUp.email,
      password: signUp.password.normalize('NFD'),
    });

    expect(response.status).toBe(200);
  });

  it('responds alike to an unknown email and a wrong password', async () => {
    const { email } = await server.signUp();

    const wrongPassword = await server.guest.post('/auth/signin', { email, password: 'wrong' });
    const unknownEmail = await server.guest.post('/auth/signin', buildSignUp());

    expect([wrongPassword.status, unknownEmail.status]).toEqual([401, 401]);
    expect(unknownEmail.body.error).toEqual({
      ...wrongPassword.body.error,
      requestId: expect.any(String),
    });
  });
});

describe('POST /auth/signout', () => {
  it('leaves the same account signed in on another device', async () => {
    const user = await server.signUp();
    const { body } = await server.guest.post('/auth/signin', {
      email: user.email,
      password: TEST_PASSWORD,
    });

    await server.guest.request('POST', '/auth/signout', {
      headers: { authorization: `Bearer ${body.token}` },
    });

    expect((await user.get('/me')).status).toBe(200);
  });
});
