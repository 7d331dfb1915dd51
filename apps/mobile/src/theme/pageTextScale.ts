/** What the app must itself multiply text sizes by. A phone applies its user's setting unasked. */
export const PAGE_TEXT_SCALE: number = 1;
