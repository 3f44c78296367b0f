export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;

export const FREE_SCANS_PER_DAY = 5;
export const STALE_RESULT_AGE_MS = 24 * HOUR_MS;
export const MAX_CHECKS_PER_BARCODE = 20;

export const RECHECK_ALL_INTERVAL_MS = 6 * HOUR_MS;
export const RECHECK_ALL_REQUESTS_PER_MINUTE = 40;
export const DATA_DATE_INTERVAL_MS = 6 * HOUR_MS;
export const SNAPSHOT_MONTHS = 12;

export const MIN_SEARCH_LENGTH = 3;
export const MAX_SEARCH_LENGTH = 100;
export const SEARCH_DEBOUNCE_MS = 400;
export const SEARCH_PAGE_SIZE = 25;
export const MAX_SIMILAR_RECALLS = 5;
export const SIMILAR_RECALL_MONTHS = 24;

export const MAX_NAME_LENGTH = 80;
export const MAX_BRAND_LENGTH = 60;
export const MAX_STORE_LENGTH = 60;
export const MAX_NOTES_LENGTH = 500;
export const MAX_QUANTITY = 99;
export const MAX_PRICE_CENTS = 100000;
export const MAX_PHOTOS_PER_ITEM = 3;
export const MAX_PHOTO_SIDE_PX = 1600;
export const SPENDING_WEEK_COUNT = 12;

export const MAX_IMPORT_MEGABYTES = 50;
