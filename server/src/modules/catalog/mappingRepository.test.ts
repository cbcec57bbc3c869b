import { expect, it } from 'vitest';

import { importTestCatalog, TEST_ITEMS } from '../../testing/testCatalog';
import { startTestServer } from '../../testing/testServer';
import {
  findElements,
  findExportNumbers,
  findImportMappings,
  findPartIdsByDesignIds,
  listColorMappings,
} from './mappingRepository';

const server = await startTestServer();
const { database } = server.dependencies;
await importTestCatalog(server);

it("translates another site's numbers in any case", async () => {
  const externalNumbers = ['3001OLDER', 'col424', 'unknown'];

  const mappings = await findImportMappings(database, { system: 'BL', externalNumbers });

  expect(Object.fromEntries(mappings)).toEqual({
    '3001older': [{ itemId: TEST_ITEMS.brick2x4MoldVariant, type: 'part' }],
    col424: [{ itemId: TEST_ITEMS.detective, type: 'minifig' }],
  });
});

it('exports only the number that is marked for export', async () => {
  const itemIds = [TEST_ITEMS.brick2x4MoldVariant];

  const numbers = await findExportNumbers(database, { system: 'BL', itemIds });

  expect([...numbers.values()]).toEqual(['3001old']);
});

it("finds an element's part and color", async () => {
  const elements = await findElements(database, ['300121']);

  expect(elements.get('300121')).toEqual({ itemId: TEST_ITEMS.brick2x4, colorId: 4 });
});

it('finds the parts of a design id', async () => {
  const partIds = await findPartIdsByDesignIds(database, ['28653']);

  expect(partIds.get('28653')).toEqual([TEST_ITEMS.plate1x2]);
});

it("lists another site's color ids and names", async () => {
  const mappings = await listColorMappings(database, 'BL');

  expect(mappings.find(({ colorId }) => colorId === 4)).toMatchObject({
    externalId: '5',
    externalNames: ['Red'],
  });
});
