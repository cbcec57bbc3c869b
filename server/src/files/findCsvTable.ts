import Papa from 'papaparse';

import { createLineCounter } from './createLineCounter';
import { isEmptyRow, MAX_HEADER_SEARCH_LINES } from './table';
import type { HeaderPredicate, Table, TableRow } from './table';

const MAX_HEADER_LENGTH = 10_000;

interface CsvBody {
  text: string;
  headerLineNumber: number;
  delimiter: string;
  newline: '\n' | '\r';
}

export class UnclosedQuoteError extends Error {
  constructor(readonly lineNumber: number) {
    super(`line ${lineNumber}: quoted field has no closing quote before the next delimiter`);
  }
}

/**
 * Returns the table whose header is the first line that satisfies `isHeader`, or null.
 * Its `forEachRow` throws UnclosedQuoteError.
 *
 * The delimiter is taken from the header alone, because titles and decimal commas in other lines
 * mislead Papa Parse.
 */
export function findCsvTable(text: string, isHeader: HeaderPredicate): Table | null {
  let lineNumber = 0;
  for (const match of text.matchAll(/([^\r\n]*)(\r\n|\r|\n|$)/g)) {
    const [lineWithEnding, line = '', lineEnding] = match;
    lineNumber += 1;
    if (lineNumber > MAX_HEADER_SEARCH_LINES || line.length > MAX_HEADER_LENGTH) {
      return null;
    }
    const { data, meta } = Papa.parse<string[]>(line);
    const [cells = []] = data;
    if (isHeader(cells)) {
      const bodyText = text.slice(match.index + lineWithEnding.length);
      // Papa Parse accepts an opening quote only directly after the delimiter.
      const paddedDelimiter = `${meta.delimiter} `;
      const isPadded =
        cells.slice(1).every((cell) => cell.startsWith(' ')) &&
        bodyText.includes(`${paddedDelimiter}"`);
      const body: CsvBody = {
        text: bodyText,
        headerLineNumber: lineNumber,
        delimiter: isPadded ? paddedDelimiter : meta.delimiter,
        // Splitting at LF also reads CRLF and a mixture of both; trimming removes the CR.
        newline: lineEnding === '\r' ? '\r' : '\n',
      };
      return {
        header: { lineNumber, cells },
        forEachRow: (visitRow) => {
          forEachCsvRow(body, visitRow);
        },
      };
    }
  }
  return null;
}

function forEachCsvRow(body: CsvBody, visitRow: (row: TableRow) => void): void {
  const getLineNumber = createLineCounter(body.text, body.newline);
  let rowOffset = 0;
  Papa.parse<string[]>(body.text, {
    delimiter: body.delimiter,
    newline: body.newline,
    // The fast mode splits the whole text into lines before the first row is visited.
    fastMode: false,
    step: ({ data: cells, errors: [quoteError], meta }) => {
      const lineNumber = body.headerLineNumber + getLineNumber(quoteError?.index ?? rowOffset);
      if (quoteError) {
        throw new UnclosedQuoteError(lineNumber);
      }
      rowOffset = meta.cursor;
      if (!isEmptyRow(cells)) {
        visitRow({ lineNumber, cells });
      }
    },
  });
}
