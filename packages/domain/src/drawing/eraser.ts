import type { Point } from './strokes';

/** About a fingertip on a tablet, in the sheet's units. */
const ERASER_RADIUS = 48;

function distanceToSegment([x, y]: Point, [ax, ay]: Point, [bx, by]: Point): number {
  const [dx, dy] = [bx - ax, by - ay];
  const along = ((x - ax) * dx + (y - ay) * dy) / (dx * dx + dy * dy || 1);
  const share = Math.min(1, Math.max(0, along));
  return Math.hypot(x - ax - share * dx, y - ay - share * dy);
}

const sideOf = ([x, y]: Point, [ax, ay]: Point, [bx, by]: Point) =>
  Math.sign((bx - ax) * (y - ay) - (by - ay) * (x - ax));

/** Whether an eraser moved from one place to the next touches the line, however fast it went. */
export const isRubbedOut = (line: Point[], from: Point, to: Point): boolean =>
  line.some((end, index) => {
    const start = line[index - 1] ?? end;
    const crosses =
      sideOf(from, start, end) * sideOf(to, start, end) < 0 &&
      sideOf(start, from, to) * sideOf(end, from, to) < 0;
    return (
      crosses ||
      Math.min(distanceToSegment(end, from, to), distanceToSegment(to, start, end)) <= ERASER_RADIUS
    );
  });
