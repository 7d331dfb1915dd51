import fc from 'fast-check';
import { readCapture } from '../capture/hashtags';
import { splitTexts } from '../importing/__tests__/splitTexts';
import { LABEL_MAX_CHARS } from '../labels/labelName';
import { TITLE_MAX_CHARS } from '../limits';
import { parseLength } from '../time/parseLength';

const SEEDED = { seed: 9, numRuns: 500 };
const unit = fc.oneof(
  fc.constantFrom(...'\n\r\t #-*.)1a\0\u2028\ufeff\u0301', '\n\n', '\n# ', '\n---\n', '\n2. '),
  fc.constantFrom(' #tag', 'long'.repeat(15), '\ud83e', '猫'),
  fc.string({ unit: 'binary', maxLength: 1 }),
);
const anyText = fc.array(unit, { maxLength: 40, size: 'max' }).map((units) => units.join(''));
const letters = (text: string) => text.normalize('NFD').replace(/\P{L}/gu, '');

test('any text splits into pieces that hold all its letters, in order', () => {
  const rules = fc.record({
    dividers: fc.boolean(),
    numbers: fc.boolean(),
    headings: fc.boolean(),
    spacing: fc.constantFrom('never', 'twoBlankLines', 'blankLine', 'line' as const),
  });
  fc.assert(
    fc.property(anyText, rules, (text, chosen) => {
      const pieces = splitTexts([text], chosen);
      expect(letters(pieces.map(({ title, body }) => title + body).join(''))).toBe(letters(text));
      expect(pieces.filter(({ title }) => title.length > TITLE_MAX_CHARS)).toEqual([]);
    }),
    SEEDED,
  );
});

test('any captured text keeps each word, in its body or as a label', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      const { body, labelNames } = readCapture(text, []);
      const kept = [body, ...labelNames].join(' ');
      expect((text.match(/\p{L}+/gu) ?? []).filter((word) => !kept.includes(word))).toEqual([]);
      expect(body.length).toBeLessThanOrEqual(text.length);
      expect(labelNames.filter((name) => name.length > LABEL_MAX_CHARS)).toEqual([]);
    }),
    SEEDED,
  );
});

test('text around a length is never passed over', () => {
  fc.assert(
    fc.property(anyText, anyText, (before, after) => {
      expect(parseLength(`${before}1:30x${after}`, 'seconds')).toEqual({ status: 'unreadable' });
    }),
    SEEDED,
  );
});
