import type { BrowserContext, Page } from '@playwright/test';

import type { AuthResponse } from '@/redux/api/generated/studshelfApi';

const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost'];
const BLANK_PATH = '/blank';

export interface Device {
  page: Page;
  pageErrors: Error[];
  /** Stores a session. The next `page.goto` opens the app signed in. */
  storeSession(session: AuthResponse): Promise<void>;
  /** Airplane mode. It survives a reload, because the app's own files stay reachable. */
  goOffline(): Promise<void>;
  goOnline(): Promise<void>;
}

/** Writes to the database of dev/browser/browserKeyValueStorage.ts. Runs in the page. */
function writeStoredValue({ key, value }: { key: string; value: object }) {
  return new Promise((resolve) => {
    const request = indexedDB.open('studshelf-values');
    request.onupgradeneeded = () => request.result.createObjectStore('values');
    request.onsuccess = () => {
      const transaction = request.result.transaction('values', 'readwrite');
      transaction.objectStore('values').put(JSON.stringify(value), key);
      transaction.oncomplete = () => resolve(null);
    };
  });
}

export async function setUpDevice(
  context: BrowserContext,
  { apiUrl, hasSeenWelcome }: { apiUrl: string; hasSeenWelcome: boolean },
): Promise<Device> {
  let isOffline = false;
  await context.route(
    (url) => !LOOPBACK_HOSTNAMES.includes(url.hostname) && url.protocol.startsWith('http'),
    (route) => route.abort(),
  );
  await context.route(`${apiUrl}/**`, (route) =>
    isOffline ? route.abort('internetdisconnected') : route.fallback(),
  );
  await context.route(BLANK_PATH, (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await context.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', { get: () => !localStorage.getItem('isOffline') }),
  );

  const page = await context.newPage();
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));

  await page.goto(BLANK_PATH);
  await page.evaluate((url) => localStorage.setItem('apiBaseUrl', url), apiUrl);
  await page.evaluate(writeStoredValue, { key: 'preferences', value: { hasSeenWelcome } });

  async function setOffline(value: boolean) {
    isOffline = value;
    await page.evaluate((isNowOffline) => {
      localStorage.setItem('isOffline', isNowOffline ? 'true' : '');
      dispatchEvent(new Event(isNowOffline ? 'offline' : 'online'));
    }, value);
  }

  return {
    page,
    pageErrors,
    goOffline: () => setOffline(true),
    goOnline: () => setOffline(false),
    async storeSession({ user, token }) {
      await page.evaluate(writeStoredValue, { key: 'session:user', value: user });
      await page.evaluate((value) => localStorage.setItem('sessionToken', value), token);
    },
  };
}
