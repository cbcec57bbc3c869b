import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createConnection } from 'mysql2/promise';
import { describe, expect, it } from 'vitest';

import { runCommand } from '../src/testing/runCommand';
import { TEST_ITEMS, withTestCatalogDirectory } from '../src/testing/testCatalog';
import { TEST_CATALOG_FILES } from '../src/testing/testCatalogFiles';
import { buildSalesCsv } from '../src/testing/testValues';
import { startDeployment } from './deployment';
import { startDisposableMysql } from './disposableMysql';

// Large enough that each operation is still writing when the test kills it.
const EXTRA_PART_NUMBERS = Array.from({ length: 50_000 }, (_, index) => `extra${index}`);
const ROWS_BEFORE_CRASH = 2000;
const LARGE_CATALOG = {
  parts:
    TEST_CATALOG_FILES.parts +
    EXTRA_PART_NUMBERS.map((number) => `${number},Extra part,11,Plastic`).join('\n'),
};

const mysql = await startDisposableMysql();

async function writeSalesFile({ environment }, csvText) {
  const file = path.join(environment.MEDIA_DIRECTORY, 'sales.csv');
  await writeFile(file, csvText);
  return file;
}

async function getUsedRange({ guest }) {
  const { valueRanges } = (await guest.get(`/catalog/${TEST_ITEMS.falcon}`)).body;
  return valueRanges.find((range) => range.grade === 'used');
}

async function countCatalogItems(deployment) {
  await deployment.server.stop();
  deployment.server = await deployment.startProcess();
  return (await deployment.guest.get('/catalog')).body.totalCount;
}

/** Starts an operation, and once it has written some rows kills either MySQL or its process. */
async function interruptWrites(target, startOperation) {
  const initialRowCount = await mysql.countInsertedRows();
  const killProcess = await startOperation();
  await expect.poll(mysql.countInsertedRows).toBeGreaterThan(initialRowCount + ROWS_BEFORE_CRASH);
  if (target === 'MySQL') {
    await mysql.kill();
    await mysql.start();
  } else {
    await killProcess();
  }
}

async function interruptCommand(target, { environment }, commandArguments) {
  const abortController = new AbortController();
  let result;
  await interruptWrites(target, () => {
    result = runCommand(environment, commandArguments, abortController.signal);
    return () => abortController.abort();
  });
  expect((await result).exitCode).not.toBe(0);
}

describe.each(['the process', 'MySQL'])('when %s is killed', (target) => {
  it('keeps the previous catalog, and the import can be repeated', async () => {
    const deployment = await startDeployment(mysql);
    const initialCount = await countCatalogItems(deployment);

    await withTestCatalogDirectory(LARGE_CATALOG, async (directory) => {
      await interruptCommand(target, deployment, ['catalog', 'import', directory]);
      expect(await countCatalogItems(deployment)).toBe(initialCount);

      await deployment.runCommand('catalog', 'import', directory);
      expect(await countCatalogItems(deployment)).toBe(initialCount + EXTRA_PART_NUMBERS.length);
    });
  });

  it('stores none of a sales file', async () => {
    const deployment = await startDeployment(mysql);
    const file = await writeSalesFile(deployment, buildSalesCsv(Array(100_000).fill(10)));

    await interruptCommand(target, deployment, ['sales', 'import', file]);

    await deployment.runCommand('values', 'recompute');
    expect((await getUsedRange(deployment)).sampleSize).toBe(0);
  });

  it('keeps the previous ranges during the nightly job, and the next start finishes it', async () => {
    const deployment = await startDeployment(mysql);
    await withTestCatalogDirectory(LARGE_CATALOG, (directory) =>
      deployment.runCommand('catalog', 'import', directory),
    );
    const partSales = EXTRA_PART_NUMBERS.map(
      (number) => buildSalesCsv([1], { type: 'part', number }).split('\n')[1],
    );
    const salesCsv = [buildSalesCsv([10, 20, 30, 40, 50]), ...partSales].join('\n');
    await deployment.runCommand('sales', 'import', await writeSalesFile(deployment, salesCsv));
    await deployment.server.stop();
    const connection = await createConnection(deployment.environment.DATABASE_URL);
    await connection.query("UPDATE value_computations SET computed_at = '2020-01-01'");
    await connection.end();

    await interruptWrites(target, async () => {
      deployment.server = await deployment.startProcess();
      return () => deployment.server.stop('SIGKILL');
    });
    await deployment.server.stop('SIGKILL');
    await deployment.startProcess();

    expect(await getUsedRange(deployment)).toMatchObject({ low: '14.00', high: '46.00' });
    await expect.poll(async () => (await getUsedRange(deployment)).computedAt).not.toMatch(/^2020/);
  });
});
