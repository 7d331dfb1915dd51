import type { BitPage, BitRow } from '@/services/db/bitList';

interface ListWindow {
  offset: number;
  limit: number;
}

/** A screen and a half: all that a keystroke in the search box has to wait for. */
export const FIRST_WINDOW: ListWindow = { offset: 0, limit: 16 };
/** The window moves by this many rows, and reaches at least as far beyond the screen each way. */
const STEP_ROWS = 40;
const WINDOW_STEPS = 4;

/** The rows to hold while the one at `firstVisible` is at the top of the screen. */
export function windowAround(firstVisible: number): ListWindow {
  const offset = Math.max(0, Math.floor(firstVisible / STEP_ROWS) - 1) * STEP_ROWS;
  return { offset, limit: STEP_ROWS * WINDOW_STEPS };
}

/**
 * One slot for each row reached so far. Rows outside the window are let go but keep their slots,
 * so nothing moves; the list grows only by rows that have arrived, so its end is never blank.
 */
export function slotsFor({ count, offset, rows }: BitPage, reached: number): (BitRow | null)[] {
  const length = Math.min(count, Math.max(reached, offset + rows.length));
  const slots = new Array<BitRow | null>(length).fill(null);
  rows.forEach((row, index) => (slots[offset + index] = row));
  return slots;
}
