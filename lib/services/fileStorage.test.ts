import * as FileSystem from 'expo-file-system/legacy';

import { fileStorage } from './fileStorage';

jest.mock('expo-file-system/legacy', () => ({
  documentDirectory: 'file:///documents/',
  cacheDirectory: 'file:///cache/',
  FileSystemSessionType: { FOREGROUND: 1 },
  copyAsync: jest.fn(),
  deleteAsync: jest.fn(),
  downloadAsync: jest.fn(),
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

it('rejects a download with an error status and deletes its body', async () => {
  FileSystem.downloadAsync.mockResolvedValue({ status: 403 });

  const download = fileStorage.downloadTemporaryFile({
    url: '/file',
    headers: {},
    fileName: 'a.pdf',
  });

  await expect(download).rejects.toThrow('status 403');
  expect(FileSystem.deleteAsync.mock.lastCall[0]).toBe('file:///cache/temporary/a.pdf');
});
