import { BrowserDatePicker } from '@/dev/browser/BrowserDatePicker';
import { createBrowserFileStorage, fetchBlob } from '@/dev/browser/browserFileStorage';
import { browserFileUploader } from '@/dev/browser/browserFileUploader';
import { browserKeyValueStorage } from '@/dev/browser/browserKeyValueStorage';
import { BrowserPdfViewer } from '@/dev/browser/BrowserPdfViewer';
import { installBarcodeDetector } from '@/dev/browser/installBarcodeDetector';
import { createDeviceServices } from '@/lib/services/deviceServices';
import { createPhotoResizer } from '@/lib/services/photoResizer';
import type { Services } from '@/types/services';

const TOKEN_KEY = 'sessionToken';

async function doNothing() {}

/** Replaces the device services that a browser lacks. The pickers and the clock work as they are. */
export async function createBrowserServices(apiBaseUrl: string): Promise<Services> {
  installBarcodeDetector();
  const { fileStorage, getTemporaryFileName } = await createBrowserFileStorage();

  return {
    ...createDeviceServices({ apiBaseUrl }),
    keyValueStorage: browserKeyValueStorage,
    fileStorage,
    fileUploader: browserFileUploader,
    photoResizer: createPhotoResizer(async (uri) => (await fetchBlob(uri)).size),
    tokenStorage: {
      getToken: async () => localStorage.getItem(TOKEN_KEY),
      setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
      deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
    },
    imageCache: { prefetchImages: doNothing, clearImages: doNothing },
    keepAwake: { activateKeepAwake: doNothing, deactivateKeepAwake: doNothing },
    nativeAppearance: { setAppearance: doNothing },
    settingsLauncher: { openAppSettings: async () => console.info('Opened the app settings') },
    shareSheet: {
      async shareFile({ uri }) {
        const link = document.createElement('a');
        link.href = uri;
        link.download = getTemporaryFileName(uri);
        link.click();
      },
      shareLink: async ({ url }) => console.info(`Shared ${url}`),
    },
    // A page cannot create a PDF, so the preview saves the HTML that a phone would print.
    printer: {
      printToPdf: (html, fileName) => fileStorage.writeTemporaryFile(`${fileName}.html`, html),
    },
    crashReporter: {
      setUserId: doNothing,
      reportError: (error) => console.error(error),
      reportSyncFailure: (failure) => console.info('Synchronization failed', failure),
    },
    DatePicker: BrowserDatePicker,
    PdfViewer: BrowserPdfViewer,
  };
}
