import { parseLength, type ParsedLength } from '../time/parseLength';

const ONLY_ZEROS = /^[^1-9]*$/;

/** Reads a cue as any other length, except that it may be zero: time up. */
export function parseCue(text: string): ParsedLength {
  const parsed = parseLength(text, 'seconds');
  const isZero = parsed.status === 'outOfRange' && ONLY_ZEROS.test(text.normalize('NFKC'));
  return isZero ? { status: 'ok', seconds: 0 } : parsed;
}
