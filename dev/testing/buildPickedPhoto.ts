import { randomUUID } from 'node:crypto';

import type { TestServices } from '@/dev/testing/createTestServices';
import type { PickedPhoto } from '@/types/services';

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg==',
  'base64',
);

/** Writes a file as the system picker does, outside the document directory. */
export function buildPickedPhoto(
  services: Pick<TestServices, 'writeFile'>,
  content: Buffer | string = ONE_PIXEL_PNG,
): PickedPhoto {
  const uri = services.writeFile(`file:///picked/${randomUUID()}`, content);
  const sizeBytes = content.length;
  return { uri, name: 'photo.png', mimeType: 'image/png', sizeBytes, width: 1, height: 1 };
}
