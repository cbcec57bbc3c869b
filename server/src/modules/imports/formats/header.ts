import { parseCurrency } from '../../../files/parsePrice';
import { findColumns, normalizeKeyword } from '../../../files/table';
import type { ColumnIndexes, HeaderPredicate } from '../../../files/table';
import type { ItemType } from '../../catalog/schemas';
import { COLUMN_NAMES, NUMBER_COLUMNS } from './columnNames';
import type { Column } from './columnNames';
import { LAYOUT_SIGNATURES, LAYOUTS } from './layouts';
import type { Layout } from './layouts';

const WORD_SEPARATOR = /[\s()[\]_/]+/;

export interface Header {
  columns: ColumnIndexes<Column>;
  /** The type that the layout or the name of the number column gives every row. */
  itemType: ItemType | null;
}

export function readHeader(cells: readonly string[], layout: Layout): Header {
  const names = cells.map(getColumnName);
  const numberColumn = NUMBER_COLUMNS.find(
    (candidate) => 'number' in findColumns(names, { number: candidate.names }),
  );
  return {
    columns: findColumns<Column>(names, {
      ...COLUMN_NAMES,
      number: numberColumn?.names ?? [],
      ...layout.columnNames,
    }),
    itemType: layout.itemType ?? numberColumn?.itemType ?? null,
  };
}

/** In order of preference: a title such as "Set" alone must not hide the real header below it. */
export const HEADER_PREDICATES: readonly HeaderPredicate[] = [2, 1].map(
  (minColumnCount) => (cells) => {
    const { columns } = readHeader(cells, LAYOUTS.spreadsheet);
    return 'number' in columns && new Set(Object.values(columns)).size >= minColumnCount;
  },
);

export function detectLayout(cells: readonly string[]): Layout {
  const keywords = new Set(cells.map((cell) => normalizeKeyword(getColumnName(cell))));
  const signature = LAYOUT_SIGNATURES.find(({ names }) =>
    names.every((name) => keywords.has(normalizeKeyword(name))),
  );
  return signature?.layout ?? LAYOUTS.spreadsheet;
}

/** Returns the currencies that a header such as "Price paid (EUR)" can mean. */
export function getHeaderCurrencies(cell: string): readonly string[] {
  return cell.normalize('NFKC').split(WORD_SEPARATOR).flatMap(parseCurrency);
}

/** Reduces "Price paid in EUR" and "Price paid (each)" to "Price paid", and "Set #" to "Set no". */
function getColumnName(cell: string): string {
  return cell
    .normalize('NFKC')
    .replace(/\([^()]*\)/g, '')
    .replace('#', ' no')
    .split(WORD_SEPARATOR)
    .filter((word) => word.toLowerCase() !== 'in' && parseCurrency(word).length === 0)
    .join(' ');
}
