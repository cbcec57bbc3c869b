import { readFile } from 'node:fs/promises';

import { unzipSync } from 'fflate';

import { decodeText } from '../../files/decodeText';

const MAX_FILE_BYTES = 256 * 1024 * 1024;

function assertSizeWithinLimit(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new Error(
      `size ${sizeBytes} exceeds ${MAX_FILE_BYTES} bytes; import it in several files`,
    );
  }
}

function extractCsvFile(archiveBytes: Uint8Array): Uint8Array {
  const files = unzipSync(archiveBytes, {
    filter: ({ name, originalSize }) => {
      assertSizeWithinLimit(originalSize);
      return name.toLowerCase().endsWith('.csv') && !name.startsWith('__MACOSX/');
    },
  });
  const [csvBytes, ...otherFiles] = Object.values(files);
  if (!csvBytes || otherFiles.length > 0) {
    throw new Error('the archive must hold exactly one .csv file');
  }
  return csvBytes;
}

/** Parses a CSV file, or the one CSV file in a .zip archive. Every error names `filePath`. */
export async function readImportFile<Rows>(
  filePath: string,
  parseText: (text: string) => Rows,
): Promise<Rows> {
  try {
    const bytes = await readFile(filePath);
    assertSizeWithinLimit(bytes.length);
    return parseText(
      decodeText(filePath.toLowerCase().endsWith('.zip') ? extractCsvFile(bytes) : bytes),
    );
  } catch (error) {
    throw new Error(`${filePath}: ${error instanceof Error ? error.message : String(error)}`, {
      cause: error,
    });
  }
}
