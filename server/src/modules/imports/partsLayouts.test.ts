import { describe, expect, it } from 'vitest';

import { IMPORT_CATALOG, uploadImportFile } from '../../testing/importFiles';
import { importTestCatalog } from '../../testing/testCatalog';
import { startTestServer } from '../../testing/testServer';

const server = await startTestServer();
await importTestCatalog(server, {
  ...IMPORT_CATALOG,
  elements: 'element_id,part_num,color_id,design_id\n300421,3004,4,3004\n',
});
const user = await server.signUp();

async function previewFile(lines, target = 'parts') {
  return (await uploadImportFile(user, target, lines.join('\n'))).body;
}

describe('a BrickLink set inventory', () => {
  const header = 'Type\tItem No\tQty\tColor ID\tExtra?\tAlternate?\tMatch ID\tCounterpart?';

  it("has BrickLink's color numbers", async () => {
    const { rows } = await previewFile([header, 'P\t3004\t4\t2\tN\tN\t0\tN']);

    expect(rows).toMatchObject([{ item: { number: '3004' }, colorId: 19, quantity: 4 }]);
  });

  it('reports an extra piece as a spare', async () => {
    const { rowErrors } = await previewFile([header, 'P\t3004\t1\t2\tY\tN\t0\tN']);

    expect(rowErrors).toMatchObject([{ code: 'spare_part' }]);
  });

  it.each(['ALTERNATE', 'COUNTERPART'])('ignores an XML item marked %s', async (tag) => {
    const item = `<ITEMTYPE>P</ITEMTYPE><ITEMID>3004</ITEMID><QTY>1</QTY><${tag}>Y</${tag}>`;

    const preview = await previewFile([`<INVENTORY><ITEM>${item}</ITEM></INVENTORY>`]);

    expect(preview).toMatchObject({ rows: [], rowErrors: [], ignoredRowCount: 1 });
  });
});

it.each(['PartID', 'ElementID'])(
  'reads a Brickset inventory with the column %s as parts, not as copies of the set',
  async (elementColumn) => {
    const header = `SetNumber,${elementColumn},Quantity,Colour,DesignID`;

    const { rows } = await previewFile([header, '10312-1,300421,6,Bright Red,3004'], 'collection');

    expect(rows).toMatchObject([{ item: { number: '3004' }, colorId: 4, quantity: 6 }]);
  },
);

it("reads LeoCAD's parts list in LDraw's numbers", async () => {
  const { rows } = await previewFile([
    'Part Name,Color,Quantity,Part ID,Color Code',
    '"Plate 1 x 1 Round","Rubber Black",2,4073.dat,256',
  ]);

  expect(rows).toMatchObject([{ item: { number: '6141' }, colorId: 0, quantity: 2 }]);
});

it("knows LEGO's names of colors", async () => {
  const { rows } = await previewFile(['Part number,Colour,Qty', '3004,Brick Yellow,1']);

  expect(rows).toMatchObject([{ colorId: 19 }]);
});

it("prefers an element's color to a color name", async () => {
  const { rows } = await previewFile(['Element ID,Colour,Qty', '300421,Tan,1']);

  expect(rows).toMatchObject([{ colorId: 4 }]);
});
