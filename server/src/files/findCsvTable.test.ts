import { expect, it } from 'vitest';

import { findCsvTable } from './findCsvTable';
import { findColumns, getCell } from './table';

const COLUMN_NAMES = { number: ['set number'], price: ['price'] };

function readRows(text: string) {
  const table = findCsvTable(text, (cells) => 'number' in findColumns(cells, COLUMN_NAMES));
  if (!table) {
    return null;
  }
  const columns = findColumns(table.header.cells, COLUMN_NAMES);
  const rows: [number, string, string][] = [];
  table.forEachRow((row) => {
    rows.push([row.lineNumber, getCell(row, columns.number), getCell(row, columns.price)]);
  });
  return rows;
}

it.each([
  ['commas', 'Set number,Price\n10312,"1,50"\n'],
  ['semicolons', 'Set number;Price\n10312;1,50\n'],
  ['tabs', 'Set number\tPrice\n10312\t1,50'],
  ['CRLF line ends', 'Set number,Price\r\n10312,"1,50"\r\n'],
  ['CR line ends', 'Set number,Price\r10312,"1,50"\r'],
  ['a space after each delimiter', 'Set number, Price\n10312, "1,50"\n'],
  ['another header case and order', 'PRICE,set_number\n"1,50",10312\n'],
])('reads a file with %s', (_description, text) => {
  expect(readRows(text)).toEqual([[2, '10312', '1,50']]);
});

it('counts title lines, empty rows and line breaks inside cells in line numbers', () => {
  const text = 'My sets, January\n\nSet number;Price;Notes\n1;2;"a\nb"\n;;\n3;4;\n';

  expect(readRows(text)).toEqual([
    [4, '1', '2'],
    [7, '3', '4'],
  ]);
});

it('returns null when no line is a header', () => {
  expect(readRows('a,b\n1,2\n')).toBeNull();
});

it.each([
  ['the end of the file', 'Set number,Price\n1,2\n3,"4\n5,6\n'],
  ['a later quoted cell', 'Set number,Price\n1,2\n3,"4\n5,"6"\n'],
])('names the line of a quote that stays open until %s', (_description, text) => {
  expect(() => readRows(text)).toThrow(expect.objectContaining({ lineNumber: 3 }));
});
