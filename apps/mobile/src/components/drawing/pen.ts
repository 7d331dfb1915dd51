import { isRubbedOut } from '@notebook/domain/drawing/eraser';
import {
  decodeStroke,
  encodeStroke,
  inkUsed,
  PEN_MAX_CHARS,
  reverseInk,
  type InkChange,
  type Point,
} from '@notebook/domain/drawing/strokes';
import type { Contact, Contacts } from './contact';

/** Closer points than this, in the sheet's units, add size and no shape. */
const LEAST_STEP = 5;
const EVEN_PRESSURE = 0.5;
const UNDO_STEPS = 100;

interface PenState {
  tool: 'pen' | 'eraser';
  /** Off at first, so that a palm that lands before the pen leaves no mark. */
  fingerDraws: boolean;
  canUndo: boolean;
  canRedo: boolean;
  isFull: boolean;
}

interface Paper {
  strokes(): string[];
  draw(ink: InkChange): void;
}

interface Touching extends Pick<Contact, 'id' | 'by'> {
  last: Point;
  /** When erasing: the lines still on the sheet, and the strokes taken so far. */
  rubbing?: { lines: Map<string, Point[]>; erased: string[] };
}

const NO_LINE: Point[] = [];

export type Pen = ReturnType<typeof createPen>;

/** Turns contacts into changes to one drawing. One contact draws at a time. */
export function createPen(paper: Paper) {
  const listeners = new Set<() => void>();
  const done: InkChange[] = [];
  const undone: InkChange[] = [];
  let state: PenState = {
    tool: 'pen',
    fingerDraws: false,
    canUndo: false,
    canRedo: false,
    isFull: false,
  };
  let touching: Touching | undefined;
  let line = NO_LINE;

  const tell = () => listeners.forEach((listener) => listener());
  function set(changes: Partial<PenState>) {
    state = { ...state, canUndo: done.length > 0, canRedo: undone.length > 0, ...changes };
    tell();
  }

  function remember(ink: InkChange) {
    if (done.push(ink) > UNDO_STEPS) done.shift();
    undone.length = 0;
    set({ isFull: false });
  }

  function retrace(from: InkChange[], to: InkChange[]) {
    const ink = from.pop();
    if (!ink) return;
    to.push(reverseInk(ink));
    paper.draw(reverseInk(ink));
    set({ isFull: false });
  }

  function reach(current: Touching, point: Point) {
    const { rubbing, last } = current;
    current.last = point;
    if (!rubbing) {
      line = [...line, point];
      return tell();
    }
    const erased = [...rubbing.lines].flatMap(([stroke, points]) =>
      isRubbedOut(points, last, point) ? stroke : [],
    );
    for (const stroke of erased) rubbing.lines.delete(stroke);
    rubbing.erased.push(...erased);
    if (erased.length > 0) paper.draw({ added: [], erased });
  }

  function lift(id: number, keeps: boolean) {
    if (touching?.id !== id) return;
    const erased = touching.rubbing?.erased ?? [];
    const stroke = encodeStroke(line);
    touching = undefined;
    line = NO_LINE;
    tell();
    if (erased.length > 0) {
      if (keeps) remember({ added: [], erased });
      else paper.draw({ added: erased, erased: [] });
    }
    if (!keeps || stroke === '' || paper.strokes().includes(stroke)) return;
    if (inkUsed(paper.strokes()) + stroke.length > PEN_MAX_CHARS) return set({ isFull: true });
    const ink = { added: [stroke], erased: [] };
    paper.draw(ink);
    remember(ink);
  }

  return {
    state: () => state,
    /** The stroke that is being drawn. */
    line: () => line,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    choose: (changes: Partial<Pick<PenState, 'tool' | 'fingerDraws'>>) => set(changes),
    undo: () => retrace(done, undone),
    redo: () => retrace(undone, done),
    /** For a sheet that is drawn at `scale` points to each of its units. */
    contacts(scale: number): Contacts {
      const pointOf = ({ x, y, pressure = EVEN_PRESSURE }: Contact): Point => [
        x / scale,
        y / scale,
        pressure,
      ];
      return {
        down(contact) {
          const { id, by, reversed } = contact;
          if (by === 'pen' && state.fingerDraws) {
            // With a pen in the hand, what was touching the sheet was the hand.
            if (touching?.by === 'finger') lift(touching.id, false);
            set({ fingerDraws: false });
          }
          if (touching || (by === 'finger' && !state.fingerDraws)) return;
          touching = { id, by, last: pointOf(contact) };
          if (reversed || state.tool === 'eraser') {
            const lines = new Map(paper.strokes().map((stroke) => [stroke, decodeStroke(stroke)]));
            touching.rubbing = { lines, erased: [] };
          }
          reach(touching, touching.last);
        },
        move(contact) {
          if (touching?.id !== contact.id) return;
          const point = pointOf(contact);
          const [x, y] = touching.last;
          if (Math.hypot(point[0] - x, point[1] - y) >= LEAST_STEP) reach(touching, point);
        },
        up: (id) => lift(id, true),
        // A pen's line is meant, even when a call or a system gesture cuts it short.
        cancel: (id) => lift(id, touching?.by !== 'finger'),
      };
    },
  };
}
