import decode from 'heic-decode';

export type DecodedImage = Awaited<ReturnType<typeof decode>>;

/** Returns upright RGBA pixels. One call blocks its thread for over a second. */
export default function decodeHeic(bytes: Uint8Array): Promise<DecodedImage> {
  return decode({ buffer: bytes });
}
