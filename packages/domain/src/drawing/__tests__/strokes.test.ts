import fc from 'fast-check';
import { parseFields } from '../../records/kinds';
import { isRubbedOut } from '../eraser';
import { applyInk, decodeStroke, DRAWING_MAX_CHARS, encodeStroke, mergeInk } from '../strokes';

it('writes a point in five characters, and holds it to the sheet', () => {
  const stroke = encodeStroke([
    [65.4, 3599.6, 1],
    [-20, 9000, NaN],
  ]);
  expect(stroke).toBe('BB4Q_AA4QA');
  expect(decodeStroke(stroke)).toEqual([
    [65, 3600, 1],
    [0, 3600, 0],
  ]);
});

it('gives the same drawing for two changes as for their merger, however often it is applied', () => {
  const strokes = fc.subarray(['a', 'b', 'c', 'd']);
  const ink = fc.record({ added: strokes, erased: strokes });
  fc.assert(
    fc.property(strokes, ink, ink, (start, first, second) => {
      const merged = mergeInk(first, second);
      const expected = applyInk(applyInk(start, first), second).sort();
      expect(applyInk(start, merged).sort()).toEqual(expected);
      expect(applyInk(applyInk(start, merged), merged).sort()).toEqual(expected);
    }),
    { seed: 7 },
  );
});

it.each([['AAAA'], ['"/><a'], ['A'.repeat(DRAWING_MAX_CHARS + 5)]])(
  'refuses bad stroke %#',
  (stroke) => {
    expect(() => parseFields('drawing', { id: 'v', bitId: 'b', strokes: [stroke] })).toThrow(
      /drawing\.strokes/,
    );
  },
);

it('rubs out a line that a fast eraser jumps across, and not one that it passes', () => {
  const line = decodeStroke(
    encodeStroke([
      [100, 500, 1],
      [900, 500, 1],
    ]),
  );
  expect(isRubbedOut(line, [500, 100, 1], [500, 900, 1])).toBe(true);
  expect(isRubbedOut(line, [100, 600, 1], [900, 600, 1])).toBe(false);
});
