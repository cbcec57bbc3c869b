import fc from 'fast-check';
import { expect, it } from 'vitest';

import { buildWorkbook, readFixture } from '../../testing/importFiles';
import { ImportFileError } from './ImportFileError';
import { parseImportFile } from './parseImportFile';
import { copyDetailsSchema } from './schemas';

const FUZZ_SETTINGS = { seed: 20_270_111, numRuns: 1_000 };

const SAMPLE_FILES = [
  ...[
    'brickeconomy-copies.csv',
    'bricklink-wanted-list.xml',
    'brickset-2017.csv',
    'brickstore.bsx',
    'gate.mpd',
    'rebrickable-parts.csv',
    'spreadsheet-windows-1252.csv',
  ].map(readFixture),
  Buffer.from(
    buildWorkbook({
      Sets: [
        ['Number', 'Date'],
        [10312, { dateSerial: 45383 }],
      ],
    }),
  ),
  Buffer.from('10312, 2x 21348\n10362 French Café'),
];

const insertion = fc.oneof(
  fc.constantFrom('"', ',', ';', '\n', '\r', '<', '>', '&', '</ITEM>', '0 FILE ', '1 ', '-', '\0'),
  fc.string({ unit: 'binary', maxLength: 8 }),
);

const mutatedFile = fc
  .tuple(
    fc.constantFrom(...SAMPLE_FILES),
    fc.array(fc.tuple(fc.nat(), fc.nat(20), insertion), { maxLength: 4 }),
  )
  .map(([sample, edits]) =>
    edits.reduce((bytes, [position, deletedByteCount, text]) => {
      const offset = position % (bytes.length + 1);
      const tail = bytes.subarray(offset + deletedByteCount);
      return Buffer.concat([bytes.subarray(0, offset), Buffer.from(text), tail]);
    }, sample),
  );

const cell = fc.oneof(fc.string({ unit: 'grapheme' }), fc.stringMatching(/^[€$]?[\d.,/ -]{0,16}$/));

async function listSourceRows(bytes, target = 'collection') {
  const sourceRows = [];
  await parseImportFile({ bytes, target, answers: {} }, (batch) =>
    sourceRows.push(...batch.sourceRows),
  );
  return sourceRows;
}

it('either parses or refuses any mutation of a valid file', async () => {
  const anyFile = fc.oneof({ arbitrary: mutatedFile, weight: 9 }, fc.uint8Array());

  await fc.assert(
    fc.asyncProperty(anyFile, fc.constantFrom('collection', 'parts'), async (bytes, target) => {
      const outcome = await listSourceRows(bytes, target).catch((error) => error);

      expect(outcome).toSatisfy(
        (value) => value instanceof ImportFileError || Array.isArray(value),
      );
    }),
    FUZZ_SETTINGS,
  );
});

it('gives valid copy fields for any cells', async () => {
  const header = 'Number,Qty,Paid,Currency,Date,Condition,Wear,Box,Location,Sold for,Sold on';

  await fc.assert(
    fc.asyncProperty(fc.array(cell, { minLength: 10, maxLength: 10 }), async (cells) => {
      const line = ['10312', ...cells].map((text) => `"${text.replaceAll('"', '""')}"`).join(',');
      const bytes = Buffer.from(`${header}\n${line}`);

      const sourceRows = await listSourceRows(bytes);

      expect(
        sourceRows.flatMap((row) => copyDetailsSchema.safeParse(row.details).error ?? []),
      ).toEqual([]);
    }),
    FUZZ_SETTINGS,
  );
});

it('decodes the character references of every item in a long XML file', async () => {
  const item = '<ITEM><ITEMID>3001</ITEMID><QTY>1</QTY><REMARKS>a &amp; &#233;</REMARKS></ITEM>';
  const bytes = Buffer.from(`<INVENTORY>${item.repeat(2_000)}</INVENTORY>`);

  const sourceRows = await listSourceRows(bytes);

  expect(sourceRows.at(-1)?.details.notes).toBe('a & é');
});
