export const MAX_UPLOAD_BYTES = 15 * 1024 * 1024;
export const MAX_PHOTO_COUNT = 20;
export const MAX_INSTRUCTION_COUNT = 100;

/** Admits the photos of a 64-megapixel camera. */
export const MAX_IMAGE_PIXELS = 65_000_000;

/** About 30,000 photos. */
export const MAX_STORAGE_BYTES_PER_USER = 20 * 1024 ** 3;
