import { readFileSync } from 'node:fs';
import path from 'node:path';

import { strToU8, zipSync } from 'fflate';

import type { ApiClient } from './apiClient';
import { TEST_CATALOG_FILES, type TestCatalogOverrides } from './testCatalogFiles';

function listLines(values: string, formatLine: (value: string) => string) {
  return `${values.split(' ').map(formatLine).join('\n')}\n`;
}

/** The test catalog, with the items, colors and mappings that the import fixtures name. */
export const IMPORT_CATALOG: TestCatalogOverrides = {
  sets:
    TEST_CATALOG_FILES.sets +
    listLines(
      '620-1 620-3 10182-1 10294-1 10311-1 10312-1 21318-1 21348-1 60393-1 McDR6US-1',
      (number) => `${number},Set ${number},2020,3,100,`,
    ),
  minifigs: `${TEST_CATALOG_FILES.minifigs}fig-003983,Clone Trooper,4,\n`,
  parts:
    TEST_CATALOG_FILES.parts +
    listLines(
      '3004 3005 3020 3024 3068b 3666 6141 25269 970c03 970c11',
      (number) => `${number},Part ${number},11,Plastic`,
    ),
  colors: `${TEST_CATALOG_FILES.colors}19,Tan,E4CD9E,False
72,Dark Bluish Gray,6C6E68,False
84,Medium Nougat,AA7D55,False
`,
  part_mappings: `${TEST_CATALOG_FILES.part_mappings}3068b,BL,3068,True,True
6141,BL,4073,True,True
6141,LD,4073,False,True
970c03,BL,970c11,False,True
3626c,BL,3001old,True,False
`,
  set_mappings: `${TEST_CATALOG_FILES.set_mappings}fig-003983,BS,sw0453\n`,
  color_mappings: `${TEST_CATALOG_FILES.color_mappings}19,BL,2,"[""Tan""]",True,True
72,BL,85,"[""Dark Bluish Gray""]",True,True
84,BL,150,"[""Medium Nougat""]",True,True
0,LD,256,"[""Rubber_Black""]",False,True
19,LE,5,"[""Brick yellow""]",True,True
`,
};

export function readFixture(fileName: string): Buffer {
  return readFileSync(path.join(import.meta.dirname, '../modules/imports/fixtures', fileName));
}

export function uploadImportFile(
  client: ApiClient,
  target: 'collection' | 'parts',
  content: string | Uint8Array,
  answers: Record<string, string> = {},
) {
  const form = new FormData();
  form.set('file', new File([Buffer.from(content)], 'upload'));
  for (const [field, option] of Object.entries(answers)) {
    form.set(field, option);
  }
  return client.post(`/imports/${target}`, form);
}

export function buildArchive(textsByPath: Record<string, string>): Uint8Array {
  const entries = Object.entries(textsByPath).map(([name, text]) => [name, strToU8(text)]);
  return zipSync(Object.fromEntries(entries));
}

type WorkbookCell = string | number | { dateSerial: number };

function formatWorkbookCell(cell: WorkbookCell, address: string) {
  if (typeof cell === 'string') {
    return `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  }
  return typeof cell === 'number'
    ? `<c r="${address}"><v>${cell}</v></c>`
    : `<c r="${address}" s="1"><v>${cell.dateSerial}</v></c>`;
}

function formatWorksheet(rows: WorkbookCell[][]) {
  const rowElements = rows.map((cells, rowIndex) => {
    const cellElements = cells.map((cell, columnIndex) =>
      formatWorkbookCell(cell, `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cellElements.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
}

/** Builds the smallest .xlsx file that holds the given worksheets. */
export function buildWorkbook(rowsByWorksheet: Record<string, WorkbookCell[][]>): Uint8Array {
  const namespace = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const names = Object.keys(rowsByWorksheet);
  const sheets = names.map((name) => `<sheet name="${name}" r:id="${name}"/>`);
  const relationships = names.map(
    (name) => `<Relationship Id="${name}" Type="${namespace}/worksheet" Target="${name}.xml"/>`,
  );
  return buildArchive({
    'xl/workbook.xml': `<workbook xmlns:r="${namespace}"><sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relationships.join('')}<Relationship Id="styles" Type="${namespace}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    ...Object.fromEntries(
      Object.entries(rowsByWorksheet).map(([name, rows]) => [
        `xl/${name}.xml`,
        formatWorksheet(rows),
      ]),
    ),
  });
}
