export const MAX_IMPORT_BYTES = 50 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 100_000;
/** A workbook of MAX_IMPORT_ROWS rows and 30 columns inflates to about this size. */
export const MAX_INFLATED_WORKBOOK_BYTES = 150 * 1024 * 1024;
/** Indented XML has about 20 lines for each row, and Excel can save a million empty rows. */
export const MAX_LINE_COUNT = 3_000_000;
/** The longest row of a Studshelf export, with 2,500 missing parts, has about half of this. */
export const MAX_ROW_LENGTH = 200_000;
/** Empty cells count too, because the parsers allocate them: MAX_IMPORT_ROWS rows of 150 columns. */
export const MAX_CELL_COUNT = 15_000_000;
export const MAX_SUBMODEL_DEPTH = 100;
export const MAX_PARSE_HEAP_MEGABYTES = 768;
export const PARSE_TIMEOUT_MS = 30_000;
/** A larger quantity of one set or minifig is a mistake, such as a price in the wrong column. */
export const MAX_COPIES_PER_ROW = 9_999;
