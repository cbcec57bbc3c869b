import { beforeEach, expect, it } from 'vitest';

import { importTestCatalog, TEST_ITEMS } from '../../testing/testCatalog';
import { startTestServer } from '../../testing/testServer';
import {
  buildSalesCsv,
  deleteValuationData,
  getDateDaysAgo,
  runImportCommand,
} from '../../testing/testValues';
import { createValuationJobs } from './jobs';
import { recomputeValues } from './recomputeValues';
import { getValueRanges } from './valueRangeRepository';

const server = await startTestServer();
const { database } = server.dependencies;
await importTestCatalog(server);

beforeEach(async () => {
  await deleteValuationData(server);
  await runImportCommand(server, 'sales', buildSalesCsv([10, 20, 30, 40, 50]));
});

const getTimeInDays = (dayCount) => new Date(`${getDateDaysAgo(-dayCount)}T00:00:01.000Z`);
const runJob = () => createValuationJobs(server.dependencies)[0].run();
const getUsedRange = async () => (await getValueRanges(database, TEST_ITEMS.falcon, 'USD'))[0];

it('does nothing when the ranges were computed today', async () => {
  expect(await runJob()).toBeNull();
});

it('catches up after missed nights', async () => {
  server.clock.setTime(getTimeInDays(100));

  await runJob();

  expect(await getUsedRange()).toMatchObject({
    windowDays: 365,
    computedAt: getTimeInDays(100).toISOString(),
  });
});

it('removes a range whose sales have all left the window', async () => {
  server.clock.setTime(getTimeInDays(400));

  await runJob();

  expect(await getUsedRange()).toMatchObject({ low: null, sampleSize: 0 });
});

it('runs once when two schedulers start it together', async () => {
  server.clock.setTime(getTimeInDays(1));

  const summaries = await Promise.all([runJob(), runJob()]);

  expect(summaries.filter((summary) => summary !== null)).toHaveLength(1);
});

it('serves the previous ranges until a recomputation commits', async () => {
  const previousRange = await getUsedRange();

  const rangeBeforeCommit = await database.transaction(async (transaction) => {
    await recomputeValues(transaction, getTimeInDays(400));
    return getUsedRange();
  });

  expect(rangeBeforeCommit).toEqual(previousRange);
});
