import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';

import { createCrashReporter } from './crashReporter';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
// The SDK starts cleanup intervals, some of them on import, which would outlive this file.
jest.mock('@sentry/react-native', () => {
  jest.spyOn(globalThis, 'setInterval').mockImplementation();
  return jest.requireActual('@sentry/react-native');
});

const DSN = 'https://key@sentry.example.com/1';

/** Runs the real SDK, with `fetch` replaced so that nothing leaves the process. */
function startReporter(dsn) {
  const fetchMock = jest.spyOn(globalThis, 'fetch').mockImplementation(async () => new Response());
  fetchMock.mockClear();
  async function readSentText() {
    await Sentry.flush();
    return fetchMock.mock.calls.map(([, request]) => request.body).join('\n');
  }
  return { reporter: createCrashReporter(dsn), fetchMock, readSentText };
}

it('sends nothing without a DSN', async () => {
  const { reporter, readSentText } = startReporter(undefined);

  reporter.reportError(new Error('render failed'));

  expect(await readSentText()).toBe('');
});

it('sends an error with the user id', async () => {
  const { reporter, readSentText } = startReporter(DSN);
  reporter.setUserId('user-1');

  reporter.reportError(new Error('render failed'));

  const sentText = await readSentText();
  expect(sentText).toContain('render failed');
  expect(sentText).toContain('"user":{"id":"user-1"}');
});

it('names the app version and the platform', async () => {
  const { reporter, readSentText } = startReporter(DSN);

  reporter.reportError(new Error('render failed'));

  expect(await readSentText()).toContain(`"release":"studshelf@1.2.3","dist":"${Platform.OS}"`);
});

it('sends a failed synchronization with its record type and error code', async () => {
  const { reporter, readSentText } = startReporter(DSN);

  reporter.reportSyncFailure({ recordType: 'copy', errorCode: 'unknown_item' });

  expect(await readSentText()).toContain('"recordType":"copy","errorCode":"unknown_item"');
});

it('sends no breadcrumb, extra data or request body', async () => {
  const { reporter, readSentText } = startReporter(DSN);
  Sentry.addBreadcrumb({ message: 'private-note' });
  Sentry.setExtra('notes', 'private-note');

  reporter.reportError(
    Object.assign(new Error('push failed'), { config: { data: 'private-note' } }),
  );

  const sentText = await readSentText();
  expect(sentText).toContain('push failed');
  expect(sentText).not.toContain('private-note');
});

it('drops an event while Sentry is unreachable', async () => {
  const { reporter, fetchMock, readSentText } = startReporter(DSN);
  fetchMock.mockRejectedValueOnce(new Error('offline'));
  reporter.reportError(new Error('first error'));
  await Sentry.flush();
  fetchMock.mockClear();

  reporter.reportError(new Error('second error'));

  const sentText = await readSentText();
  expect(sentText).toContain('second error');
  expect(sentText).not.toContain('first error');
});
