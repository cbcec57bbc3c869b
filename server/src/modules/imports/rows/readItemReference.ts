import { normalizeKeyword } from '../../../files/table';
import type { ItemType } from '../../catalog/schemas';
import type { Column } from '../formats/columnNames';
import type { RowReader } from './RowReader';

const MAX_REFERENCE_LENGTH = 250;
const CLEAN_IDENTIFIER = /^[\w-]{0,50}$/;

const ITEM_TYPE_PATTERNS: [ItemType, RegExp][] = [
  // BrickLink's gear and books are sets in the catalog.
  ['set', /^(?:s|sets?|g|gear|b|books?)$/],
  ['minifig', /^(?:m|minifigs?|minifigures?|figs?|figures?)$/],
  ['part', /^(?:p|parts?|pieces?)$/],
];

// BrickLink gives a set's instructions and original box the number of the set.
const UNSUPPORTED_ITEM_TYPE = /^(?:i|instructions?|o|originalbox|c|catalog|u|unsortedlot)$/;

/** How a file names an item. Absent values are ''. */
export interface ItemReference {
  /** Null is a set or a minifig. */
  itemType: ItemType | null;
  number: string;
  name: string;
  elementId: string;
  ldrawNumber: string;
  colorText: string;
  colorName: string;
}

export function readItemReference(reader: RowReader, defaultType: ItemType | null): ItemReference {
  const readIdentifier = (column: Column) => normalizeIdentifier(reader.getValue(column));
  const number = readIdentifier('number');
  const variant = readIdentifier('variant');
  const colorText = readIdentifier('colorId');
  const colorName = readIdentifier('colorName');
  const typeKeyword = normalizeKeyword(reader.getValue('itemType'));
  const statedType = ITEM_TYPE_PATTERNS.find(([, pattern]) => pattern.test(typeKeyword))?.[0];
  const impliesPart =
    (colorText !== '' || colorName !== '') && !/set/i.test(reader.getHeaderCell('number'));
  return {
    itemType: statedType ?? reader.context.itemType ?? (impliesPart ? 'part' : defaultType),
    number: /^\d+$/.test(variant) && /^[^-]+$/.test(number) ? `${number}-${variant}` : number,
    name: reader.getText('name').slice(0, MAX_REFERENCE_LENGTH),
    elementId: readIdentifier('elementId'),
    ldrawNumber: readIdentifier('ldrawNumber'),
    colorText,
    colorName,
  };
}

export function hasUnsupportedItemType(reader: RowReader): boolean {
  return UNSUPPORTED_ITEM_TYPE.test(normalizeKeyword(reader.getValue('itemType')));
}

/** Undoes what people and spreadsheets do to a number: "#10312", "10312.0", "10312 – 1". */
function normalizeIdentifier(text: string): string {
  if (CLEAN_IDENTIFIER.test(text)) {
    return text;
  }
  return text
    .slice(0, MAX_REFERENCE_LENGTH)
    .replace(/\p{Cc}/gu, '')
    .replace(/^(?:lego |set |#) ?/i, '')
    .replace(/ ?[-‐–—] ?/g, '-')
    .replace(/^(\d+)[.,]0+$/, '$1')
    .replace(/\.dat$/i, '');
}
