import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type OverlayOptions } from 'sharp';

const GAP = 12;
const LABEL_HEIGHT = 22;

interface Cell {
  label: string;
  imagePath: string;
}

function renderLabel(text: string) {
  return sharp({ text: { text, font: 'sans 13', rgba: true } })
    .png()
    .toBuffer();
}

/** Lays out labelled images in rows. A cell whose `imagePath` does not exist is omitted. */
export async function writeContactSheet(outputPath: string, rows: Cell[][]) {
  const overlays: OverlayOptions[] = [];
  let sheetWidth = 0;
  let top = GAP;

  for (const row of rows) {
    let left = GAP;
    let rowHeight = 0;
    for (const { label, imagePath } of row.filter((cell) => existsSync(cell.imagePath))) {
      const { width, height } = await sharp(imagePath).metadata();
      overlays.push({ input: await renderLabel(label), left, top });
      overlays.push({ input: imagePath, left, top: top + LABEL_HEIGHT });
      left += width + GAP;
      rowHeight = Math.max(rowHeight, LABEL_HEIGHT + height + GAP);
    }
    sheetWidth = Math.max(sheetWidth, left);
    top += rowHeight;
  }
  if (overlays.length === 0) {
    return;
  }

  await mkdir(path.dirname(outputPath), { recursive: true });
  await sharp({ create: { width: sheetWidth, height: top, channels: 3, background: '#b9c0cc' } })
    .composite(overlays)
    .toFile(outputPath);
}
