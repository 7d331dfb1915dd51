import { TITLE_MAX_CHARS } from '../limits';

export interface SplitRules {
  dividers: boolean;
  numbers: boolean;
  headings: boolean;
  /** How much white space makes a break. */
  spacing: 'never' | 'twoBlankLines' | 'blankLine' | 'line';
}

export const DEFAULT_RULES: SplitRules = {
  dividers: true,
  numbers: true,
  headings: true,
  spacing: 'twoBlankLines',
};

/** A proposed bit. */
export interface Piece {
  key: string;
  title: string;
  body: string;
  /** The heading's text and the list number as typed, which a merge gives back. */
  heading: string;
  number: string;
  /** The line ends that stood before it. */
  gap: string;
}

const LINE_END = /\r\n|[\n\r\v\f\u0085\u2028\u2029]|$/;
/** Keyboards turn two or three hyphens into a dash, so a divider with one may be shorter. */
const DIVIDER = /^(?:[-*=_~•·─━═–—―][^\S\n]*){3,}$|^[-–\s]*[—―][-–—―\s]*$|^(?:–\s*[-–]|-\s*–)$/;
/** A digit or dot after the dot makes a decimal, a time or a countdown. */
const LIST_NUMBER = /^\d+(?:\.(?![\d.])|\))\s*/;
const HEADING = /^#{1,6}\s+(?=\S)/;
const BLANK_LINES_TO_BREAK = { never: Infinity, twoBlankLines: 2, blankLine: 1, line: 0 };
/** Longer than any page is wide. It also keeps the pattern's work small. */
const DIVIDER_MAX_CHARS = 1_000;
const LINES_PER_STEP = 500;

const isDivider = (line: string) => line.length <= DIVIDER_MAX_CHARS && DIVIDER.test(line);

/** A number alone on its line is a punchline, unless the item's text follows. */
function listNumberOf(line: string, nextLine = ''): string {
  const number = LIST_NUMBER.exec(line)?.[0] ?? '';
  if (number !== line) return number;
  const next = nextLine.trim();
  return next && !isDivider(next) && !LIST_NUMBER.test(next) && !HEADING.test(next)
    ? `${number} `
    : '';
}

function* linesOf(text: string): Generator<string, undefined> {
  const lineEnd = new RegExp(LINE_END, 'g');
  while (lineEnd.lastIndex < text.length) {
    const start = lineEnd.lastIndex;
    yield text.slice(start, lineEnd.exec(text)!.index).replaceAll('\0', '').normalize('NFC');
  }
}

/** Each text, such as a file or a page, starts a piece of its own. Yields how much is done. */
export function* splitInSteps(texts: string[], rules = DEFAULT_RULES): Generator<number, Piece[]> {
  const pieces: Piece[] = [];
  const totalChars = texts.reduce((total, { length }) => total + length, 0);
  let charsRead = 0;
  let linesRead = 0;
  for (const text of texts) {
    const lines = linesOf(text);
    let open: Piece | undefined;
    let blankLines = 1;
    const start = () => {
      const gap = blankLines > 0 ? '\n\n' : '\n';
      const piece = { key: `${pieces.length}`, title: '', body: '', heading: '', number: '', gap };
      pieces.push(piece);
      return piece;
    };

    for (let nextLine = lines.next().value; nextLine !== undefined;) {
      charsRead += nextLine.length;
      if (++linesRead % LINES_PER_STEP === 0) yield charsRead / totalChars;
      let line = nextLine.trimEnd();
      nextLine = lines.next().value;
      const bare = line.trimStart();
      if (bare === '') {
        blankLines++;
        continue;
      }
      // A heading waits for its text, whatever stands between them.
      if (rules.dividers && isDivider(bare)) {
        if (open?.body) open = undefined;
        blankLines = 1;
        continue;
      }
      if (open?.body && blankLines >= BLANK_LINES_TO_BREAK[rules.spacing]) open = undefined;

      const number = rules.numbers ? listNumberOf(bare, nextLine) : '';
      if (rules.headings && HEADING.test(bare)) {
        open = start();
        line = bare.replace(HEADING, '').replace(/\s#+$/, '').trimEnd();
        if (line.length <= TITLE_MAX_CHARS) {
          open.title = open.heading = line;
          line = '';
        }
      } else if (number) {
        if (!open || open.body) open = start();
        open.number = number;
        line = bare.slice(number.length);
      }
      open ??= start();
      open.body += open.body ? '\n'.repeat(blankLines + 1) + line : line.trimStart();
      blankLines = 0;
    }
  }
  return pieces;
}
