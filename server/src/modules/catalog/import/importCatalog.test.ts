import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { beforeEach, describe, expect, it } from 'vitest';

import {
  importTestCatalog,
  TEST_ITEMS,
  withTestCatalogDirectory,
} from '../../../testing/testCatalog';
import { TEST_CATALOG_FILES as FILES } from '../../../testing/testCatalogFiles';
import { startTestServer } from '../../../testing/testServer';
import { createItemId } from '../itemId';
import { loadCatalogSnapshot } from '../loadCatalogSnapshot';

const server = await startTestServer();
const { catalog, database } = server.dependencies;
const SETS_WITHOUT_FALCON = FILES.sets.replace(/75192-1.*\n/, '');

beforeEach(() => importTestCatalog(server));

function runImportWithGzippedSets(bytes: Buffer) {
  return withTestCatalogDirectory({ sets: null }, async (directory) => {
    await writeFile(path.join(directory, 'sets.csv.gz'), bytes);
    return server.runCommand('catalog', 'import', directory);
  });
}

describe('derived fields', () => {
  it('gives an item the same id on every server', () => {
    expect(catalog.getSnapshot().findItemByNumber('set', '75192-1').id).toBe(
      'a35f9795-4a5c-5d3c-ab42-b5630a2a7e86',
    );
  });

  it('gives a minifig the theme and year of its earliest set', () => {
    const minifig = catalog.getSnapshot().findItem(TEST_ITEMS.hanSolo);

    expect(minifig).toMatchObject({ theme: 'Star Wars', year: 2017 });
  });

  it('gives a part that only minifigs hold the year of their earliest set', () => {
    expect(catalog.getSnapshot().findItem(TEST_ITEMS.minifigHead).year).toBe(2017);
  });

  it('gives a part the image of its most common color', () => {
    const { imageUrl } = catalog.getSnapshot().findItem(TEST_ITEMS.brick2x4);

    expect(imageUrl).toBe('https://images.example/3001-4.jpg');
  });

  it('uses the highest inventory version', async () => {
    await importTestCatalog(server, {
      inventories: `${FILES.inventories}7,3,75355-1\n8,2,75355-1`,
      inventory_parts: `${FILES.inventory_parts}7,3710,0,9,False,\n8,3023,0,1,False,`,
    });

    const contents = catalog.getSnapshot().getContents(TEST_ITEMS.xWing);
    expect(contents).toMatchObject([{ item: { number: '3710' }, quantity: 9 }]);
  });

  it('groups mold variants that are related through a third part, but not prints', async () => {
    await importTestCatalog(server, {
      part_relationships: `${FILES.part_relationships}M,3001a,3023\nP,3710,3001`,
    });

    const [brickGroup, platesGroup, printGroup] = ['3001', '3023', '3710'].map((number) =>
      catalog.getSnapshot().getMoldGroupKey(createItemId('part', number)),
    );
    expect(platesGroup).toBe(brickGroup);
    expect(printGroup).not.toBe(brickGroup);
  });
});

describe('accepted files', () => {
  it('reads gzipped files and prints a summary', async () => {
    const { stdout } = await runImportWithGzippedSets(gzipSync(FILES.sets));

    expect(stdout).toContain('Imported 13 items');
  });

  it("reads an older download's booleans", async () => {
    await importTestCatalog(server, {
      colors: FILES.colors.replaceAll('False', 'f').replace('True', 't'),
    });

    expect(catalog.getSnapshot().findColor(47).isTransparent).toBe(true);
  });

  it('needs no mapping, element or relationship file', async () => {
    const summary = await importTestCatalog(server, {
      elements: null,
      part_relationships: null,
      part_mappings: null,
      set_mappings: null,
      color_mappings: null,
    });

    expect(summary.itemCount).toBe(13);
  });

  it('skips and counts rows with an unknown inventory, part or color', async () => {
    const cleanSummary = await importTestCatalog(server);

    const summary = await importTestCatalog(server, {
      inventory_parts: `${FILES.inventory_parts}99,3001,0,1,False,\n1,nope,0,1,False,\n1,3001,555,1,False,`,
    });

    expect(summary.danglingRowCount - cleanSummary.danglingRowCount).toBe(3);
  });
});

