import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { ShareSheet } from '@/types/services';

export const shareSheet: ShareSheet = {
  shareFile: ({ uri, mimeType, title }) => shareAsync(uri, { mimeType, dialogTitle: title }),

  async shareLink({ url, title }) {
    // Android shares only `message`; iOS builds its link preview from `url`.
    await Share.share(Platform.OS === 'android' ? { title, message: url } : { title, url });
  },
};
