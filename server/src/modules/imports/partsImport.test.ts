import { describe, expect, it } from 'vitest';

import { IMPORT_CATALOG, readFixture, uploadImportFile } from '../../testing/importFiles';
import { importTestCatalog } from '../../testing/testCatalog';
import { startTestServer } from '../../testing/testServer';

const server = await startTestServer();
await importTestCatalog(server, IMPORT_CATALOG);
const user = await server.signUp();

const PLACEMENT = '0 0 0 1 0 0 0 1 0 0 0 1';

async function previewFile(content) {
  return (await uploadImportFile(user, 'parts', content)).body;
}

async function listParts(content) {
  const { rows } = await previewFile(content);
  return rows.map((row) => `${row.quantity} x ${row.item.number} in ${row.colorId}`);
}

it.each([
  ['rebrickable-parts.csv', ['15 x 3001 in 4', '1234 x 3023 in 0', '2 x 3710 in 71']],
  [
    'bricklink-wanted-list.xml',
    ['8 x 25269 in 84', '1 x 3001 in 4', '12 x 3068b in 71', '4 x 6141 in 0'],
  ],
  ['brickstore.bsx', ['24 x 3004 in 19', '6 x 3020 in 72']],
  ['gate.mpd', ['2 x 3005 in 4', '2 x 3024 in 0', '2 x 3005 in 1', '1 x 3666 in 15']],
])('reads %s', async (fileName, expectedParts) => {
  expect(await listParts(readFixture(fileName))).toEqual(expectedParts);
});

it('reports a spare, a quantity of 0 and an unknown part', async () => {
  const { rowErrors } = await previewFile(readFixture('rebrickable-parts.csv'));

  expect(rowErrors).toMatchObject([
    { lineNumber: 5, code: 'spare_part' },
    { lineNumber: 7, code: 'zero_quantity' },
    { lineNumber: 8, code: 'unknown_item', quantity: 3 },
  ]);
});

it('reports an unknown color and suggests the matched part', async () => {
  const { rowErrors } = await previewFile('Part,Color,Quantity\n3001,Octarine,1');

  expect(rowErrors).toMatchObject([{ code: 'unknown_color', suggestions: [{ number: '3001' }] }]);
});

it('suggests a part whose number differs only in its suffix', async () => {
  const { rowErrors } = await previewFile('Part,Color,Quantity\n3068,4,1');

  expect(rowErrors[0].suggestions).toMatchObject([{ number: '3068b' }]);
});

it('gives the line of an XML item', async () => {
  const { rowErrors } = await previewFile(
    '<INVENTORY>\n<!-- <ITEM> -->\n<ITEM>\n<ITEMTYPE>S</ITEMTYPE><ITEMID>10312-1</ITEMID></ITEM></INVENTORY>',
  );

  expect(rowErrors).toMatchObject([{ lineNumber: 3, code: 'unsupported_item_type' }]);
});

it('reads the saved unmatched rows of an XML file in the same numbering', async () => {
  const { headerText, rowErrors } = await previewFile(
    '<INVENTORY><ITEM><ITEMTYPE>P</ITEMTYPE><ITEMID>typo</ITEMID><COLOR>5</COLOR></ITEM></INVENTORY>',
  );
  const correctedFile = `${headerText}\n${rowErrors[0].rawText.replace('typo', '4073')}`;

  expect(await listParts(correctedFile)).toEqual(['1 x 6141 in 4']);
});

describe('the numbers of other sites', () => {
  const STUDIO_HEADER = 'BLItemNo\tElementId\tLdrawId\tBLColorId\tQty';

  it('are translated before the same number is looked up in the catalog', async () => {
    expect(await listParts(`${STUDIO_HEADER}\n970c11\t\t\t5\t1`)).toEqual(['1 x 970c03 in 4']);
  });

  it('are never applied to a Rebrickable file', async () => {
    expect(await listParts('Part,Color,Quantity\n970c11,4,1')).toEqual(['1 x 970c11 in 4']);
  });

  it('give way to an element id', async () => {
    expect(await listParts(`${STUDIO_HEADER}\n4073\t302326\t\t11\t1`)).toEqual(['1 x 3023 in 0']);
  });

  it('fall back to the design id', async () => {
    expect(await listParts(`${STUDIO_HEADER}\n28653\t\t\t5\t1`)).toEqual(['1 x 3023 in 4']);
  });

  it('leave out the footer of a Studio list', async () => {
    const preview = await previewFile(`${STUDIO_HEADER}\n3001\t\t\t5\t7\n\nTotal qty\n7`);

    expect(preview).toMatchObject({ format: 'studio_parts', rows: [{}], rowErrors: [] });
  });
});

describe('LDraw', () => {
  it('translates part and color numbers', async () => {
    expect(await listParts(`1 256 ${PLACEMENT} 4073.dat`)).toEqual(['1 x 6141 in 0']);
  });

  it('passes a color down through nested submodels', async () => {
    const model = [
      '0 FILE main.ldr',
      `1 4 ${PLACEMENT} wall.ldr`,
      `1 4 ${PLACEMENT} wall.ldr`,
      '0 FILE wall.ldr',
      `1 16 ${PLACEMENT} row.ldr`,
      '0 FILE row.ldr',
      `1 16 ${PLACEMENT} 3001.dat`,
    ];

    expect(await listParts(model.join('\n'))).toEqual(['2 x 3001 in 4']);
  });

  it('counts an embedded part as one part', async () => {
    const model = [
      '0 FILE a.ldr',
      `1 4 ${PLACEMENT} 3001.dat`,
      '0 FILE 3001.dat',
      `1 16 ${PLACEMENT} stud.dat`,
    ];

    expect(await listParts(model.join('\n'))).toEqual(['1 x 3001 in 4']);
  });

  it('reports a part that has no color to inherit', async () => {
    const { rowErrors } = await previewFile(`1 16 ${PLACEMENT} 3001.dat`);

    expect(rowErrors).toMatchObject([{ code: 'unknown_color' }]);
  });

  it('reports a quantity that doubles in each of 60 submodels', async () => {
    const levels = Array.from({ length: 60 }, (_, level) => {
      const reference = `1 4 ${PLACEMENT} ${level === 59 ? '3001.dat' : `${level + 1}.ldr`}`;
      return `0 FILE ${level}.ldr\n${reference}\n${reference}`;
    });

    const { rowErrors } = await previewFile(levels.join('\n'));

    expect(rowErrors).toMatchObject([{ code: 'invalid_quantity' }]);
  });
});
