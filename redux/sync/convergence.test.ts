import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';

import { runCleanups } from '@/dev/testing/cleanups';
import { setUpRealServer } from '@/dev/testing/sync/setUpRealServer';
import { buildPhotoChanges } from '@/dev/testing/sync/startSyncDevice';
import { selectUnsyncedChanges } from '@/redux/selectors/syncStatus';
import { getLiveRecord } from '@/utils/tombstones';

import { deleteCopies, deleteMocs, saveCopies, saveMoc } from './saveRecords';

const SEED = Number(process.env.CONVERGENCE_SEED ?? 20_260_111);
const RUN_COUNT = Number(process.env.CONVERGENCE_RUN_COUNT ?? 25);
const TIMEOUT_PER_RUN_MS = 30_000;
const PATHS = { copy: '/copies', moc: '/mocs' };
const server = setUpRealServer();

const stepArbitrary = fc.record({
  deviceName: fc.constantFrom('phone', 'tablet'),
  recordType: fc.constantFrom('copy', 'moc', 'moc'),
  action: fc.oneof(
    { weight: 8, arbitrary: fc.constantFrom('edit', 'addPhoto', 'toggleVisibility', 'setFault') },
    { weight: 3, arbitrary: fc.constantFrom('removePhoto', 'restart', 'clearFault') },
    { weight: 1, arbitrary: fc.constant('delete') },
  ),
  fault: fc.constantFrom('drop_request', 'drop_response', 'delay_response', { status: 503 }),
  routePart: fc.constantFrom('', '', 'PUT', 'GET', '/media'),
});

/** One record that both devices write, with a log of what its owner did. */
function createScenarioRecord(recordType, item) {
  const id = randomUUID();
  const log = { writes: [], visibilityChoices: [], keptPhotoIds: new Set(), removedPhotoIds: [] };
  const getEntry = (device) => device.getStore().getState().records[recordType][id];

  async function save(device, changes, options?) {
    const text = `write ${log.writes.length}`;
    const record = await (recordType === 'moc'
      ? device.dispatch(saveMoc({ id, title: text, ...changes }, options))
      : device.dispatch(saveCopies([{ id, item, notes: text }], options)).then(([copy]) => copy));
    log.writes.push({ updatedAt: record.updatedAt, text });
    if (changes.visibility) {
      log.visibilityChoices.push({ updatedAt: record.updatedAt, text: changes.visibility });
    }
  }

  const actions = {
    edit: (device) => save(device, {}),
    addPhoto(device) {
      const photo = device.pickPhoto();
      log.keptPhotoIds.add(photo.id);
      return save(device, {}, photo);
    },
    async removePhoto(device) {
      const [photoId] = device.listPhotoIds(recordType, id);
      if (photoId) {
        log.keptPhotoIds.delete(photoId);
        log.removedPhotoIds.push(photoId);
        await save(device, {}, { fileChanges: buildPhotoChanges({ removedIds: [photoId] }) });
      }
    },
    async toggleVisibility(device) {
      const isPublished = getLiveRecord(getEntry(device))?.visibility === 'published';
      if (recordType === 'moc' && (isPublished || device.listPhotoIds('moc', id).length > 0)) {
        await save(device, { visibility: isPublished ? 'private' : 'published' });
      }
    },
    async delete(device) {
      if (getLiveRecord(getEntry(device))) {
        await device.dispatch(recordType === 'moc' ? deleteMocs([id]) : deleteCopies([id]));
        log.writes.push({ updatedAt: getEntry(device).record.updatedAt, text: undefined });
      }
    },
  };
  return { id, recordType, log, actions, getEntry };
}

/** Two devices can write in the same millisecond, and then either write may win. */
function listLatestTexts(writes) {
  const latestTimestamp = writes
    .map(({ updatedAt }) => updatedAt)
    .sort()
    .at(-1);
  return writes.filter(({ updatedAt }) => updatedAt === latestTimestamp).map(({ text }) => text);
}

async function runStep(device, record, { action, fault, routePart }) {
  if (action === 'setFault') {
    device.transport.setFault(fault, routePart);
  } else if (action === 'clearFault') {
    device.transport.clearFault();
  } else if (action === 'restart') {
    await device.restart();
  } else {
    await record.actions[action](device);
  }
  const cycle = device.synchronize();
  await (device.transport.isDelaying()
    ? Promise.race([cycle, device.transport.waitForDelayedResponse()])
    : cycle);
}

async function settleDevices(devices, moc) {
  for (const device of devices) {
    await device.reconnect();
    // The other device removed the last photo; the app asks the builder to make the MOC private.
    if (moc.getEntry(device)?.errorCode === 'photo_required') {
      await moc.actions.toggleVisibility(device);
      await device.synchronize();
    }
  }
  for (const device of devices) {
    await device.synchronize();
  }
}

async function expectConvergence({ phone, tablet, http }, { recordType, log, getEntry }) {
  const [serverRecord] = (await http.get(PATHS[recordType])).data.records;
  expect(getEntry(phone).record).toEqual(serverRecord);
  expect(getEntry(tablet).record).toEqual(serverRecord);
  expect(listLatestTexts(log.writes)).toContain(serverRecord.title ?? serverRecord.notes);

  const photoIds = (serverRecord.photos ?? []).map(({ storageKey }) => storageKey);
  expect(photoIds.filter((photoId) => log.removedPhotoIds.includes(photoId))).toEqual([]);
  const wasDeleted = log.writes.some(({ text }) => text === undefined);
  expect(photoIds).toEqual(expect.arrayContaining(wasDeleted ? [] : [...log.keptPhotoIds]));
}

async function expectPrivacy({ guestHttp }, { id, log }) {
  if (!listLatestTexts(log.visibilityChoices).includes('published')) {
    for (const path of [`/mocs/${id}`, ...[...log.keptPhotoIds].map((key) => `/media/${key}`)]) {
      expect((await guestHttp.get(path)).status).toBeGreaterThanOrEqual(400);
    }
  }
}

async function runScenario(steps) {
  const context = await server.startDevices();
  const { phone, tablet, item } = context;
  const records = {
    copy: createScenarioRecord('copy', item),
    moc: createScenarioRecord('moc', item),
  };
  await records.copy.actions.edit(phone);
  await records.moc.actions.addPhoto(phone);
  await settleDevices([phone, tablet], records.moc);

  for (const step of steps) {
    await runStep(context[step.deviceName], records[step.recordType], step);
  }
  await settleDevices([phone, tablet], records.moc);

  expect([phone, tablet].flatMap((device) => device.select(selectUnsyncedChanges))).toEqual([]);
  await expectConvergence(context, records.copy);
  await expectConvergence(context, records.moc);
  await expectPrivacy(context, records.moc);
}

it(
  'converges on the latest writes, with no photo lost or exposed, after any steps and faults',
  () =>
    fc.assert(
      fc
        .asyncProperty(fc.array(stepArbitrary, { maxLength: 30, size: 'max' }), runScenario)
        .afterEach(runCleanups),
      { seed: SEED, numRuns: RUN_COUNT },
    ),
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
