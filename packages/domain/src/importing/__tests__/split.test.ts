import fc from 'fast-check';
import { pageText } from '../pageText';
import { mergePieces, partsOf, splitPiece, suggestTitle } from '../review';
import { DEFAULT_RULES, type SplitRules } from '../split';
import { splitTexts } from './splitTexts';

const split = (text: string, rules: Partial<SplitRules> = {}) =>
  splitTexts([text], { ...DEFAULT_RULES, ...rules });
const bodies = (text: string, rules?: Partial<SplitRules>) =>
  split(text, rules).map(({ body }) => body);
const titled = (text: string) => split(text).map(({ title, body }) => [title, body]);

test.each([
  '---',
  '***',
  '===',
  '___',
  '  * * *',
  '- - - -',
  '~~~~',
  '—',
  '—-',
  '——',
  '–-',
  '• • •',
])('"%s" is a divider', (divider) =>
  expect(bodies(`Bus\n${divider}\nTram`)).toEqual(['Bus', 'Tram']),
);

test.each([
  '4.5 stars',
  '10.15 train',
  '3... 2... 1',
  'No --- really',
  '--- she said',
  '--',
  '...',
  '- milk',
  '#mondays',
  '**bold**',
])('"%s" is text', (line) => {
  expect(bodies(`Bus\n${line}\nTram`)).toEqual([`Bus\n${line}\nTram`]);
});

test.each([
  ['list numbers however typed', '1. Bus\n\t2) Tram\n10.Ferry\n11.\nCab', 'Bus|Tram|Ferry|Cab'],
  ['a number that is the punchline', 'My age?\n42.', 'My age?\n42.'],
  ['padding left by an export', 'Bus\0\n---\0\nTram', 'Bus|Tram'],
  ['one blank line', 'Setup\n\nPunch', 'Setup\n\nPunch'],
  ['blank lines that hold spaces', 'Bus\n \u00a0\n\t\nTram', 'Bus|Tram'],
  ['breaks with nothing between them', '\ufeff===\n\n\n---\nBus\n***\n***\n', 'Bus'],
])('it reads %s', (_name, text, expected) => expect(bodies(text).join('|')).toBe(expected));

test('a heading names the next text, or stands alone', () => {
  expect(titled('# 2026\n## Bus ##\n---\n\n\nLate.\n### C#\n1. Sharp.')).toEqual([
    ['2026', ''],
    ['Bus', 'Late.'],
    ['C#', 'Sharp.'],
  ]);
  expect(titled(`# ${'x'.repeat(121)}\ny`)).toEqual([['', `${'x'.repeat(121)}\ny`]]);
});

test('each rule can be switched off, and spacing tightened', () => {
  const text = 'a\n---\nb\n1. c\n# d\ne\n\n\nf';
  expect(bodies(text, { dividers: false })[0]).toBe('a\n---\nb');
  expect(bodies(text, { numbers: false })[1]).toBe('b\n1. c');
  expect(bodies(text, { headings: false })[2]).toBe('c\n# d\ne');
  expect(bodies(text, { spacing: 'never' })[3]).toBe('e\n\n\nf');
  expect(bodies('a\nb\n\nc', { spacing: 'blankLine' })).toEqual(['a\nb', 'c']);
  expect(bodies('a\nb\n\nc', { spacing: 'line' })).toEqual(['a', 'b', 'c']);
});

test('merging gives list numbers and headings back', () => {
  const merged = (text: string) => split(text).reduce(mergePieces).body;
  expect(merged('My fears:\n1. Geese\n2) Forms')).toBe('My fears:\n1. Geese\n2) Forms');
  expect(merged('1. Geese\n2. Forms\n3. Lifts')).toBe('1. Geese\n2. Forms\n3. Lifts');
  expect(merged('7. My fears:\n1. Geese')).toBe('My fears:\n1. Geese');
  expect(merged('Geese\n\n# Forms\nLong.')).toBe('Geese\n\nForms\nLong.');
});

test('a piece splits at any line or sentence, and merges back as it was', () => {
  const piece = split('I ran. Once!\n\n“Never again.” True')[0]!;
  const parts = partsOf(piece.body);
  expect(parts.map(({ text }) => text)).toEqual(['I ran.', 'Once!', '“Never again.”', 'True']);
  for (const { start } of parts.slice(1)) {
    expect(mergePieces(...splitPiece(piece, start, 'new'))).toEqual(piece);
  }
});

test.each([
  ['Geese. They know.', 'Geese'],
  ['"Dr. Patel says I am fine", I lied', 'Dr. Patel says I am fine'],
  ['My landlord came round to the flat', 'My landlord came round'],
  ['?!', ''],
])('the title suggested for %s', (body, title) => expect(suggestTitle(body)).toBe(title));

const words = fc.stringMatching(/^[a-zé][a-zé0-9 .#*)-]{0,20}$/);
/** A line as typed, and the text in it that must survive. */
const line = fc.oneof(
  fc
    .tuple(fc.constantFrom('', '', '  ', '1. ', ' 12)', '## '), words)
    .map(([mark, text]) => ({ typed: `${mark}${text}!`, kept: `${text}!` })),
  fc.constantFrom('', ' ', '---', '* * *', '——').map((typed) => ({ typed, kept: '' })),
);
const spacing = fc.constantFrom('never', 'twoBlankLines', 'blankLine', 'line' as const);
const SEEDED = { seed: 5, numRuns: 500 };

test('splitting loses nothing but dividers, list numbers and heading marks', () => {
  const ink = (texts: string[]) => texts.join('').replace(/\s/g, '');
  fc.assert(
    fc.property(fc.array(line, { maxLength: 30 }), spacing, (lines, spacing) => {
      const pieces = split(lines.map(({ typed }) => typed).join('\n'), { spacing });
      const texts = pieces.map(({ title, body }) => title + body);
      expect(ink(texts)).toBe(ink(lines.map(({ kept }) => kept)));
      expect(texts).not.toContain('');
    }),
    SEEDED,
  );
});

test('line ends, trailing spaces and decomposed accents change nothing', () => {
  fc.assert(
    fc.property(fc.array(line), fc.constantFrom('\r\n', '\r', ' \t\n', '\u2028'), (lines, end) => {
      const typed = lines.map((each) => each.typed);
      expect(split(typed.join(end).normalize('NFD'))).toEqual(split(typed.join('\n')));
    }),
    SEEDED,
  );
});

test('a skipped line on a page is a break, also where every joke is one line', () => {
  const page = (...tops: number[]) =>
    bodies(pageText(tops.map((top) => ({ text: `at ${top}\n`, top, bottom: top + 20 }))));
  expect(page(0, 30, 90, 122)).toEqual(['at 0\nat 30', 'at 90\nat 122']);
  expect(page(0, 70, 140)).toHaveLength(3);
  expect(page(0, 42, 84)).toHaveLength(1);
});
