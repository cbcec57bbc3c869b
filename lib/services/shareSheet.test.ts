import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { shareSheet, SHEET_OPENING_TIMEOUT_MS } from './shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

const FILE = { uri: 'file:///a.csv', mimeType: 'text/csv', title: 'Export' };

it('shares a file with its MIME type', async () => {
  await shareSheet.shareFile(FILE);

  expect(shareAsync).toHaveBeenCalledWith('file:///a.csv', {
    mimeType: 'text/csv',
    dialogTitle: 'Export',
  });
});

it('resolves when the share sheet never reports its dismissal', async () => {
  shareAsync.mockReturnValueOnce(new Promise(() => undefined));

  const sharePromise = shareSheet.shareFile(FILE);
  jest.advanceTimersByTime(SHEET_OPENING_TIMEOUT_MS);

  await expect(sharePromise).resolves.toBeUndefined();
});

it('rejects when the share sheet cannot open', async () => {
  shareAsync.mockRejectedValueOnce(new Error('file is not readable'));

  await expect(shareSheet.shareFile(FILE)).rejects.toThrow('file is not readable');
});

it('puts a link in the field that the platform shares', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await shareSheet.shareLink({ url: 'https://example.com/m/1', title: 'Rocket' });

  const linkField = Platform.select({ ios: 'url', android: 'message' });
  expect(share).toHaveBeenCalledWith({ title: 'Rocket', [linkField]: 'https://example.com/m/1' });
});
