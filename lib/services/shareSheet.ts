import { delay } from 'es-toolkit';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { ShareSheet } from '@/types/services';

export const SHEET_OPENING_TIMEOUT_MS = 1_000;

export const shareSheet: ShareSheet = {
  // On iOS `shareAsync` never settles if the user chooses an activity and then cancels it. It
  // rejects only before the sheet opens, so waiting any longer would add nothing.
  shareFile: ({ uri, mimeType, title }) =>
    Promise.race([
      shareAsync(uri, { mimeType, dialogTitle: title }),
      delay(SHEET_OPENING_TIMEOUT_MS),
    ]),

  async shareLink({ url, title }) {
    // Android shares only `message`; iOS builds its link preview from `url`.
    await Share.share(Platform.OS === 'android' ? { title, message: url } : { title, url });
  },
};
