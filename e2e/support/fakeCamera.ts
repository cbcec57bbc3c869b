import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import bwipjs from 'bwip-js/node';
import sharp from 'sharp';

const FRAME_WIDTH = 640;
const FRAME_HEIGHT = 480;
const Y4M_HEADER = `YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
const NEUTRAL_CHROMA = Buffer.alloc((FRAME_WIDTH * FRAME_HEIGHT) / 2, 128);

export type FakeCamera = Awaited<ReturnType<typeof createFakeCamera>>;

/** A one-frame video. Chromium rereads the file for each frame, so it can change during a scan. */
export async function createFakeCamera() {
  const directory = await mkdtemp(path.join(tmpdir(), 'studshelf-camera-'));
  const videoPath = path.join(directory, 'camera.y4m');
  await writeFile(videoPath, '');

  async function writeFrame(images: Buffer[]) {
    const luma = await sharp({
      create: { width: FRAME_WIDTH, height: FRAME_HEIGHT, channels: 3, background: 'white' },
    })
      .composite(images.map((input) => ({ input })))
      .extractChannel(0)
      .raw()
      .toBuffer();
    // The file is overwritten in place: truncating it would fail a concurrent read.
    await writeFile(videoPath, [Y4M_HEADER, luma, NEUTRAL_CHROMA], { flag: 'r+' });
  }
  await writeFrame([]);

  return {
    videoPath,
    showCode: async (text: string) =>
      writeFrame([await bwipjs.toBuffer({ bcid: 'datamatrix', text, scale: 6 })]),
    clearFrame: () => writeFrame([]),
    dispose: () => rm(directory, { recursive: true }),
  };
}
