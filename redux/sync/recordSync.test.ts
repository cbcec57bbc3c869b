import { randomUUID } from 'node:crypto';

import { setUpRealServer } from '@/dev/testing/sync/setUpRealServer';
import {
  selectCopies,
  selectCopyById,
  selectMocs,
  selectWishlistEntries,
} from '@/redux/selectors/records';
import {
  selectRecordErrorCode,
  selectSyncStatus,
  selectUnsyncedCount,
} from '@/redux/selectors/syncStatus';

import { deleteCopies, saveCopies, saveMoc, saveWishlistEntries } from './saveRecords';

const HOUR_MS = 3_600_000;
const server = setUpRealServer();

async function startWithSharedCopy() {
  const context = await server.startDevices();
  const [copy] = await context.phone.dispatch(saveCopies([{ item: context.item }]));
  await context.phone.synchronize();
  await context.tablet.synchronize();
  const editNotes = (device, notes) => device.dispatch(saveCopies([{ ...copy, notes }]));
  const getNotes = (device) => device.select(selectCopyById, copy.id)?.notes;
  return { ...context, copy, editNotes, getNotes };
}

it('delivers a copy, a MOC and a wishlist entry to the other device', async () => {
  const { phone, tablet, item } = await server.startDevices();

  await phone.dispatch(saveCopies([{ item, notes: 'Boxed' }]));
  await phone.dispatch(saveMoc({ title: 'Crane' }));
  await phone.dispatch(saveWishlistEntries([{ item }]));
  await phone.synchronize();
  await tablet.synchronize();

  expect(tablet.select(selectCopies)).toMatchObject([{ item, notes: 'Boxed' }]);
  expect(tablet.select(selectMocs)).toMatchObject([{ title: 'Crane' }]);
  expect(tablet.select(selectWishlistEntries)).toMatchObject([{ item }]);
});

it('delivers more copies than fit in one batch or one page', async () => {
  const { phone, tablet, item } = await server.startDevices();

  await phone.dispatch(saveCopies(Array.from({ length: 1201 }, () => ({ item }))));
  await phone.synchronize();
  await tablet.synchronize();

  expect(tablet.select(selectCopies)).toHaveLength(1201);
});

describe('conflicts', () => {
  it('keeps the later edit when the earlier one arrives last', async () => {
    const { phone, tablet, editNotes, getNotes } = await startWithSharedCopy();
    phone.goOffline();
    await editNotes(phone, 'earlier');
    tablet.services.clock.errorMs = 500;
    await editNotes(tablet, 'later');
    await tablet.synchronize();

    await phone.reconnect();

    expect(getNotes(phone)).toBe('later');
    expect(phone.select(selectUnsyncedCount)).toBe(0);
  });

  it('removes a deleted copy from the other device', async () => {
    const { phone, tablet, copy } = await startWithSharedCopy();

    await phone.dispatch(deleteCopies([copy.id]));
    await phone.synchronize();
    await tablet.synchronize();

    expect(tablet.select(selectCopies)).toEqual([]);
  });

  it('restores a deleted copy that the other device edits later', async () => {
    const { phone, tablet, copy, editNotes, getNotes } = await startWithSharedCopy();
    await phone.dispatch(deleteCopies([copy.id]));
    await phone.synchronize();

    await editNotes(tablet, 'still mine');
    await tablet.synchronize();
    await phone.synchronize();

    expect(getNotes(phone)).toBe('still mine');
  });

  it('keeps an edit made while the previous one is being pushed', async () => {
    const { phone, tablet, editNotes, getNotes } = await startWithSharedCopy();
    phone.transport.setFault('delay_response', 'PUT /copies');
    await editNotes(phone, 'first');
    await phone.transport.waitForDelayedResponse();

    await editNotes(phone, 'second');
    await phone.reconnect();
    await tablet.synchronize();

    expect([getNotes(phone), getNotes(tablet)]).toEqual(['second', 'second']);
  });

  it('keeps an edit made while a pull of the same copy is under way', async () => {
    const { phone, tablet, editNotes, getNotes } = await startWithSharedCopy();
    await editNotes(tablet, 'pulled');
    await tablet.synchronize();
    phone.transport.setFault('delay_response', 'GET /copies');
    void phone.synchronize();
    await phone.transport.waitForDelayedResponse();

    await editNotes(phone, 'typed meanwhile');
    await phone.reconnect();

    expect(getNotes(phone)).toBe('typed meanwhile');
  });
});

