import { getDocumentAsync } from 'expo-document-picker';

import { documentPicker } from './documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

it('returns no files when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickDocuments({ mimeTypes: ['*/*'] })).toEqual([]);
});

it('gives a generic MIME type to a file that the system does not know', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///a', name: 'a.ldr', size: 9 }] });

  expect(await documentPicker.pickDocuments({ mimeTypes: ['*/*'] })).toEqual([
    { uri: 'file:///a', name: 'a.ldr', mimeType: 'application/octet-stream', sizeBytes: 9 },
  ]);
});
