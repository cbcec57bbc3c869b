import { test as baseTest, expect, type BrowserContext } from '@playwright/test';

import { createApiClient, type Account, type ApiClient } from './apiClient';
import { setUpDevice, type Device } from './device';
import { createFakeCamera, type FakeCamera } from './fakeCamera';
import { findChromium } from './findChromium';

interface TestFixtures {
  /** Set it to false with `test.use` for a fresh installation. */
  hasSeenWelcome: boolean;
  api: ApiClient;
  /** The device that `page` belongs to. */
  device: Device;
  /** A guest with its own storage. */
  secondDevice: Device;
  /** A new user. Using this fixture signs `device` in. */
  account: Account;
  camera: FakeCamera;
}

async function provideDevice(context: BrowserContext, { api, hasSeenWelcome }, provide) {
  const device = await setUpDevice(context, { apiUrl: api.url, hasSeenWelcome });
  await provide(device);
  expect(device.pageErrors, 'uncaught errors in the page').toEqual([]);
}

export const test = baseTest.extend<TestFixtures, { workerCamera: FakeCamera }>({
  hasSeenWelcome: [true, { option: true }],
  baseURL: process.env.E2E_WEB_URL,
  api: createApiClient(process.env.E2E_API_URL ?? ''),

  workerCamera: [
    async ({}, provide) => {
      const camera = await createFakeCamera();
      await provide(camera);
      await camera.dispose();
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ workerCamera }, provide) =>
      provide({
        executablePath: findChromium(),
        args: [
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${workerCamera.videoPath}`,
        ],
      }),
    { scope: 'worker' },
  ],

  async camera({ workerCamera }, provide) {
    await provide(workerCamera);
    await workerCamera.clearFrame();
  },

  device: ({ context, api, hasSeenWelcome }, provide) =>
    provideDevice(context, { api, hasSeenWelcome }, provide),

  async secondDevice({ browser, api }, provide) {
    const context = await browser.newContext();
    await provideDevice(context, { api, hasSeenWelcome: true }, provide);
    await context.close();
  },

  page: ({ device }, provide) => provide(device.page),

  async account({ api, device }, provide) {
    const account = await api.signUp();
    await device.storeSession(account);
    await provide(account);
  },
});

export { expect };
