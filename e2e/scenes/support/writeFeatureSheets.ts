import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';

import { chunk } from 'es-toolkit';

import {
  CAPTURES_DIRECTORY,
  getScreenshotPath,
  SCREENSHOTS_DIRECTORY,
  type Variant,
} from './variants';
import { writeContactSheet } from './writeContactSheet';

const SCENES_PER_ROW = 5;

async function writeSheetsOfFeature(feature: string) {
  const scenes = await readdir(path.join(SCREENSHOTS_DIRECTORY, feature));
  const sceneRows = chunk(scenes, SCENES_PER_ROW);
  const getSheetPath = (suffix: string) =>
    path.join(CAPTURES_DIRECTORY, `${feature}-${suffix}.png`);
  const createCells = (sceneRow: string[], variantName: Variant['name']) =>
    sceneRow.map((scene) => ({
      label: scene,
      imagePath: getScreenshotPath(feature, scene, variantName),
    }));

  for (const [index, sceneRow] of sceneRows.entries()) {
    await writeContactSheet(getSheetPath(`${index + 1}`), [
      createCells(sceneRow, 'small-light'),
      createCells(sceneRow, 'large-dark'),
    ]);
  }
  for (const [index, rowPair] of chunk(sceneRows, 2).entries()) {
    await writeContactSheet(
      getSheetPath(`double-text-${index + 1}`),
      rowPair.map((sceneRow) => createCells(sceneRow, 'double-text')),
    );
  }
}

/** Writes each feature's overviews from the screenshots on disk, including earlier runs'. */
export default async function writeFeatureSheets() {
  await mkdir(SCREENSHOTS_DIRECTORY, { recursive: true });
  await Promise.all((await readdir(SCREENSHOTS_DIRECTORY)).map(writeSheetsOfFeature));
}
