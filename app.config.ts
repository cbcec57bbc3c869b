import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.studshelf';
const BRAND_COLOR = '#4B3A34';
const CAMERA_PURPOSE =
  'Studshelf uses the camera to scan minifigure codes and to photograph your collection.';
const PHOTO_LIBRARY_PURPOSE = 'Studshelf adds the photos that you choose to your copies and MOCs.';

const config: ExpoConfig = {
  name: 'Studshelf',
  slug: 'studshelf',
  scheme: 'studshelf',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // Plain HTTP is only for the development server on the local network.
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // A restored backup would hold records and a sync cursor without their session token.
    allowBackup: false,
    // WRITE_EXTERNAL_STORAGE stays: up to Android 9, expo-image-picker needs it to take a photo.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-image',
    'expo-localization',
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PURPOSE,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: true,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PURPOSE,
        photosPermission: PHOTO_LIBRARY_PURPOSE,
        microphonePermission: false,
      },
    ],
    ['./plugins/withAsyncStorageSize.js', { sizeInMegabytes: 512 }],
  ],
};

export default config;
