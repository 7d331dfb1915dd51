import { TARGET_MAX_SEC, TARGET_MIN_SEC } from '../limits';

/** What a number with no unit means: seconds for a bit, minutes for a set. */
export type BareUnit = 'seconds' | 'minutes';
export type ParsedLength =
  | { status: 'ok'; seconds: number }
  | { status: 'empty' }
  | { status: 'unreadable' }
  | { status: 'outOfRange' };

const NUMBER = '(\\d+(?:\\.\\d+)?|\\.\\d+)';
const BARE = new RegExp(`^${NUMBER}$`);
const CLOCK = /^(?:(\d+):([0-5]?\d)|(\d*)):([0-5]\d)$/;
const WITH_UNITS = new RegExp(
  `^(?:${NUMBER} ?(?:h|hrs?|hours?) ?)?(?:${NUMBER} ?(?:m|mins?|minutes?) ?)?` +
    `(?:${NUMBER} ?(s|secs?|seconds?)?)?$`,
);

function readSeconds(text: string, bareUnit: BareUnit): number | null {
  if (BARE.test(text)) return Number(text) * (bareUnit === 'minutes' ? 60 : 1);
  const clock = CLOCK.exec(text);
  if (clock) {
    return Number(clock[1] ?? 0) * 3600 + Number(clock[2] ?? clock[3]) * 60 + Number(clock[4]);
  }
  const parts = WITH_UNITS.exec(text);
  if (!parts) return null;
  const [, hours, minutes, last, secondsUnit] = parts;
  // A last number with no unit is one step down from the unit before it: 1h05, 1m30.
  const lastUnitSec = minutes === undefined && secondsUnit === undefined ? 60 : 1;
  return Number(hours ?? 0) * 3600 + Number(minutes ?? 0) * 60 + Number(last ?? 0) * lastUnitSec;
}

/** Reads `1:30`, `90s`, `5m`, `1m30`, `2.5 min` and `1:05:00`. */
export function parseLength(input: string, bareUnit: BareUnit): ParsedLength {
  const text = input
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replace(/\s+/g, ' ')
    // A comma before three digits could be a thousands mark, so it is left to be refused.
    .replace(/,(?=\d{1,2}(?!\d))/, '.');
  if (text === '') return { status: 'empty' };
  const exact = readSeconds(text, bareUnit);
  if (exact === null) return { status: 'unreadable' };
  if (exact < TARGET_MIN_SEC || exact > TARGET_MAX_SEC) return { status: 'outOfRange' };
  return { status: 'ok', seconds: Math.round(exact) };
}
