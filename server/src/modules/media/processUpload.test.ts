import { readFile } from 'node:fs/promises';
import { crc32 } from 'node:zlib';

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { createTestImage, TEST_PDF } from '../../testing/testMedia';
import { processUpload } from './processUpload';

const HEIC_FIXTURE_URL = new URL('../../testing/fixtures/gradient-12mp.heic', import.meta.url);

/** Rewrites the dimensions and the checksum in the header chunk of a small PNG. */
async function createPngDeclaringSize(edgeLength: number) {
  const png = await createTestImage().png().toBuffer();
  png.writeUInt32BE(edgeLength, 16);
  png.writeUInt32BE(edgeLength, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

describe('processUpload', () => {
  it('turns a rotated JPEG upright', async () => {
    const image = createTestImage({ width: 40, height: 20 }).withMetadata({ orientation: 6 });

    const { content } = await processUpload(await image.jpeg().toBuffer(), 'photo');

    expect(await sharp(content).metadata()).toMatchObject({ width: 20, height: 40 });
  });

  it('removes the GPS position', async () => {
    const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '55/1 43/1 51/1' };
    const jpeg = await createTestImage().withExif({ IFD3: gpsTags }).jpeg().toBuffer();

    const { content } = await processUpload(jpeg, 'photo');

    expect(await sharp(jpeg).metadata()).toHaveProperty('exif');
    expect(await sharp(content).metadata()).not.toHaveProperty('exif');
  });

  it('limits the long edge to 2048 px', async () => {
    const png = await createTestImage({ width: 3000, height: 1500 }).png().toBuffer();

    expect(await processUpload(png, 'photo')).toMatchObject({ width: 2048, height: 1024 });
  });

  it('converts HEIC to JPEG', async () => {
    const { content } = await processUpload(await readFile(HEIC_FIXTURE_URL), 'photo');

    expect(await sharp(content).metadata()).toMatchObject({ format: 'jpeg', width: 2048 });
  });

  it('refuses a truncated HEIC', async () => {
    const heic = (await readFile(HEIC_FIXTURE_URL)).subarray(0, 600);

    await expect(processUpload(heic, 'photo')).rejects.toMatchObject({
      code: 'unsupported_media_type',
    });
  });

  it('refuses a PNG that declares 50,000 x 50,000 pixels', async () => {
    await expect(
      processUpload(await createPngDeclaringSize(50_000), 'photo'),
    ).rejects.toMatchObject({
      code: 'image_too_large',
    });
  });

  it('refuses a GIF', async () => {
    const gif = await createTestImage().gif().toBuffer();

    await expect(processUpload(gif, 'photo')).rejects.toMatchObject({
      code: 'unsupported_media_type',
    });
  });

  it('refuses a PDF as a photo', async () => {
    await expect(processUpload(TEST_PDF, 'photo')).rejects.toMatchObject({
      code: 'unsupported_media_type',
    });
  });

  it('keeps a PDF instruction unchanged', async () => {
    expect(await processUpload(TEST_PDF, 'instruction')).toMatchObject({
      kind: 'pdf',
      content: TEST_PDF,
    });
  });
});
