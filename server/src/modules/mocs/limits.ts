export const MAX_MOCS_PER_USER = 2000;
export const MAX_TITLE_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 4000;
export const MAX_PART_ROW_COUNT = 5000;
export const MAX_PART_QUANTITY = 9999;
