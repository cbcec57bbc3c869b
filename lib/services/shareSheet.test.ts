import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { shareSheet } from './shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('shares a file with its MIME type', async () => {
  await shareSheet.shareFile({ uri: 'file:///a.csv', mimeType: 'text/csv', title: 'Export' });

  expect(shareAsync).toHaveBeenCalledWith('file:///a.csv', {
    mimeType: 'text/csv',
    dialogTitle: 'Export',
  });
});

it('puts a link in the field that the platform shares', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await shareSheet.shareLink({ url: 'https://example.com/m/1', title: 'Rocket' });

  const linkField = Platform.select({ ios: 'url', android: 'message' });
  expect(share).toHaveBeenCalledWith({ title: 'Rocket', [linkField]: 'https://example.com/m/1' });
});
