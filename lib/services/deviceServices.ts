import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createCrashReporter } from '@/lib/services/crashReporter';
import { DeviceDatePicker } from '@/lib/services/DeviceDatePicker';
import { documentPicker } from '@/lib/services/documentPicker';
import { fileStorage } from '@/lib/services/fileStorage';
import { fileUploader } from '@/lib/services/fileUploader';
import { imageCache } from '@/lib/services/imageCache';
import { nativeAppearance } from '@/lib/services/nativeAppearance';
import { networkMonitor } from '@/lib/services/networkMonitor';
import { photoPicker } from '@/lib/services/photoPicker';
import { photoResizer } from '@/lib/services/photoResizer';
import { printer } from '@/lib/services/printer';
import { settingsLauncher } from '@/lib/services/settingsLauncher';
import { shareSheet } from '@/lib/services/shareSheet';
import { systemClock } from '@/lib/services/systemClock';
import { tokenStorage } from '@/lib/services/tokenStorage';
import { WebViewPdfViewer } from '@/lib/services/WebViewPdfViewer';
import type { Services } from '@/types/services';

interface DeviceSettings {
  apiBaseUrl: string;
  sentryDsn?: string;
}

export function createDeviceServices({ apiBaseUrl, sentryDsn }: DeviceSettings): Services {
  return {
    apiBaseUrl,
    tokenStorage,
    keyValueStorage: AsyncStorage,
    fileStorage,
    fileUploader,
    photoPicker,
    photoResizer,
    documentPicker,
    imageCache,
    clock: systemClock,
    uuidGenerator: { generateUuid: randomUUID },
    networkMonitor,
    nativeAppearance,
    settingsLauncher,
    shareSheet,
    printer,
    keepAwake: { activateKeepAwake: activateKeepAwakeAsync, deactivateKeepAwake },
    crashReporter: createCrashReporter(sentryDsn),
    DatePicker: DeviceDatePicker,
    PdfViewer: WebViewPdfViewer,
  };
}
