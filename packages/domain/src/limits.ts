/** The spec's limit, counted as the user sees characters in a field: UTF-16 units. */
export const TITLE_MAX_CHARS = 120;
/** About four hours of speech. Anything longer is a notebook, and belongs in Import. */
export const BODY_MAX_CHARS = 200_000;
export const TARGET_MIN_SEC = 1;
export const TARGET_MAX_SEC = 7_200;
/** The spec's speaking pace. */
export const DEFAULT_WORDS_PER_MINUTE = 150;
/** From a very slow deadpan to an auctioneer. */
export const WORDS_PER_MINUTE_MIN = 40;
export const WORDS_PER_MINUTE_MAX = 400;
