import { setUpRealServer } from '@/dev/testing/sync/setUpRealServer';
import { selectMocById } from '@/redux/selectors/records';
import { selectRecordErrorCode, selectUnsyncedCount } from '@/redux/selectors/syncStatus';

import { saveMoc } from './saveRecords';

const server = setUpRealServer();

async function startWithPublishedMoc() {
  const context = await server.startDevices();
  const { phone, tablet } = context;
  const draft = { title: 'Crane', visibility: 'published' } as const;
  const moc = await phone.dispatch(saveMoc(draft, phone.pickPhoto()));
  await phone.synchronize();
  await tablet.synchronize();
  return { ...context, moc };
}

describe('publishing', () => {
  it('publishes a new MOC once its first photo is uploaded', async () => {
    const { phone, guestHttp, moc } = await startWithPublishedMoc();

    expect((await guestHttp.get(`/mocs/${moc.id}`)).status).toBe(200);
    expect(phone.select(selectUnsyncedCount)).toBe(0);
  });

  it('fails without a photo', async () => {
    const { phone } = await server.startDevices();

    const moc = await phone.dispatch(saveMoc({ title: 'Crane', visibility: 'published' }));
    await phone.synchronize();

    expect(phone.select(selectRecordErrorCode, 'moc', moc.id)).toBe('photo_required');
  });

  it('is not repeated by a later description edit from the other device', async () => {
    const { phone, tablet, guestHttp, moc } = await startWithPublishedMoc();
    await phone.dispatch(saveMoc({ ...moc, visibility: 'private' }));
    await phone.synchronize();

    await tablet.dispatch(saveMoc({ ...moc, description: 'later' }));
    await tablet.synchronize();

    expect(tablet.select(selectMocById, moc.id)?.description).toBe('later');
    expect((await guestHttp.get(`/mocs/${moc.id}`)).status).toBe(403);
  });

  it('holds back a photo that was added while unpublishing until the MOC is private', async () => {
    const { phone, guestHttp, moc } = await startWithPublishedMoc();
    phone.transport.setFault({ status: 400 }, 'PUT /mocs');
    const photo = phone.pickPhoto();

    await phone.dispatch(saveMoc({ ...moc, visibility: 'private' }, photo));
    await phone.synchronize();

    expect((await guestHttp.get(`/media/${photo.id}`)).status).toBe(404);
  });

  it('marks the visibility as pending until the server has it', async () => {
    const { phone, moc } = await startWithPublishedMoc();
    phone.goOffline();

    await phone.dispatch(saveMoc({ ...moc, visibility: 'private' }));
    expect(phone.select(selectMocById, moc.id)?.isVisibilityPending).toBe(true);

    await phone.reconnect();
    expect(phone.select(selectMocById, moc.id)?.isVisibilityPending).toBeUndefined();
  });
});

it('keeps a published MOC, without its photos, that a restore from backup has lost', async () => {
  const { phone, moc } = await startWithPublishedMoc();
  await server.restoreEmptyBackup();

  await phone.synchronize();

  expect(phone.select(selectMocById, moc.id)).toMatchObject({ title: moc.title, photos: [] });
  expect(phone.select(selectRecordErrorCode, 'moc', moc.id)).toBe('photo_required');
});
