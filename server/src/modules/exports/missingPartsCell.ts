import type { CatalogSnapshot } from '../catalog/catalogSnapshot';
import { createItemId } from '../catalog/itemId';
import { itemTypeSchema } from '../catalog/schemas';
import { MAX_MISSING_PART_ROW_COUNT } from '../copies/limits';
import type { MissingPart } from '../copies/tables';

const ENTRY_SEPARATOR = '; ';
const ENTRY = /^([1-9]\d{0,5}) x (\w+) (.+?)(?: color (-?\d{1,9}))?$/;

/** Formats a copy's missing parts as one readable cell: "2 x part 3001 color 4; 1 x minifig …". */
export function formatMissingParts(snapshot: CatalogSnapshot, missingParts: MissingPart[]): string {
  return missingParts
    .map(({ itemId, colorId, quantity }) => {
      const item = snapshot.findItem(itemId);
      const color = colorId === null ? '' : ` color ${colorId}`;
      return `${quantity} x ${item?.type} ${item?.number}${color}`;
    })
    .join(ENTRY_SEPARATOR);
}

/** The inverse of formatMissingParts. Returns null when any entry is malformed. */
export function parseMissingParts(cell: string): MissingPart[] | null {
  const missingParts = cell.split(ENTRY_SEPARATOR).map((entry) => {
    const [, quantity, type, number, colorId] = ENTRY.exec(entry) ?? [];
    const itemType = itemTypeSchema.safeParse(type).data;
    if (itemType === undefined || number === undefined) {
      return null;
    }
    return {
      itemId: createItemId(itemType, number),
      colorId: colorId === undefined ? null : Number(colorId),
      quantity: Number(quantity),
    };
  });
  return missingParts.length <= MAX_MISSING_PART_ROW_COUNT &&
    missingParts.every((part) => part !== null)
    ? missingParts
    : null;
}