describe('a wrong clock', () => {
  it('lets a later edit win from a device that is an hour behind', async () => {
    const { phone, tablet, editNotes, getNotes } = await startWithSharedCopy();
    phone.services.clock.errorMs = -HOUR_MS;
    await phone.synchronize();
    tablet.goOffline();
    tablet.services.clock.errorMs = -500;
    await editNotes(tablet, 'earlier');
    await editNotes(tablet, 'earlier again');
    await tablet.reconnect();

    await editNotes(phone, 'later');
    await phone.synchronize();

    expect(getNotes(phone)).toBe('later');
  });

  it('pushes an edit again with the server time after clock_skew', async () => {
    const { phone, tablet, editNotes, getNotes } = await startWithSharedCopy();
    phone.services.clock.errorMs = HOUR_MS;

    await editNotes(phone, 'from the future');
    await phone.synchronize();
    await tablet.synchronize();

    expect(getNotes(tablet)).toBe('from the future');
  });

  it('corrects the visibility timestamp of a MOC too', async () => {
    const { phone } = await server.startDevices();
    phone.services.clock.errorMs = HOUR_MS;

    const moc = await phone.dispatch(saveMoc({ title: 'Crane' }));
    await phone.synchronize();

    expect(phone.select(selectSyncStatus, 'moc', moc.id)).toBe('synced');
  });
});

describe('faults', () => {
  it.each(['drop_request', 'drop_response', { status: 429 }, { status: 503 }] as const)(
    'keeps an edit pending after %j',
    async (fault) => {
      const { phone, copy, editNotes } = await startWithSharedCopy();
      phone.transport.setFault(fault);

      await editNotes(phone, 'waiting');
      await phone.synchronize();

      expect(phone.select(selectSyncStatus, 'copy', copy.id)).toBe('pending');
    },
  );

  it('pushes a pending edit after a restart', async () => {
    const { phone, tablet, editNotes, getNotes } = await startWithSharedCopy();
    phone.goOffline();
    await editNotes(phone, 'typed in the basement');

    await phone.restart();
    await phone.reconnect();
    await tablet.synchronize();

    expect(getNotes(tablet)).toBe('typed in the basement');
  });

  it('pulls a page again when storing it failed', async () => {
    const { phone, tablet, editNotes, getNotes } = await startWithSharedCopy();
    await editNotes(phone, 'new');
    await phone.synchronize();
    jest.spyOn(tablet.services.keyValueStorage, 'multiSet').mockRejectedValueOnce(new Error());
    await tablet.synchronize();

    await tablet.restart();
    await tablet.synchronize();

    expect(getNotes(tablet)).toBe('new');
  });

  it('sends its records again after the server is restored from an older backup', async () => {
    const { phone, http, copy } = await startWithSharedCopy();
    await server.restoreEmptyBackup();

    await phone.synchronize();

    expect((await http.get('/copies')).data.records).toMatchObject([{ id: copy.id }]);
  });
});

describe('a rejected record', () => {
  async function saveValidAndUnknownItem() {
    const { phone, item } = await server.startDevices();
    const unknownItem = { ...item, id: randomUUID() };
    const [rejected, valid] = await phone.dispatch(saveCopies([{ item: unknownItem }, { item }]));
    await phone.synchronize();
    return { phone, rejected, valid };
  }

  it('is marked failed with the reason', async () => {
    const { phone, rejected } = await saveValidAndUnknownItem();

    expect(phone.select(selectSyncStatus, 'copy', rejected.id)).toBe('failed');
    expect(phone.select(selectRecordErrorCode, 'copy', rejected.id)).toBe('unknown_item');
  });

  it('does not hold up the others', async () => {
    const { phone, valid } = await saveValidAndUnknownItem();

    expect(phone.select(selectSyncStatus, 'copy', valid.id)).toBe('synced');
  });

  it('is reported once, without its content', async () => {
    const { phone } = await saveValidAndUnknownItem();

    expect(phone.services.crashReporter.reportSyncFailure.mock.calls).toEqual([
      [{ recordType: 'copy', errorCode: 'unknown_item' }],
    ]);
  });
});
