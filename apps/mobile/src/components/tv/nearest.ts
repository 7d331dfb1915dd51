interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export type Direction = 'up' | 'down' | 'left' | 'right';

/** How far ahead a box lies, and how far off to the side. Ahead is negative when it is not. */
function gaps(from: Box, to: Box, direction: Direction) {
  const ahead = {
    up: from.top - to.bottom,
    down: to.top - from.bottom,
    left: from.left - to.right,
    right: to.left - from.right,
  };
  const isVertical = direction === 'up' || direction === 'down';
  const aside = isVertical ? Math.max(ahead.left, ahead.right) : Math.max(ahead.up, ahead.down);
  return { ahead: Math.round(ahead[direction]), aside: Math.max(0, aside), isVertical };
}

/** Where an arrow key leads: to the next row up or down, or along this one. -1 at an edge. */
export function nearestIndex(from: Box, boxes: Box[], direction: Direction): number {
  const reachable = boxes
    .map((box, index) => ({ index, ...gaps(from, box, direction) }))
    .filter(({ ahead, aside, isVertical }) => ahead >= 0 && (isVertical || aside === 0));
  return reachable.sort((a, b) => a.ahead - b.ahead || a.aside - b.aside)[0]?.index ?? -1;
}
