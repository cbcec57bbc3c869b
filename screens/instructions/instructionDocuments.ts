import type { MediaFile } from '@/redux/api/generated/studshelfApi';

export type InstructionFile = Pick<MediaFile, 'storageKey' | 'kind'>;

export type InstructionDocument =
  | { kind: 'pdf'; label: string; storageKey: string }
  | { kind: 'images'; label: string; storageKeys: string[] };

/** Each PDF is a document, and all images together are one, at the position of the first. */
export function groupInstructionFiles(files: InstructionFile[]): InstructionDocument[] {
  const pdfFiles = files.filter((file) => file.kind === 'pdf');
  const imageKeys = files.filter((file) => file.kind === 'image').map((file) => file.storageKey);
  return files.flatMap((file): InstructionDocument[] => {
    const { kind, storageKey } = file;
    if (kind === 'pdf') {
      const label = pdfFiles.length > 1 ? `PDF ${pdfFiles.indexOf(file) + 1}` : 'PDF';
      return [{ kind, label, storageKey }];
    }
    return storageKey === imageKeys[0]
      ? [{ kind: 'images', label: 'Pictures', storageKeys: imageKeys }]
      : [];
  });
}
