import { MAX_NAME_LENGTH, MAX_NUMBER_LENGTH } from '../limits';
import type { catalogBagCodes } from '../tables';
import type { CatalogFileReader } from './catalogFile';
import type { ParsedItems } from './parsedItem';

const MIN_CONFIRMING_SOURCE_COUNT = 2;

export type ParsedBagCode = typeof catalogBagCodes.$inferSelect;

export async function readBagCodes(
  readFile: CatalogFileReader,
  items: ParsedItems,
): Promise<ParsedBagCode[]> {
  const bagCodeByCode = new Map<string, ParsedBagCode>();
  await readFile(
    {
      name: 'bag-codes',
      columns: [
        'code',
        'series_number',
        'series_name',
        'set_number',
        'minifig_number',
        'source_count',
      ],
      requirement: 'non_empty',
    },
    (row) => {
      const code = row.getText('code', MAX_NUMBER_LENGTH);
      if (bagCodeByCode.has(code)) {
        throw row.createError(`code ${code} is listed twice`);
      }
      const set = items.find('set', row.getText('set_number'));
      const minifigNumber = row.getOptionalText('minifig_number');
      const item = minifigNumber === null ? set : items.find('minifig', minifigNumber);
      if (!item) {
        return 'dangling';
      }
      bagCodeByCode.set(code, {
        code,
        itemId: item.id,
        boxedSetId: item === set ? null : (set?.id ?? null),
        seriesNumber: row.getText('series_number', MAX_NUMBER_LENGTH),
        seriesName: row.getText('series_name', MAX_NAME_LENGTH),
        isConfirmed: row.getInteger('source_count', 1) >= MIN_CONFIRMING_SOURCE_COUNT,
      });
    },
  );
  return [...bagCodeByCode.values()];
}
