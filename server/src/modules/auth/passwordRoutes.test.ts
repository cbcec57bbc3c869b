import { addMinutes } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { createApiClient, TEST_PASSWORD } from '../../testing/apiClient';
import { startTestServer } from '../../testing/testServer';

const NEW_PASSWORD = 'a different password';
const CODE_PATTERN = /\b[A-Z\d]{4}-[A-Z\d]{4}\b/;

const server = await startTestServer();
const serverWithoutMail = await startTestServer({ dependencies: { mailer: null } });

function signIn(email, password) {
  return server.guest.post('/auth/signin', { email, password });
}

async function requestResetCode(email) {
  await server.guest.post('/auth/password-reset', { email });
  return server.sentMail.findLast((message) => message.to === email).text.match(CODE_PATTERN)[0];
}

function confirmReset(email, code) {
  return server.guest.post('/auth/password-reset/confirm', {
    email,
    code,
    newPassword: NEW_PASSWORD,
  });
}

describe('PUT /me/password', () => {
  const passwordChange = { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD };

  it('replaces the password', async () => {
    const user = await server.signUp();

    await user.put('/me/password', passwordChange);

    expect((await signIn(user.email, TEST_PASSWORD)).status).toBe(401);
    expect((await signIn(user.email, NEW_PASSWORD)).status).toBe(200);
  });

  it('ends only the other sessions', async () => {
    const user = await server.signUp();
    const otherDevice = createApiClient(
      server.url,
      (await signIn(user.email, TEST_PASSWORD)).body.token,
    );

    await user.put('/me/password', passwordChange);

    expect((await user.get('/me')).status).toBe(200);
    expect((await otherDevice.get('/me')).status).toBe(401);
  });

  it('refuses a wrong current password without a 401, which would sign the app out', async () => {
    const user = await server.signUp();

    const response = await user.put('/me/password', {
      ...passwordChange,
      currentPassword: 'wrong',
    });

    expect([response.status, response.body.error.code]).toEqual([403, 'password_incorrect']);
  });
});

describe('password reset', () => {
  it('sets a new password with the mailed code', async () => {
    const { email } = await server.signUp();

    await confirmReset(email, await requestResetCode(email));

    expect((await signIn(email, NEW_PASSWORD)).status).toBe(200);
  });

  it('accepts the code in lower case and without its hyphen', async () => {
    const { email } = await server.signUp();
    const code = await requestResetCode(email);

    const response = await confirmReset(email, code.toLowerCase().replace('-', ' '));

    expect(response.status).toBe(200);
  });

  it('ends existing sessions', async () => {
    const user = await server.signUp();

    await confirmReset(user.email, await requestResetCode(user.email));

    expect((await user.get('/me')).status).toBe(401);
  });

  it('refuses a code that was used', async () => {
    const { email } = await server.signUp();
    const code = await requestResetCode(email);
    await confirmReset(email, code);

    expect((await confirmReset(email, code)).body.error.code).toBe('invalid_reset_code');
  });

  it('refuses a code after 60 minutes', async () => {
    const { email } = await server.signUp();
    const code = await requestResetCode(email);

    server.clock.setTime(addMinutes(new Date(), 61));

    expect((await confirmReset(email, code)).body.error.code).toBe('invalid_reset_code');
  });

  it("refuses another account's code", async () => {
    const [owner, otherUser] = [await server.signUp(), await server.signUp()];
    await requestResetCode(otherUser.email);

    const response = await confirmReset(otherUser.email, await requestResetCode(owner.email));

    expect(response.body.error.code).toBe('invalid_reset_code');
  });

  it('responds to an unknown email as to a known one', async () => {
    const response = await server.guest.post('/auth/password-reset', {
      email: 'nobody@example.com',
    });

    expect(response.status).toBe(204);
  });

  it('says so when the server cannot send mail', async () => {
    const response = await serverWithoutMail.guest.post('/auth/password-reset', {
      email: 'ada@example.com',
    });

    expect(response.body.error.code).toBe('mail_unavailable');
  });

  it('accepts a code that the operator printed', async () => {
    const { email } = await server.signUp();
    const { stdout } = await server.runCommand('users', 'reset-password', email);

    expect((await confirmReset(email, stdout.match(CODE_PATTERN)[0])).status).toBe(200);
  });
});
