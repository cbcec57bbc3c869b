import { startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { settingsLauncher } from './settingsLauncher';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.studshelf' } } }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { APPLICATION_DETAILS_SETTINGS: 'details' },
  startActivityAsync: jest.fn(),
}));

it("opens the app's own settings page", async () => {
  await settingsLauncher.openAppSettings();

  expect({ ios: openSettings.mock.calls, android: startActivityAsync.mock.calls }).toEqual(
    Platform.select({
      ios: { ios: [[]], android: [] },
      android: { ios: [], android: [['details', { data: 'package:app.studshelf' }]] },
    }),
  );
});
