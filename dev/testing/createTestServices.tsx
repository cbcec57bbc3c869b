import { randomUUID } from 'node:crypto';

import { Text, TextInput } from 'react-native';

import { createMemoryFiles } from '@/dev/testing/memoryFiles';
import { createMemoryKeyValueStorage } from '@/dev/testing/memoryKeyValueStorage';
import { systemClock } from '@/lib/services/systemClock';
import type {
  DatePickerProps,
  PhotoPickerResult,
  PickedFile,
  ShareSheet,
  Services,
  TokenStorage,
} from '@/types/services';

export type TestServices = ReturnType<typeof createTestServices>;

const DEFAULT_PHOTO_DETAILS = { mimeType: 'image/jpeg', sizeBytes: 1024, width: 800, height: 600 };

function createMemoryTokenStorage(): TokenStorage {
  let storedToken: string | null = null;
  return {
    getToken: async () => storedToken,
    setToken: async (token) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
  };
}

function createManualNetworkMonitor() {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = true;
  return {
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(isCurrentlyOnline);
      return () => void listeners.delete(listener);
    },
    setOnline(isOnline: boolean) {
      isCurrentlyOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

function TestDatePicker({ onSelect }: DatePickerProps) {
  return (
    <TextInput
      aria-label="Date picker"
      onChangeText={(isoDate) => onSelect(new Date(`${isoDate}T00:00`))}
    />
  );
}

const createAsyncMock = () => jest.fn(async () => {});
const createPickerMock = () =>
  jest.fn(async (): Promise<PhotoPickerResult> => ({ status: 'picked', photos: [] }));

/** Services that keep their data in memory. Those that would open a system screen are mocks. */
export function createTestServices(apiBaseUrl: string) {
  const { files, writeFile, fileStorage, fileUploader } = createMemoryFiles();

  const services = {
    apiBaseUrl,
    tokenStorage: createMemoryTokenStorage(),
    keyValueStorage: createMemoryKeyValueStorage(),
    fileStorage,
    fileUploader,
    photoPicker: { takePhoto: createPickerMock(), pickPhotos: createPickerMock() },
    photoResizer: {
      resizePhoto: jest.fn(async (photo) => ({ ...DEFAULT_PHOTO_DETAILS, ...photo })),
    },
    documentPicker: { pickDocuments: jest.fn(async (): Promise<PickedFile[]> => []) },
    imageCache: { prefetchImages: createAsyncMock(), clearImages: createAsyncMock() },
    clock: { ...systemClock },
    uuidGenerator: { generateUuid: () => randomUUID() },
    networkMonitor: createManualNetworkMonitor(),
    nativeAppearance: { setAppearance: jest.fn() },
    settingsLauncher: { openAppSettings: createAsyncMock() },
    shareSheet: {
      shareFile: jest.fn<Promise<void>, Parameters<ShareSheet['shareFile']>>(async () => {}),
      shareLink: createAsyncMock(),
    },
    printer: { printToPdf: (html, fileName) => fileStorage.writeTemporaryFile(fileName, html) },
    keepAwake: { activateKeepAwake: createAsyncMock(), deactivateKeepAwake: createAsyncMock() },
    crashReporter: { setUserId: jest.fn(), reportError: jest.fn(), reportSyncFailure: jest.fn() },
    DatePicker: TestDatePicker,
    PdfViewer: ({ fileUri }) => <Text>PDF viewer: {fileUri}</Text>,
  } satisfies Services;

  return { ...services, files, writeFile };
}
