import { describe, expect, it } from 'vitest';

import { createMocWithPhoto } from '../../testing/testGallery';
import { startTestServer } from '../../testing/testServer';

const server = await startTestServer({ environment: { RATE_LIMIT_PER_MINUTE: '2' } });

describe('POST /mocs/:id/abuse-reports', () => {
  it('refuses a report about a private MOC', async () => {
    const moc = await createMocWithPhoto(await server.signUp(), { visibility: 'private' });
    const reporter = await server.signUp();

    expect((await reporter.post(`${moc.path}/abuse-reports`, { reason: 'spam' })).status).toBe(403);
  });

  it('is rate limited per user', async () => {
    const moc = await createMocWithPhoto(await server.signUp());
    const reporter = await server.signUp();
    const sendReport = () => reporter.post(`${moc.path}/abuse-reports`, { reason: 'spam' });

    const responses = [await sendReport(), await sendReport(), await sendReport()];

    expect(responses.map((response) => response.status)).toEqual([204, 204, 429]);
  });
});

describe('PUT /me/rules-acceptance', () => {
  it('keeps the time of the first acceptance', async () => {
    const user = await server.signUp();
    const { rulesAcceptedAt } = (await user.put('/me/rules-acceptance')).body;

    await user.put('/me/rules-acceptance');

    expect(rulesAcceptedAt).toEqual(expect.any(String));
    expect((await user.get('/me')).body.rulesAcceptedAt).toBe(rulesAcceptedAt);
  });
});
