import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import type { SettingsLauncher } from '@/types/services';

export const settingsLauncher: SettingsLauncher = {
  async openAppSettings() {
    if (Platform.OS === 'android') {
      await startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, {
        data: `package:${Constants.expoConfig?.android?.package}`,
      });
    } else {
      await openSettings();
    }
  },
};
