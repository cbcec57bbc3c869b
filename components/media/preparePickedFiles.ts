import type { PhotoResizer, PickedFile, PickedPhoto } from '@/types/services';

const MAX_LONG_EDGE = 2048;
const MAX_UPLOAD_BYTES = 15 * 1024 * 1024;
const UPLOAD_MIME_TYPES = [
  'image/jpeg',
  'image/png',
  'image/heic',
  'image/heif',
  'application/pdf',
];

/** Resizes one photo at a time, because each decoded photo takes about 50 MB. */
export async function resizePhotos(
  photoResizer: PhotoResizer,
  photos: PickedPhoto[],
): Promise<PickedFile[]> {
  const resizedPhotos: PickedFile[] = [];
  for (const photo of photos) {
    // Older Android versions cannot decode HEIC. The server then resizes the original.
    resizedPhotos.push(await photoResizer.resizePhoto(photo, MAX_LONG_EDGE).catch(() => photo));
  }
  return resizedPhotos;
}

/** Returns the reason, in the user's words, why the server would refuse `file`. */
export function getFileProblem({ name, mimeType, sizeBytes }: PickedFile): string | null {
  if (!UPLOAD_MIME_TYPES.includes(mimeType)) {
    return `${name} wasn't added: use a JPEG, PNG or HEIC picture.`;
  }
  return sizeBytes > MAX_UPLOAD_BYTES ? `${name} wasn't added: it is larger than 15 MB.` : null;
}
