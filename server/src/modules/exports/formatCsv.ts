import Papa from 'papaparse';

export type CsvValue = string | number | boolean | null;

// A leading apostrophe is escaped too, so that unescapeCell restores every text exactly.
const ESCAPED_START = /^(?:\s*[=+\-@]|['\t\r])/;

/** Formats rows as CSV, with an apostrophe before any text that a spreadsheet would evaluate. */
export function formatCsv(rows: readonly (readonly CsvValue[])[]): string {
  return Papa.unparse([...rows], { escapeFormulae: ESCAPED_START });
}

export function unescapeCell(cell: string): string {
  return cell.startsWith("'") ? cell.slice(1) : cell;
}
