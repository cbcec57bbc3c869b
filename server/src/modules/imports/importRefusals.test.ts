import sharp from 'sharp';
import { expect, it } from 'vitest';

import { buildArchive, readFixture, uploadImportFile } from '../../testing/importFiles';
import { startTestServer } from '../../testing/testServer';
import {
  MAX_CELL_COUNT,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROWS,
  MAX_INFLATED_WORKBOOK_BYTES,
  MAX_LINE_COUNT,
  MAX_ROW_LENGTH,
} from './limits';

const RATE_LIMIT_PER_MINUTE = 20;
const PLACEMENT = '0 0 0 1 0 0 0 1 0 0 0 1';

const server = await startTestServer({
  environment: { RATE_LIMIT_PER_MINUTE: String(RATE_LIMIT_PER_MINUTE) },
});

async function uploadFile(content) {
  const { status, body } = await uploadImportFile(await server.signUp(), 'collection', content);
  return { status, ...body.error };
}

it.each([
  ['an empty file', '', { cause: 'empty_file' }],
  ['a header without rows', 'Number,Qty\n', { cause: 'empty_file' }],
  ['a table without a number column', 'Fruit,Qty\nApple,2', { cause: 'unknown_format' }],
  ['a web page', '<html><body>Sign in</body></html>', { cause: 'unknown_format' }],
  ['a Studio model', buildArchive({ 'model.ldr': '0' }), { cause: 'studio_model' }],
  [
    'an oversized row',
    `Number,Notes\n1,${'a'.repeat(MAX_ROW_LENGTH)}`,
    { cause: 'too_complex', lineNumber: '2' },
  ],
  [
    'a row of empty cells',
    `Number,Notes\n1${','.repeat(MAX_ROW_LENGTH)}`,
    { cause: 'too_complex', lineNumber: '2' },
  ],
  ['XML without items', '<INVENTORY><NOTE/></INVENTORY>', { cause: 'empty_file' }],
  ['a truncated archive', buildArchive({ a: 'b' }).slice(0, 40), { cause: 'damaged_file' }],
  ['truncated XML', readFixture('brickstore.bsx').subarray(0, 200), { cause: 'damaged_file' }],
  [
    'an unclosed quote',
    'Number,Notes\n10312,a\n21348,"b\n10362,c\n',
    { cause: 'unclosed_quote', lineNumber: '3' },
  ],
  [
    'an XML entity declaration',
    '<!DOCTYPE INVENTORY [\n<!ENTITY a "aaaa"><!ENTITY b "&a;&a;">]><INVENTORY>&b;</INVENTORY>',
    { cause: 'xml_entities', lineNumber: '2' },
  ],
  [
    'a submodel that contains itself',
    `0 FILE a.ldr\n1 4 ${PLACEMENT} b.ldr\n0 FILE b.ldr\n1 4 ${PLACEMENT} A.ldr`,
    { cause: 'submodel_cycle', lineNumber: '4' },
  ],
])('refuses %s and names the cause', async (_description, content, fields) => {
  expect(await uploadFile(content)).toMatchObject({ status: 400, code: 'file_unreadable', fields });
});

it('tells the sender of an image which formats are expected', async () => {
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } });

  const refusal = await uploadFile(await image.jpeg().toBuffer());

  expect(refusal).toMatchObject({
    fields: { cause: 'image_file' },
    message: expect.stringContaining('expected CSV'),
  });
});

it('refuses a workbook that inflates beyond the limit', async () => {
  const workbook = buildArchive({ 'xl/workbook.xml': ' '.repeat(MAX_INFLATED_WORKBOOK_BYTES + 1) });

  expect(await uploadFile(workbook)).toMatchObject({ fields: { cause: 'too_complex' } });
});

it('refuses a workbook with a value in the last cell of a worksheet', async () => {
  const workbook = buildArchive({
    'xl/workbook.xml': '<workbook/>',
    'xl/sheet.xml': '<row><c r="XFD1048576"><v>1</v></c></row>',
  });

  expect(await uploadFile(workbook)).toMatchObject({
    message: expect.stringContaining('MAX_CELL_COUNT'),
  });
});

it('refuses a CSV file of too many empty cells', async () => {
  const emptyRows = `${','.repeat(1_000)}\n`.repeat(MAX_CELL_COUNT / 1_000);

  expect(await uploadFile(`Number,Qty\n10312,1\n${emptyRows}`)).toMatchObject({
    message: expect.stringContaining('MAX_CELL_COUNT'),
  });
});

it('refuses a file above the size limit', async () => {
  const refusal = await uploadFile(new Uint8Array(MAX_IMPORT_BYTES + 1));

  expect(refusal).toMatchObject({ status: 413, code: 'file_too_large' });
});

it('refuses a file above the row limit', async () => {
  const refusal = await uploadFile(`Number\n${'10312\n'.repeat(MAX_IMPORT_ROWS + 1)}`);

  expect(refusal).toMatchObject({ status: 413, code: 'too_many_rows' });
});

it('refuses a file of too many empty lines', async () => {
  const refusal = await uploadFile(`Number\n10312${'\n'.repeat(MAX_LINE_COUNT)}`);

  expect(refusal).toMatchObject({ code: 'too_many_rows' });
});

it('refuses more copies than an account can hold', async () => {
  const refusal = await uploadFile(`Number,Qty\n${'10312,9999\n'.repeat(11)}`);

  expect(refusal).toMatchObject({ code: 'record_limit_reached' });
});

it('refuses imports above the rate limit of one user', async () => {
  const user = await server.signUp();
  for (let count = 0; count < RATE_LIMIT_PER_MINUTE; count += 1) {
    await uploadImportFile(user, 'parts', '');
  }

  const response = await uploadImportFile(user, 'collection', '10312');

  expect(response.status).toBe(429);
});

it('refuses a request without a file', async () => {
  const user = await server.signUp();

  const response = await user.post('/imports/collection', new FormData());

  expect(response.body.error.code).toBe('invalid_request');
});
