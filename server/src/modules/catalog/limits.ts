export const MAX_NUMBER_LENGTH = 64;
export const MAX_NAME_LENGTH = 500;
export const MAX_THEME_LENGTH = 100;
export const MAX_SUBTHEMES_LENGTH = 500;
export const MAX_URL_LENGTH = 500;
export const MAX_YEAR = 9999;
export const MIN_COLOR_ID = -1;
export const MAX_QUERY_LENGTH = 200;
