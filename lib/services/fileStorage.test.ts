import { File } from 'expo-file-system';
import * as FileSystem from 'expo-file-system/legacy';

import { fileStorage } from './fileStorage';

jest.mock('expo-file-system', () => ({
  File: Object.assign(
    jest.fn((uri) => ({ uri })),
    { downloadFileAsync: jest.fn() },
  ),
}));
jest.mock('expo-file-system/legacy', () => ({
  documentDirectory: 'file:///documents/',
  cacheDirectory: 'file:///cache/',
  copyAsync: jest.fn(),
  deleteAsync: jest.fn(),
  makeDirectoryAsync: jest.fn(),
  writeAsStringAsync: jest.fn(),
}));

it('copies a file into a new subdirectory of the document directory', async () => {
  await fileStorage.importFile('file:///picked.jpg', 'users/1/photo');

  expect(FileSystem.makeDirectoryAsync).toHaveBeenLastCalledWith('file:///documents/users/1', {
    intermediates: true,
  });
  expect(FileSystem.copyAsync).toHaveBeenLastCalledWith({
    from: 'file:///picked.jpg',
    to: 'file:///documents/users/1/photo',
  });
});

it('accepts the deletion of a missing file', async () => {
  await fileStorage.deleteFile('missing');

  expect(FileSystem.deleteAsync.mock.lastCall[1]).toEqual({ idempotent: true });
});

it('keeps a file name with separators inside the temporary directory', async () => {
  const uri = await fileStorage.writeTemporaryFile('../Ship #2.csv', 'text');

  expect(uri).toBe('file:///cache/temporary/..-Ship%20%232.csv');
});

it('downloads over an earlier temporary file, with the given headers', async () => {
  const headers = { Authorization: 'Bearer token' };

  const uri = await fileStorage.downloadTemporaryFile({ url: '/file', headers, fileName: 'a.pdf' });

  expect(uri).toBe('file:///cache/temporary/a.pdf');
  expect(File.downloadFileAsync).toHaveBeenCalledWith(
    '/file',
    { uri },
    { headers, idempotent: true },
  );
});
