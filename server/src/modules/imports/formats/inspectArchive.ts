import { Unzip, UnzipInflate, unzipSync } from 'fflate';

import { ImportFileError } from '../ImportFileError';
import { MAX_INFLATED_WORKBOOK_BYTES } from '../limits';

// Deflate expands at most 1,032 times, so one chunk inflates to at most 17 MB.
const CHUNK_BYTES = 16 * 1024;

export function listArchiveEntries(bytes: Uint8Array): string[] {
  const entryNames: string[] = [];
  unzipSync(bytes, {
    filter: ({ name }) => {
      entryNames.push(name);
      return false;
    },
  });
  return entryNames;
}

/** Counts the inflated bytes, because an archive's declared sizes can be false. */
export function assertInflatedSizeWithinLimit(bytes: Uint8Array): void {
  let inflatedByteCount = 0;
  const unzip = new Unzip((entry) => {
    entry.ondata = (error, chunk) => {
      if (error) {
        throw error;
      }
      inflatedByteCount += chunk.length;
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const endOffset = offset + CHUNK_BYTES;
    unzip.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
    if (inflatedByteCount > MAX_INFLATED_WORKBOOK_BYTES) {
      throw new ImportFileError(
        'too_complex',
        `inflated size exceeds MAX_INFLATED_WORKBOOK_BYTES (${MAX_INFLATED_WORKBOOK_BYTES})`,
      );
    }
  }
}
