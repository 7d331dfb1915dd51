import type { Face } from '@notebook/domain/stage/face';

/** How wide a monospace figure is for its size, with a little to spare. */
const FIGURE_WIDTH = 0.64;
export const CLOCK_LINE_HEIGHT = 1.1;
/** The size of the word "over" beside the figures. */
export const OVER_SCALE = 0.3;
const ELAPSED_SCALE = 0.6;
const CAPTION_PT = 28;
export const CLOCK_GAP_PT = 16;
const SMALLEST_PT = 24;

/** The largest clocks that fit the room: one above the other, or side by side if that is larger. */
export function clockLayout(room: { width: number; height: number }, face: Face, overWord: string) {
  const suffix = face.over ? (overWord.length + 1) * OVER_SCALE : 0;
  const remainingWidth = (face.remaining.length + suffix) * FIGURE_WIDTH;
  const elapsedWidth = face.elapsed.length * ELAPSED_SCALE * FIGURE_WIDTH;
  const stacked = Math.min(
    room.width / Math.max(remainingWidth, elapsedWidth),
    (room.height - 2 * CAPTION_PT - CLOCK_GAP_PT) / ((1 + ELAPSED_SCALE) * CLOCK_LINE_HEIGHT),
  );
  const beside = Math.min(
    (room.width - 2 * CLOCK_GAP_PT) / (remainingWidth + elapsedWidth),
    (room.height - CAPTION_PT) / CLOCK_LINE_HEIGHT,
  );
  const remainingPt = Math.floor(Math.max(stacked, beside, SMALLEST_PT));
  const elapsedPt = Math.floor(remainingPt * ELAPSED_SCALE);
  return { sideBySide: beside > stacked, remainingPt, elapsedPt };
}
