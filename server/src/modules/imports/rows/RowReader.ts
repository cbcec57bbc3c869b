import { getCell, normalizeKeyword } from '../../../files/table';
import type { TableRow } from '../../../files/table';
import { unescapeCell } from '../../exports/formatCsv';
import type { Column } from '../formats/columnNames';
import type { FileContext } from './fileContext';

const TRUE_KEYWORDS = new Set(['true', 't', 'yes', 'y', 'x', '1', 'ja', 'wahr', 'oui', 'vrai']);
const FALSE_KEYWORDS = new Set(['false', 'f', 'no', 'n', '0', 'nein', 'falsch', 'non', 'faux']);
const NUMERIC_VALUE = /^\d[\d.,/-]*$/;
const EMPTY_VALUE = /^(?:[-–—?]|#?n\/?a|null|unknown)$/i;
const CONTROL_CHARACTERS = /(?![\n\t])\p{Cc}/gu;

export function parseBoolean(text: string): boolean | null {
  const keyword = normalizeKeyword(text);
  if (TRUE_KEYWORDS.has(keyword)) {
    return true;
  }
  return FALSE_KEYWORDS.has(keyword) ? false : null;
}

/** Reads the cells of one row by column, and remembers those that could not be interpreted. */
export class RowReader {
  readonly unreadableColumns = new Set<Column>();

  constructor(
    readonly row: TableRow,
    readonly context: FileContext,
  ) {}

  get isOwnExport(): boolean {
    return this.context.layout.format === 'studshelf_csv';
  }

  /** Returns a number, date or keyword, or '' for an empty cell or a placeholder such as "n/a". */
  getValue(column: Column): string {
    const cell = getCell(this.row, this.context.columnIndexes.get(column));
    if (cell === '' || NUMERIC_VALUE.test(cell)) {
      return cell;
    }
    // Spreadsheets keep a number as text by writing '0012 or ="0012".
    const value = cell.normalize('NFKC').replace(/^'|^="(.*)"$/, '$1');
    return EMPTY_VALUE.test(value) ? '' : value;
  }

  /** Returns free text. Studshelf's own export is restored character for character. */
  getText(column: Column): string {
    const columnIndex = this.context.columnIndexes.get(column);
    if (columnIndex === undefined) {
      return '';
    }
    return this.isOwnExport
      ? unescapeCell(this.row.cells[columnIndex] ?? '')
      : getCell(this.row, columnIndex)
          .replace(CONTROL_CHARACTERS, '')
          .replaceAll('\u00A0', ' ')
          .normalize('NFC');
  }

  /** Returns undefined for an empty cell, and for one that `parseValue` rejects with null. */
  read<Value>(column: Column, parseValue: (text: string) => Value | null): Value | undefined {
    const text = this.getValue(column);
    if (text === '') {
      return undefined;
    }
    const value = parseValue(text);
    if (value === null) {
      this.unreadableColumns.add(column);
    }
    return value ?? undefined;
  }

  getExample(column: Column): { lineNumber: number; text: string } {
    return { lineNumber: this.row.lineNumber, text: this.getValue(column) };
  }

  getHeaderCell(column: Column): string {
    return this.context.headerCells[this.context.columnIndexes.get(column) ?? -1]?.trim() ?? '';
  }
}
