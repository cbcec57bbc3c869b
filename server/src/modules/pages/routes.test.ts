import { describe, expect, it } from 'vitest';

import { TEST_PASSWORD } from '../../testing/apiClient';
import { createMocWithPhoto } from '../../testing/testGallery';
import { startTestServer } from '../../testing/testServer';

const server = await startTestServer({ environment: { RATE_LIMIT_PER_MINUTE: '3' } });

function submitDeletionForm(fields: Record<string, string>) {
  return fetch(`${server.url}/delete-account`, {
    method: 'POST',
    body: new URLSearchParams({ password: TEST_PASSWORD, confirmation: 'on', ...fields }),
  });
}

describe('the MOC page', () => {
  it('links to the MOC in the app', async () => {
    const moc = await createMocWithPhoto(await server.signUp());

    const page = await server.guest.get(`/m/${moc.id}`);

    expect(page.text).toContain(`href="studshelf://mocs/${moc.id}"`);
  });

  it("shows users' markup as text", async () => {
    const markup = '"><script>';
    const builder = await server.signUp({ displayName: markup });
    const moc = await createMocWithPhoto(builder, { title: markup, description: markup });

    const page = await server.guest.get(`/m/${moc.id}`);

    expect(page.text).toContain('<h1>&quot;&gt;&lt;script&gt;</h1>');
    expect(page.text).not.toContain('<script>');
  });

  it('says "not available" for a malformed id', async () => {
    const page = await server.guest.get('/m/42');

    expect(page).toMatchObject({ status: 404, text: expect.stringContaining('not available') });
  });
});

describe.each(['/privacy', '/rules', '/delete-account'])('%s', (path) => {
  it('gives the support address', async () => {
    expect((await server.guest.get(path)).text).toContain('mailto:support@example.com');
  });

  it('allows no script', async () => {
    const { headers } = await server.guest.get(path);

    expect(headers.get('content-security-policy')).toContain("default-src 'none'");
  });
});

describe('POST /delete-account', () => {
  it('deletes the account', async () => {
    const user = await server.signUp();

    await submitDeletionForm({ email: user.email });

    expect((await user.get('/me')).body.error.code).toBe('account_deleted');
  });

  it('shows the form again with the email after a wrong password', async () => {
    const user = await server.signUp();

    const response = await submitDeletionForm({ email: user.email, password: 'wrong password' });

    expect(response.status).toBe(401);
    expect(await response.text()).toContain(`value="${user.email}"`);
  });

  it('keeps the account without the confirmation', async () => {
    const user = await server.signUp();

    await submitDeletionForm({ email: user.email, confirmation: '' });

    expect((await user.get('/me')).status).toBe(200);
  });

  it('shares the limit on password attempts with sign-in', async () => {
    const { email } = await server.signUp();
    for (const password of ['first', 'second', 'third']) {
      await server.guest.post('/auth/signin', { email, password });
    }

    expect((await submitDeletionForm({ email })).status).toBe(429);
  });
});
