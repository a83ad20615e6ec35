export const MAX_VALUE_COUNT = 1000;
export const MAX_PASTE_LENGTH = 100_000;
export const MAX_MAGNITUDE = 1e12;
/** Keeps squares and ratios of non-zero inputs inside the range of a double. */
export const MIN_MAGNITUDE = 1e-30;
export const MAX_TITLE_LENGTH = 60;
export const MAX_UNIT_LENGTH = 12;
export const MAX_TEXT_LENGTH = 200;
