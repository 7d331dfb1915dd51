import type { Locator, Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

/** An element's centre, a point on the page, or a distance from where the drag began. */
type Destination = Locator | Point | { dx?: number; dy?: number };

interface DragOptions {
  /** How long the pointer rests before it moves. A swipe passes 0. */
  holdMs?: number;
  /** Runs at the destination, while the pointer is still down. */
  beforeRelease?: () => Promise<unknown>;
}

interface Pointer {
  down(point: Point): Promise<unknown>;
  move(point: Point): Promise<unknown>;
  up(): Promise<unknown>;
}

/** Longer than the press that lifts a row. */
const HOLD_MS = 350;
const STEPS = 20;

async function centreOf(element: Locator): Promise<Point> {
  const box = await element.boundingBox();
  if (!box) throw new Error(`${element} is not on the screen.`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function pointOf(to: Destination, start: Point): Promise<Point> {
  if ('boundingBox' in to) return centreOf(to);
  return 'x' in to ? to : { x: start.x + (to.dx ?? 0), y: start.y + (to.dy ?? 0) };
}

const nextFrame = (page: Page) => page.evaluate(() => new Promise(requestAnimationFrame));

async function drag(pointer: Pointer, from: Locator, to: Destination, options: DragOptions) {
  const page = from.page();
  await from.scrollIntoViewIfNeeded();
  const start = await centreOf(from);
  const end = await pointOf(to, start);
  await pointer.down(start);
  await page.waitForTimeout(options.holdMs ?? HOLD_MS);
  for (let step = 1; step <= STEPS; step++) {
    await pointer.move({
      x: start.x + ((end.x - start.x) * step) / STEPS,
      y: start.y + ((end.y - start.y) * step) / STEPS,
    });
    await nextFrame(page);
  }
  await options.beforeRelease?.();
  await pointer.up();
}

export function mouseDrag(from: Locator, to: Destination, options: DragOptions = {}) {
  const { mouse } = from.page();
  const move = ({ x, y }: Point) => mouse.move(x, y);
  const down = (point: Point) => move(point).then(() => mouse.down());
  return drag({ down, move, up: () => mouse.up() }, from, to, options);
}

/** Real touch input through the browser, so its own scrolling competes as it does on a phone. */
export async function touchDrag(from: Locator, to: Destination, options: DragOptions = {}) {
  const session = await from.page().context().newCDPSession(from.page());
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...touchPoints: Point[]) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const finger: Pointer = {
    down: (point) => touch('touchStart', point),
    move: (point) => touch('touchMove', point),
    up: () => touch('touchEnd'),
  };
  await drag(finger, from, to, options);
  await session.detach();
}
