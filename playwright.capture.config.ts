import { defineConfig } from '@playwright/test';

import e2eConfig from './playwright.config';

export default defineConfig(e2eConfig, {
  testDir: 'e2e/scenes',
  testMatch: '*.scenes.ts',
  globalTeardown: './e2e/scenes/support/writeFeatureSheets.ts',
  outputDir: 'captures/.failures',
  timeout: 300_000,
  workers: 1,
  use: { contextOptions: { reducedMotion: 'reduce' } },
});
