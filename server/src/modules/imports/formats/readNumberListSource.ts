import { createLineCounter } from '../../../files/createLineCounter';
import type { TableRow } from '../../../files/table';
import { MAX_IMPORT_ROWS } from '../limits';
import { assertRowCountWithinLimit } from './assertWithinLimits';
import { LAYOUTS } from './layouts';
import type { SourceTable } from './sourceTable';

const MAX_NUMBER_LENGTH = 30;
// A longer entry of numbers exceeds the row limit wherever it is cut.
const MAX_ENTRY_LENGTH = 2 * MAX_NUMBER_LENGTH * MAX_IMPORT_ROWS;
const ITEM_NUMBER = /^#?(?:[a-z]*-?\d{3,}[\w.-]*|[\w.]+-\d+)$/i;
const LEADING_QUANTITY = /^(\d{1,4}) ?[x×] ?(?=[#\d]|[a-z]+-?\d)/i;
// Four digits in parentheses are a year, so only one or two are a quantity without an "x".
const TRAILING_QUANTITY = / (?:\(?[x×] ?|\((?=\d\d?\)))(\d{1,4})\)?$/i;
const LIST_MARKER = /^(?:[-*•]|\d{1,3}[.)]|lego|set) /i;

/**
 * Reads pasted numbers: "10312, 21348,", "10312 21348", "2x 10312" or "10312 Jazz Club".
 * Returns null unless at least half of the entries start with an item number.
 */
export function readNumberListSource(text: string): SourceTable | null {
  const getLineNumber = createLineCounter(text);
  const rows: TableRow[] = [];
  for (const match of text.matchAll(/[^\n,;\t]+/g)) {
    const lineNumber = getLineNumber(match.index);
    for (const cells of splitEntry(match[0].slice(0, MAX_ENTRY_LENGTH))) {
      rows.push({ lineNumber, cells });
      assertRowCountWithinLimit(rows.length);
    }
  }
  const numberedRowCount = rows.filter(({ cells: [number] }) => number !== '').length;
  if (numberedRowCount === 0 || numberedRowCount < rows.length / 2) {
    return null;
  }
  return { layout: LAYOUTS.numberList, headerCells: ['Number', 'Name', 'Quantity'], rows };
}

function splitEntry(rawEntry: string): string[][] {
  const entry = rawEntry
    .normalize('NFKC')
    .replace(/["\s]+/g, ' ')
    .trim()
    .replace(LIST_MARKER, '');
  if (entry === '') {
    return [];
  }
  const [quantityText = '', quantity = ''] =
    LEADING_QUANTITY.exec(entry) ?? TRAILING_QUANTITY.exec(entry) ?? [];
  const words = entry.replace(quantityText, '').split(' ');
  if (quantity === '' && words.every(isItemNumber)) {
    return words.map((number) => [number, '', '']);
  }
  const [number = '', ...nameWords] = words;
  return [isItemNumber(number) ? [number, nameWords.join(' '), quantity] : ['', entry, '']];
}

export function isItemNumber(word: string): boolean {
  return word.length <= MAX_NUMBER_LENGTH && ITEM_NUMBER.test(word);
}
