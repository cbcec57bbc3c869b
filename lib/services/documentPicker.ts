import { getDocumentAsync } from 'expo-document-picker';

import { getFileSize } from '@/lib/services/getFileSize';
import type { DocumentPicker } from '@/types/services';

export const documentPicker: DocumentPicker = {
  async pickDocuments({ mimeTypes, isMultiple = false }) {
    const { assets } = await getDocumentAsync({
      type: mimeTypes,
      multiple: isMultiple,
      copyToCacheDirectory: true,
    });
    return Promise.all(
      (assets ?? []).map(async ({ uri, name, mimeType, size }) => ({
        uri,
        name,
        mimeType: mimeType ?? 'application/octet-stream',
        sizeBytes: size ?? (await getFileSize(uri)),
      })),
    );
  },
};
