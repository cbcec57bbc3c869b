import path from 'node:path';

import { REPOSITORY_DIRECTORY } from '@/dev/processes/paths';

export const CAPTURES_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'captures');
export const SCREENSHOTS_DIRECTORY = path.join(CAPTURES_DIRECTORY, 'screenshots');

const SMALL_PHONE = { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 16 } };
const MEDIUM_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const LARGE_PHONE = { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } };

export const VARIANTS = [
  { name: 'small-light', ...SMALL_PHONE, colorScheme: 'light', fontScale: 1 },
  { name: 'small-dark', ...SMALL_PHONE, colorScheme: 'dark', fontScale: 1 },
  { name: 'large-dark', ...LARGE_PHONE, colorScheme: 'dark', fontScale: 1 },
  { name: 'large-light', ...LARGE_PHONE, colorScheme: 'light', fontScale: 1 },
  { name: 'double-text', ...MEDIUM_PHONE, colorScheme: 'light', fontScale: 2 },
] as const;

export type Variant = (typeof VARIANTS)[number];

/** CAPTURE_VARIANTS, a comma-separated list of names, selects a subset. */
export function getSelectedVariants(): Variant[] {
  const names = process.env.CAPTURE_VARIANTS?.split(',');
  return VARIANTS.filter(({ name }) => names?.includes(name) ?? true);
}

export function getScreenshotPath(feature: string, scene: string, variantName: Variant['name']) {
  return path.join(SCREENSHOTS_DIRECTORY, feature, scene, `${variantName}.png`);
}
