import type { Place } from '@notebook/domain/sets/edits';
import type { Material } from '@notebook/domain/sets/material';
import type { SetEntry } from '@notebook/domain/records/setList';
import { Animated, type ScrollView, type View } from 'react-native';
import {
  dropPlace,
  isOver,
  scrollSpeed,
  shiftsFor,
  spansOf,
  type Column,
  type Frame,
  type Point,
} from './geometry';

export interface Cargo {
  /** One that is in the set, or one with the id `ARRIVING`. */
  entry: SetEntry;
  label: string;
  /** Describes an arriving bit. */
  material?: Material;
  onDrop(place: Place): void;
}

export interface Drag {
  cargo: Cargo;
  /** Null where a drop would change nothing. */
  place: Place | null;
  shifts: ReadonlyMap<string, number>;
}

const NO_SHIFTS: Drag['shifts'] = new Map();
const NOWHERE: Frame = { x: 0, y: 0, width: 0, height: 0 };
/** After a stall, the list does not leap to make up for it. */
const FRAME_MAX_MS = 50;

/**
 * One drag at a time, from the picker or within the set. The pointer stays out of React, which
 * hears only when the place that the row would drop into changes.
 */
export function createDragController() {
  const heights = new Map<string, number>();
  const listeners = new Set<() => void>();
  const ghostAt = new Animated.ValueXY();
  const views: { stage?: View | null; viewport?: View | null; scroller?: ScrollView | null } = {};
  let column: Column = { entries: [], bench: [], heights };
  let drag: Drag | null = null;
  let pointer: Point = NOWHERE;
  let stageOrigin: Point = NOWHERE;
  let viewport = NOWHERE;
  let viewportHeight = 0;
  let contentHeight = 0;
  let scrollY = 0;
  let frameRequest = 0;
  let unrevealedId: string | null = null;

  function publish(next: Drag | null) {
    drag = next;
    listeners.forEach((listener) => listener());
  }

  function scrollTo(y: number) {
    scrollY = y;
    views.scroller?.scrollTo({ y, animated: false });
  }

  function track() {
    if (!drag) return;
    ghostAt.setValue({ x: pointer.x - stageOrigin.x, y: pointer.y - stageOrigin.y });
    const { id } = drag.cargo.entry;
    const y = Math.min(Math.max(pointer.y - viewport.y, 0), viewport.height) + scrollY;
    const place = isOver(viewport, pointer) ? dropPlace(column, id, y) : null;
    if (place?.list === drag.place?.list && place?.beforeId === drag.place?.beforeId) return;
    publish({ ...drag, place, shifts: place ? shiftsFor(column, id, place) : NO_SHIFTS });
  }

  function scrollEachFrame(lastMs?: number) {
    frameRequest = requestAnimationFrame((nowMs) => {
      const speed = isOver(viewport, pointer) ? scrollSpeed(viewport, pointer) : 0;
      if (speed !== 0) {
        const step = (speed * Math.min(FRAME_MAX_MS, nowMs - (lastMs ?? nowMs))) / 1000;
        scrollTo(Math.max(0, Math.min(scrollY + step, contentHeight - viewport.height)));
        track();
      }
      scrollEachFrame(nowMs);
    });
  }

  function revealIfMeasured() {
    const span = unrevealedId && heights.has(unrevealedId) && spansOf(column).get(unrevealedId);
    if (!span) return;
    unrevealedId = null;
    if (span.top < scrollY) scrollTo(span.top);
    else if (span.bottom > scrollY + viewportHeight) scrollTo(span.bottom - viewportHeight);
  }

  function cancel() {
    cancelAnimationFrame(frameRequest);
    frameRequest = 0;
    if (drag) publish(null);
  }

  return {
    ghostAt,
    current: () => drag,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    /** The view that the dragged row is drawn in. */
    attachStage: (view: View | null) => void (views.stage = view),
    attachViewport: (view: View | null) => void (views.viewport = view),
    attachScroller: (view: ScrollView | null) => void (views.scroller = view),
    setViewportHeight: (height: number) => void (viewportHeight = height),
    setContentHeight: (_width: number, height: number) => void (contentHeight = height),
    setScroll(y: number) {
      scrollY = y;
      track();
    },
    setHeight(id: string, height: number) {
      // A browser reports 0 for every row while another screen covers this one.
      if (height > 0 || id.startsWith(':')) heights.set(id, height);
      revealIfMeasured();
    },
    setOrder(entries: string[], bench: string[]) {
      column = { entries, bench, heights };
      revealIfMeasured();
    },
    /** Scrolls to an entry, once it has been drawn in its new place. */
    reveal: (entryId: string) => void (unrevealedId = entryId),

    begin(cargo: Cargo, at: Point) {
      cancel();
      pointer = at;
      viewport = NOWHERE;
      views.stage?.measureInWindow((x, y) => (stageOrigin = { x, y }));
      views.viewport?.measureInWindow((x, y, width, height) => {
        viewport = { x, y, width, height };
        track();
      });
      publish({ cargo, place: null, shifts: NO_SHIFTS });
      track();
    },
    move(to: Point) {
      pointer = to;
      track();
      // A row lifted at an edge stays put until it is moved.
      if (drag && frameRequest === 0) scrollEachFrame();
    },
    drop() {
      const dropped = drag;
      cancel();
      if (dropped?.place) dropped.cargo.onDrop(dropped.place);
    },
    cancel,
  };
}

export type DragController = ReturnType<typeof createDragController>;
