import { applyInk, PEN_MAX_CHARS } from '@notebook/domain/drawing/strokes';
import { createPen } from '../pen';

function sheet(strokes = []) {
  const pen = createPen({
    strokes: () => strokes,
    draw: (ink) => (strokes = applyInk(strokes, ink)),
  });
  const hand = pen.contacts(1);
  function line(by, y, more = {}) {
    hand.down({ id: 1, by, x: 100, y, ...more });
    hand.move({ id: 1, by, x: 400, y });
    hand.up(1);
  }
  return { pen, hand, line, strokes: () => strokes };
}

it('drops what a finger was drawing when a pen lands, and ignores fingers from then on', () => {
  const { pen, hand, line, strokes } = sheet();
  pen.choose({ fingerDraws: true });
  hand.down({ id: 9, by: 'finger', x: 900, y: 900 });
  line('pen', 100);
  hand.up(9);
  line('finger', 300);
  expect(strokes()).toHaveLength(1);
});

it('erases with the far end of the pen, and undoes and redoes that', () => {
  const { pen, line, strokes } = sheet();
  line('pen', 100);
  line('pen', 500);
  const [first, second] = strokes();
  line('pen', 110, { reversed: true });
  expect(strokes()).toEqual([second]);
  pen.undo();
  expect(strokes()).toEqual([second, first]);
  pen.redo();
  expect(strokes()).toEqual([second]);
});

it('says so when the sheet is full, and keeps what is on it', () => {
  const { pen, line, strokes } = sheet(['A'.repeat(PEN_MAX_CHARS)]);
  line('mouse', 100);
  expect([pen.state().isFull, strokes().length]).toEqual([true, 1]);
});
