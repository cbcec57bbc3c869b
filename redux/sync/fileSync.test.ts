import { range } from 'es-toolkit';

import { setUpRealServer } from '@/dev/testing/sync/setUpRealServer';
import { buildPhotoChanges } from '@/dev/testing/sync/startSyncDevice';
import { selectRecordErrorCode, selectUnsyncedCount } from '@/redux/selectors/syncStatus';

import { retryFailedChanges } from './retryFailedChanges';
import { deleteCopies, saveCopies } from './saveRecords';

const server = setUpRealServer();

async function startWithSharedCopy() {
  const context = await server.startDevices();
  const [copy] = await context.phone.dispatch(saveCopies([{ item: context.item }]));
  await context.phone.synchronize();
  await context.tablet.synchronize();
  async function addPhoto(device, content?) {
    const photo = device.pickPhoto(content);
    await device.dispatch(saveCopies([copy], photo));
    await device.synchronize();
    return photo.id;
  }
  return { ...context, copy, addPhoto };
}

describe('photos of a copy', () => {
  it('uploads a photo that was added offline before a restart', async () => {
    const { phone, tablet, copy } = await startWithSharedCopy();
    phone.goOffline();
    const photo = phone.pickPhoto();
    await phone.dispatch(saveCopies([copy], photo));
    phone.services.files.delete(photo.fileChanges[0].addedFiles[0].uri);

    await phone.restart();
    await phone.reconnect();
    await tablet.synchronize();

    expect(tablet.listPhotoIds('copy', copy.id)).toEqual([photo.id]);
  });

  it('deletes the local file after the upload', async () => {
    const { phone, addPhoto } = await startWithSharedCopy();

    await addPhoto(phone);

    expect(phone.listDocumentFiles()).toEqual([]);
  });

  it('caches the thumbnail after the upload', async () => {
    const { phone, session, addPhoto } = await startWithSharedCopy();

    const photoId = await addPhoto(phone);

    expect(phone.services.imageCache.prefetchImages).toHaveBeenCalledWith(
      [`${phone.transport.url}/media/${photoId}?size=thumbnail`],
      { Authorization: `Bearer ${session.token}` },
    );
  });

  it('keeps a photo when a later edit from the other device wins', async () => {
    const { phone, tablet, copy, addPhoto } = await startWithSharedCopy();
    const photoId = await addPhoto(phone);

    await tablet.dispatch(saveCopies([{ ...copy, notes: 'later' }]));
    await tablet.synchronize();
    await phone.synchronize();

    expect(phone.listPhotoIds('copy', copy.id)).toEqual([photoId]);
  });

  it("shows the other device's photo on a copy that failed to sync", async () => {
    const { phone, tablet, copy, addPhoto } = await startWithSharedCopy();
    await tablet.dispatch(saveCopies([{ ...copy, wearGrade: 9 }]));
    const photoId = await addPhoto(phone);

    await tablet.synchronize();

    expect(tablet.listPhotoIds('copy', copy.id)).toEqual([photoId]);
  });

  it('delivers the order of the photos', async () => {
    const { phone, tablet, copy, addPhoto } = await startWithSharedCopy();
    const orderedIds = [await addPhoto(phone), await addPhoto(phone)].reverse();

    await phone.dispatch(saveCopies([copy], { fileChanges: buildPhotoChanges({ orderedIds }) }));
    await phone.synchronize();
    await tablet.synchronize();

    expect(tablet.listPhotoIds('copy', copy.id)).toEqual(orderedIds);
  });

  it('stores one photo when the upload is repeated after a lost response', async () => {
    const { phone, copy, addPhoto } = await startWithSharedCopy();
    phone.transport.setFault('drop_response', 'POST /media');
    const photoId = await addPhoto(phone);

    await phone.reconnect();

    expect(phone.listPhotoIds('copy', copy.id)).toEqual([photoId]);
    expect(phone.select(selectUnsyncedCount)).toBe(0);
  });

  it('deletes a removed photo whose upload response was lost', async () => {
    const { phone, http, copy, addPhoto } = await startWithSharedCopy();
    phone.transport.setFault('drop_response', 'POST /media');
    const photoId = await addPhoto(phone);

    const fileChanges = buildPhotoChanges({ removedIds: [photoId] });
    await phone.dispatch(saveCopies([copy], { fileChanges }));
    await phone.reconnect();

    expect((await http.get(`/media/${photoId}`)).status).toBe(404);
  });

  it('drops a photo whose copy the other device has deleted since', async () => {
    const { phone, tablet, copy, addPhoto } = await startWithSharedCopy();
    phone.transport.setFault('drop_request', 'POST /media');
    await addPhoto(phone);
    await tablet.dispatch(deleteCopies([copy.id]));
    await tablet.synchronize();

    await phone.reconnect();

    expect(phone.select(selectUnsyncedCount)).toBe(0);
    expect(phone.listDocumentFiles()).toEqual([]);
  });

  it('deletes the queued photos of a deleted copy', async () => {
    const { phone, copy, addPhoto } = await startWithSharedCopy();
    phone.goOffline();
    await addPhoto(phone);

    await phone.dispatch(deleteCopies([copy.id]));

    expect(phone.listDocumentFiles()).toEqual([]);
  });

  it('pulls while an upload keeps failing to connect', async () => {
    const { phone, tablet, copy, addPhoto } = await startWithSharedCopy();
    phone.transport.setFault('drop_request', 'POST /media');
    await addPhoto(phone);
    const otherPhotoId = await addPhoto(tablet);

    await phone.synchronize();

    expect(phone.listPhotoIds('copy', copy.id)).toContain(otherPhotoId);
  });
});

