/**
 * An item's contents are one flat array of integers, four per row: item key, color id, quantity,
 * and 1 for a spare. As objects, the catalog's 1.5 million rows would take five times the memory.
 */
export type PackedContents = number[];

export const CONTENT_ROW_LENGTH = 4;

/** Marks a minifig or set row. The catalog uses 0 for black and -1 for an unknown color. */
export const NO_COLOR_ID = -2;
