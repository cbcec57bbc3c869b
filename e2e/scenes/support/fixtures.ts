import path from 'node:path';

import type { CDPSession, Page } from '@playwright/test';

import { DEMO_LOGIN } from '@/dev/seed/demoLogin';

import type { Account } from '../../support/apiClient';
import { test as e2eTest } from '../../support/fixtures';
import { applyFontScale } from './applyFontScale';
import { createNetworkStubs, type NetworkStubs } from './createNetworkStubs';
import {
  CAPTURES_DIRECTORY,
  getScreenshotPath,
  getSelectedVariants,
  VARIANTS,
  type Variant,
} from './variants';
import { writeContactSheet } from './writeContactSheet';

export { expect } from '../../support/fixtures';

export const LONG_NAME = 'Grand Imperial Harbour Lighthouse with Keeper’s Cottage and '
  .repeat(4)
  .slice(0, 200);
export const SIX_FIGURE_AMOUNT = '987654.32';

/** Layout follows a resize asynchronously, and no event marks its end. */
const LAYOUT_DELAY_MS = 400;

interface SceneFixtures {
  /** Captures the current state in each variant. `scene` is a file name. */
  captureScene(scene: string): Promise<void>;
  network: NetworkStubs;
  /** The seeded user. Using this fixture signs `device` in. Scenes must not change its records. */
  demoAccount: Account;
}

async function applyVariant(page: Page, cdpSession: CDPSession, variant: Variant) {
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.insets });
  await page.setViewportSize(variant.viewport);
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.evaluate(applyFontScale, variant.fontScale);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.evaluate(
    () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2000 })),
  );
}

export const test = e2eTest.extend<SceneFixtures>({
  async captureScene({ page, context }, provide, testInfo) {
    const feature = path.basename(testInfo.file, '.scenes.ts');
    const cdpSession = await context.newCDPSession(page);
    await applyVariant(page, cdpSession, VARIANTS[0]);

    await provide(async (scene) => {
      const cells = [];
      for (const variant of getSelectedVariants()) {
        const imagePath = getScreenshotPath(feature, scene, variant.name);
        await applyVariant(page, cdpSession, variant);
        await page.screenshot({ path: imagePath });
        cells.push({ label: variant.name, imagePath });
      }
      await applyVariant(page, cdpSession, VARIANTS[0]);
      await writeContactSheet(path.join(CAPTURES_DIRECTORY, feature, `${scene}.png`), [cells]);
    });
  },

  async network({ page, api }, provide) {
    const network = createNetworkStubs(page, api.url);
    await provide(network);
    await network.removeStubs();
  },

  async demoAccount({ api, device }, provide) {
    const account = await api.signIn(DEMO_LOGIN);
    await device.storeSession(account);
    await provide(account);
  },
});
