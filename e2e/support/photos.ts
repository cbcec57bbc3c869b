import path from 'node:path';

import type { Page } from '@playwright/test';

export const SAMPLE_MOC_DIRECTORY = path.resolve(
  __dirname,
  '../../dev/sample-data/mocs/corner-bakery',
);

/** Presses the button `buttonName`, which opens a system picker, and picks `files`. */
export async function pickFiles(page: Page, buttonName: string, files) {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await chooserPromise).setFiles(files);
}

export async function addPhotos(page: Page, photoCount: number) {
  const photoPaths = Array.from({ length: photoCount }, (_, index) =>
    path.join(SAMPLE_MOC_DIRECTORY, `photo-${(index % 3) + 1}.jpg`),
  );
  await page.getByRole('button', { name: 'Add photos' }).click();
  await pickFiles(page, 'Choose from library', photoPaths);
}