describe('a newer download', () => {
  it('removes a missing item from search', async () => {
    await importTestCatalog(server, { sets: SETS_WITHOUT_FALCON });

    expect((await server.guest.get('/catalog?q=falcon')).body.items).toEqual([]);
  });

  it('keeps a missing item readable with its contents', async () => {
    const { contents } = (await server.guest.get(`/catalog/${TEST_ITEMS.falcon}`)).body;

    await importTestCatalog(server, { sets: SETS_WITHOUT_FALCON });

    const { body } = await server.guest.get(`/catalog/${TEST_ITEMS.falcon}`);
    expect(body.name).toBe('Millennium Falcon');
    expect(body.contents.map((row) => row.item.id)).toEqual(contents.map((row) => row.item.id));
  });

  it('keeps contents right when new items precede the stored ones', async () => {
    await importTestCatalog(server, {
      sets: FILES.sets.replace('\n', '\n1-1,New Set,2027,3,5,\n'),
    });

    const [row] = catalog.getSnapshot().getContents(TEST_ITEMS.hanSolo);
    expect(row.item.id).toBe(TEST_ITEMS.minifigHead);
  });

  it('reaches a running server at its next refresh', async () => {
    await runImportWithGzippedSets(gzipSync(FILES.sets.replace('French Café', 'Paris Café')));

    await catalog.refresh();

    expect((await server.guest.get('/catalog?q=paris')).body.totalCount).toBe(1);
  });
});

describe('failures', () => {
  it.each([
    ['a missing file', { parts: null }, 'parts.csv or parts.csv.gz: not found'],
    [
      'an empty file',
      { parts: '' },
      'parts.csv line 1: expected a header with the columns part_num, name',
    ],
    ['a file without rows', { parts: 'part_num,name\n' }, 'parts.csv line 2: the file has no rows'],
    ['a cut row', { sets: `${FILES.sets}1-1,Cut` }, 'sets.csv line 8: expected 6 fields, found 2'],
    [
      'an unclosed quote',
      { sets: `${FILES.sets}1-1,"Open,2020,3,1,\n` },
      'sets.csv line 8: a quoted field',
    ],
    [
      'text for a number',
      { sets: `${FILES.sets}1-1,A,soon,3,1,` },
      'sets.csv line 8: year must be an integer',
    ],
    [
      'a repeated number',
      { sets: `${FILES.sets}75192-1,A,2020,3,1,` },
      'line 8: set_num 75192-1 is listed twice',
    ],
    [
      'an invalid color',
      { colors: `${FILES.colors}9,Pink,pink,False` },
      'colors.csv line 9: rgb must be',
    ],
  ])('names the file and line of %s', async (_, overrides, expectedMessage) => {
    await expect(importTestCatalog(server, overrides)).rejects.toThrow(expectedMessage);
  });

  it('exits with an error for a truncated gzip file', async () => {
    const { exitCode, stderr } = await runImportWithGzippedSets(
      gzipSync(FILES.sets).subarray(0, -30),
    );

    expect(exitCode).toBe(1);
    expect(stderr).toMatch(/sets\.csv\.gz line \d+: the file is truncated/);
  });

  it('keeps the previous catalog when the last write fails', async () => {
    await database.$client.query(
      'ALTER TABLE catalog_elements ADD CONSTRAINT reject_element CHECK (element_id <> 1)',
    );

    const failedImport = importTestCatalog(server, {
      sets: SETS_WITHOUT_FALCON,
      elements: `${FILES.elements}1,3001,0,`,
    });

    await expect(failedImport).rejects.toThrow();
    const snapshot = await loadCatalogSnapshot(database);
    expect(snapshot.search({ query: 'falcon' }).totalCount).toBe(1);
  });
});
