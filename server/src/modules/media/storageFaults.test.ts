import { addHours } from 'date-fns';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { listStoredFileNames, uploadTestFile } from '../../testing/testMedia';
import { startTestServer } from '../../testing/testServer';
import { deleteQueuedFiles } from './deletionQueue';

const server = await startTestServer();
const { mediaStorage } = server.dependencies;

afterEach(() => vi.restoreAllMocks());

/** Lets the photo be written, and fails the write of its thumbnail. */
function fillDiskAfterOneWrite() {
  const { putObject } = mediaStorage;
  vi.spyOn(mediaStorage, 'putObject')
    .mockImplementationOnce(putObject)
    .mockRejectedValueOnce(Object.assign(new Error('no space left on device'), { code: 'ENOSPC' }));
}

describe('a full disk', () => {
  it('gives storage_full and leaves nothing behind', async () => {
    fillDiskAfterOneWrite();

    const upload = await uploadTestFile(await server.signUp());

    expect(upload).toMatchObject({ status: 507, body: { error: { code: 'storage_full' } } });
    expect(await listStoredFileNames(server, upload.id)).toEqual([]);
  });

  it('lets the same id be uploaded later', async () => {
    const user = await server.signUp();
    fillDiskAfterOneWrite();
    const { id } = await uploadTestFile(user);

    expect((await uploadTestFile(user, { id })).status).toBe(201);
  });
});

describe('the deletion queue', () => {
  it('retries a deletion that storage refused', async () => {
    const user = await server.signUp();
    const { id, path } = await uploadTestFile(user);
    vi.spyOn(mediaStorage, 'deleteObject').mockRejectedValue(new Error('storage is unreachable'));
    expect((await user.delete(path)).status).toBe(204);
    vi.restoreAllMocks();

    await deleteQueuedFiles(server.dependencies);

    expect(await listStoredFileNames(server, id)).toEqual([]);
  });

  it('leaves an upload in progress alone', async () => {
    const { putObject } = mediaStorage;
    vi.spyOn(mediaStorage, 'putObject').mockImplementation(async (objectKey, bytes) => {
      await putObject(objectKey, bytes);
      await deleteQueuedFiles(server.dependencies);
    });

    const { id } = await uploadTestFile(await server.signUp());

    expect(await listStoredFileNames(server, id)).toHaveLength(2);
  });

  it('keeps a committed upload for good', async () => {
    const { id } = await uploadTestFile(await server.signUp());

    server.clock.setTime(addHours(new Date(), 2));
    await deleteQueuedFiles(server.dependencies);

    expect(await listStoredFileNames(server, id)).toHaveLength(2);
  });
});
