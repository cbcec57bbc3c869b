import { deleteAsync, moveAsync } from 'expo-file-system/legacy';
import { printToFileAsync } from 'expo-print';

import { createTemporaryUri } from '@/lib/services/fileStorage';
import type { Printer } from '@/types/services';

// iOS ignores the margins in a page's CSS, and Android ignores this option.
const PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

export const printer: Printer = {
  async printToPdf(html, fileName) {
    const { uri: printedUri } = await printToFileAsync({ html, margins: PAGE_MARGINS });
    const namedUri = await createTemporaryUri(fileName);
    await deleteAsync(namedUri, { idempotent: true });
    await moveAsync({ from: printedUri, to: namedUri });
    return namedUri;
  },
};
