import type { Place } from '@notebook/domain/sets/edits';

export interface Point {
  x: number;
  y: number;
}
export interface Frame extends Point {
  width: number;
  height: number;
}

/** The blocks that are not entries. No id of an entry has a colon. */
export const HEAD = ':head';
export const TAIL = ':tail';
export const BENCH_HEAD = ':bench';
/** Stands for a bit on its way in from the picker. */
export const ARRIVING = ':arriving';
const ARRIVING_HEIGHT_PT = 64;

/** The column from top to bottom: head, entries, tail, the bench's head, the bench. */
export interface Column {
  entries: string[];
  bench: string[];
  heights: ReadonlyMap<string, number>;
}

const heightOf = ({ heights }: Column, id: string) =>
  id === ARRIVING ? ARRIVING_HEIGHT_PT : (heights.get(id) ?? 0);

/** Browsers report a change of size but not of position, so positions are summed from heights. */
export function spansOf(column: Column): Map<string, { top: number; bottom: number }> {
  let bottom = 0;
  return new Map(
    [HEAD, ...column.entries, TAIL, BENCH_HEAD, ...column.bench].map((id) => {
      const top = bottom;
      bottom += heightOf(column, id);
      return [id, { top, bottom }];
    }),
  );
}

/** Where a row would land with the pointer at `y`. Null if that is where it is already. */
export function dropPlace(column: Column, draggedId: string, y: number): Place | null {
  const spans = spansOf(column);
  const span = (id: string) => spans.get(id)!;
  // The blank page under the bench means "last", in the list that the row came from.
  const belowAll = y > span(column.bench.at(-1) ?? BENCH_HEAD).bottom;
  const onBench = belowAll ? column.bench.includes(draggedId) : y > span(BENCH_HEAD).top;
  const list = onBench ? 'bench' : 'entries';
  const ids = column[list];

  const from = ids.indexOf(draggedId);
  if (from < 0) {
    return {
      list,
      beforeId: ids.find((id) => y <= (span(id).top + span(id).bottom) / 2 + 1) ?? null,
    };
  }
  const under = ids.findIndex((id) => y < span(id).bottom);
  const to = under < 0 ? ids.length - 1 : under;
  return to === from ? null : { list, beforeId: ids[to < from ? to : to + 1] ?? null };
}

/** How far each block slides to show the row in its new place. */
export function shiftsFor(column: Column, draggedId: string, place: Place): Map<string, number> {
  const others = (ids: string[]) => ids.filter((id) => id !== draggedId);
  const moved = { ...column, entries: others(column.entries), bench: others(column.bench) };
  const ids = moved[place.list];
  const index = place.beforeId === null ? -1 : ids.indexOf(place.beforeId);
  ids.splice(index < 0 ? ids.length : index, 0, draggedId);
  const after = spansOf(moved);
  return new Map([...spansOf(column)].map(([id, { top }]) => [id, after.get(id)!.top - top]));
}

/** A thumb overshoots: this far above or below the list still counts as its end. */
const OVERSHOOT_PT = 32;

export const isOver = (frame: Frame, { x, y }: Point) =>
  x >= frame.x &&
  x <= frame.x + frame.width &&
  y >= frame.y - OVERSHOOT_PT &&
  y <= frame.y + frame.height + OVERSHOOT_PT;

const EDGE_PT = 56;
const TOP_SPEED_PT_PER_SEC = 1_100;

/** Points a second: none in the middle of the list, and more the nearer the pointer is to an edge. */
export function scrollSpeed(frame: Frame, { y }: Point): number {
  const depth = (distance: number) => Math.min(1, Math.max(0, 1 - distance / EDGE_PT)) ** 2;
  return (depth(frame.y + frame.height - y) - depth(y - frame.y)) * TOP_SPEED_PT_PER_SEC;
}

export const SLOP_PT = 8;
const SWIPE_COMMIT_PT = 110;
const FLICK_PT_PER_SEC = 500;
const FLICK_MIN_PT = 48;

export type Intent = 'drag' | 'swipe' | 'scroll';

/** What a press that moved before it was held means. Null while it is too early to tell. */
export function intentOf(
  moved: Point,
  { mouse, swipeable }: { mouse: boolean; swipeable: boolean },
): Intent | null {
  if (Math.hypot(moved.x, moved.y) < SLOP_PT) return null;
  if (swipeable && -moved.x > Math.abs(moved.y) * 2) return 'swipe';
  return mouse ? 'drag' : 'scroll';
}

export const swipeRemoves = (movedX: number, velocityX: number) =>
  -movedX >= SWIPE_COMMIT_PT || (-movedX >= FLICK_MIN_PT && -velocityX >= FLICK_PT_PER_SEC);
