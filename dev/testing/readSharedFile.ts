import { waitFor } from '@testing-library/react-native';

import type { TestServices } from '@/dev/testing/createTestServices';
import type { ShareSheet } from '@/types/services';

/** Waits for the share sheet to open, and returns the file that it was given. */
export async function readSharedFile({ shareSheet, files }: TestServices) {
  await waitFor(() => expect(shareSheet.shareFile).toHaveBeenCalled());
  const uri = jest.mocked<ShareSheet>(shareSheet).shareFile.mock.lastCall?.[0].uri ?? '';
  return { name: uri.split('/').at(-1), text: files.get(uri)?.toString() };
}
