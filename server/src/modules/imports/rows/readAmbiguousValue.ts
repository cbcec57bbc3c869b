import { parseDate } from '../../../files/parseDate';
import { parsePrice } from '../../../files/parsePrice';
import type { ParseResult } from '../../../files/parseResult';
import type { Column } from '../formats/columnNames';
import type { RowReader } from './RowReader';

interface ConventionQuestion<Convention, Value> {
  field: 'dateOrder' | 'decimalSeparator';
  options: readonly Convention[];
  parseWithAnswer: (text: string, answer: Convention | null) => ParseResult<Value>;
}

const DATE_ORDER_QUESTION = {
  field: 'dateOrder',
  options: ['day_first', 'month_first'],
  parseWithAnswer: parseDate,
} as const;

const DECIMAL_SEPARATOR_QUESTION = {
  field: 'decimalSeparator',
  options: ['.', ','],
  parseWithAnswer: parsePrice,
} as const;

export function readDate(reader: RowReader, column: Column): string | undefined {
  return readAmbiguousValue(reader, column, reader.context.parseFileDate, DATE_ORDER_QUESTION);
}

export function readPrice(reader: RowReader, column: Column) {
  const parseFilePrice = (text: string) => parsePrice(text, reader.context.decimalSeparator);
  return readAmbiguousValue(reader, column, parseFilePrice, DECIMAL_SEPARATOR_QUESTION);
}

/** A value with two readings raises the question, and stays undefined until it is answered. */
function readAmbiguousValue<Convention extends string, Value>(
  reader: RowReader,
  column: Column,
  parseValue: (text: string) => ParseResult<Value>,
  { field, options, parseWithAnswer }: ConventionQuestion<Convention, Value>,
): Value | undefined {
  return reader.read(column, (text) => {
    let result = parseValue(text);
    if (result.status === 'ambiguous') {
      const example = reader.getExample(column);
      const answer = reader.context.questionLog.ask({
        field,
        options,
        defaultOption: null,
        example,
      });
      result = parseWithAnswer(text, answer);
    }
    if (result.status === 'invalid') {
      return null;
    }
    return result.status === 'parsed' ? result.value : undefined;
  });
}
