import type { Route } from '../routes/route';

export const RAIL_WIDTH_PT = 88;
const LIST_MIN_PT = 320;
const LIST_MAX_PT = 420;
const LIST_SHARE = 0.32;

type Panes = 'list' | 'both' | 'detail';

/** What a wide window shows of a tab, given its root and the screen open on top, if any. */
export function panesFor(root: Route, top: Route | undefined, windowWidth: number): Panes {
  if (!top) return root.nothingOpen ? 'both' : 'list';
  const { fullWidth = false } = top;
  return (typeof fullWidth === 'number' ? windowWidth < fullWidth : fullWidth) ? 'detail' : 'both';
}

export const listWidthFor = (windowWidth: number) =>
  Math.round(Math.min(LIST_MAX_PT, Math.max(LIST_MIN_PT, windowWidth * LIST_SHARE)));
