import type { Services } from '@/types/services';

interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}

// Excel reads a CSV file as UTF-8 only when it starts with this.
export const BYTE_ORDER_MARK = '\uFEFF';

export async function shareTextFile(
  { fileStorage, shareSheet }: Services,
  { fileName, mimeType, text }: TextFile,
): Promise<void> {
  const uri = await fileStorage.writeTemporaryFile(fileName, text);
  await shareSheet.shareFile({ uri, mimeType, title: fileName });
}
