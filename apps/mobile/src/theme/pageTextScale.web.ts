import type * as native from './pageTextScale';

const USUAL_PX = 16;

/** A browser applies its font size setting to no size given in pixels, as all of ours are. */
export const PAGE_TEXT_SCALE: typeof native.PAGE_TEXT_SCALE = Math.max(
  1,
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_PX,
);