describe('a failed upload', () => {
  it('keeps the reason and lets the next photo through', async () => {
    const { phone, http, copy, addPhoto } = await startWithSharedCopy();

    await addPhoto(phone, 'not a picture');
    const nextPhotoId = await addPhoto(phone);

    expect(phone.select(selectRecordErrorCode, 'copy', copy.id)).toBe('unsupported_media_type');
    expect((await http.get(`/media/${nextPhotoId}`)).status).toBe(200);
  });

  it('is reported', async () => {
    const { phone, addPhoto } = await startWithSharedCopy();

    await addPhoto(phone, 'not a picture');

    expect(phone.services.crashReporter.reportSyncFailure.mock.calls).toEqual([
      [{ recordType: 'mediaFile', errorCode: 'unsupported_media_type' }],
    ]);
  });

  it.each([200, 404])('keeps the local file when a proxy answers %i', async (status) => {
    const { phone, addPhoto } = await startWithSharedCopy();
    phone.transport.setFault({ status }, 'POST /media');

    await addPhoto(phone);

    expect(phone.listDocumentFiles()).toHaveLength(1);
  });

  it('uploads on retry', async () => {
    const { phone, http, copy, addPhoto } = await startWithSharedCopy();
    phone.transport.setFault({ status: 413 }, 'POST /media');
    const photoId = await addPhoto(phone);
    phone.transport.clearFault();

    await phone.dispatch(retryFailedChanges(copy.id));

    expect((await http.get(`/media/${photoId}`)).status).toBe(200);
  });

  it('results from a local file that no longer exists', async () => {
    const { phone, copy, addPhoto } = await startWithSharedCopy();
    phone.goOffline();
    await addPhoto(phone);
    phone.services.files.clear();

    await phone.reconnect();

    expect(phone.select(selectRecordErrorCode, 'copy', copy.id)).toBe('file_missing');
  });
});

describe('21 photos that two devices added offline', () => {
  async function addPhotosOnBothDevices() {
    const context = await startWithSharedCopy();
    const { phone, tablet, copy, addPhoto } = context;
    tablet.goOffline();
    const surplusPhotoId = await addPhoto(tablet);
    const addedFiles = range(20).flatMap(() => phone.pickPhoto().fileChanges[0].addedFiles);
    await phone.dispatch(saveCopies([copy], { fileChanges: buildPhotoChanges({ addedFiles }) }));
    await phone.synchronize();
    await tablet.reconnect();
    return { ...context, surplusPhotoId, firstPhotoId: addedFiles[0].id };
  }

  it('leave the last one on its device, failed with the reason', async () => {
    const { tablet, copy } = await addPhotosOnBothDevices();

    expect(tablet.listPhotoIds('copy', copy.id)).toHaveLength(21);
    expect(tablet.select(selectRecordErrorCode, 'copy', copy.id)).toBe('file_limit_reached');
  });

  it('let the last one through after another is removed', async () => {
    const { tablet, http, copy, surplusPhotoId, firstPhotoId } = await addPhotosOnBothDevices();
    const fileChanges = buildPhotoChanges({ removedIds: [firstPhotoId] });

    await tablet.dispatch(saveCopies([copy], { fileChanges }));
    await tablet.dispatch(retryFailedChanges(copy.id));

    expect((await http.get(`/media/${surplusPhotoId}`)).status).toBe(200);
  });
});
