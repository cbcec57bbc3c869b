export const MAX_IMPORT_BYTES = 50 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 100_000;
/** A workbook of MAX_IMPORT_ROWS rows and 30 columns inflates to about this size. */
export const MAX_INFLATED_WORKBOOK_BYTES = 150 * 1024 * 1024;
export const MAX_SUBMODEL_DEPTH = 100;
export const MAX_PARSE_HEAP_MEGABYTES = 768;
export const PARSE_TIMEOUT_MS = 30_000;
/** A larger quantity of one set or minifig is a mistake, such as a price in the wrong column. */
export const MAX_COPIES_PER_ROW = 9_999;
