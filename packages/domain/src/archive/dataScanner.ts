import { ArchiveError } from './archiveError';

/** Far above any one record, so that a file which never closes one cannot fill the memory. */
const MAX_HELD_CHARS = 64_000_000;
const RECORDS_KEY = /[\s{,]"records"\s*:\s*$/;
/** Enough for the key and any indentation around its colon. */
const KEY_REACH_CHARS = 200;

function parse(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    throw new ArchiveError('damagedData');
  }
}

/** Just past the quote that closes the string opened at `start`, or 0 if it is still open. */
function stringEnd(text: string, start: number): number {
  for (let end = text.indexOf('"', start + 1); end >= 0; end = text.indexOf('"', end + 1)) {
    let backslashes = 0;
    while (text[end - 1 - backslashes] === '\\') backslashes++;
    if (backslashes % 2 === 0) return end + 1;
  }
  return 0;
}

/**
 * Reads data.json piece by piece, whatever its spacing and the order of its keys. It only finds
 * where records end: `JSON.parse` judges every character.
 */
export function dataScanner() {
  let around = '';
  let held = '';
  let at = 0;
  let depth = 0;
  let inRecords = false;

  return {
    /** Gives the records that this piece completes. */
    push(piece: string): unknown[] {
      held += piece;
      let records: unknown[] = [];
      let taken = 0;
      let lastComma = -1;
      const takeRecords = (end: number) => {
        records = records.concat(parse(`[${held.slice(taken, end)}]`));
      };
      for (; at < held.length; at++) {
        const mark = held[at];
        if (mark === '"') {
          const end = stringEnd(held, at);
          if (end === 0) break;
          at = end - 1;
        } else if (mark === ',') {
          if (inRecords && depth === 2) lastComma = at;
        } else if (mark === '{' || mark === '[') {
          if (++depth !== 2 || mark !== '[') continue;
          inRecords = RECORDS_KEY.test(held.slice(Math.max(taken, at - KEY_REACH_CHARS), at));
          if (!inRecords) continue;
          around += held.slice(taken, at + 1);
          taken = at + 1;
        } else if ((mark === '}' || mark === ']') && --depth === 1 && inRecords) {
          takeRecords(at);
          [taken, lastComma, inRecords] = [at, -1, false];
        }
      }
      if (lastComma >= 0) {
        takeRecords(lastComma);
        taken = lastComma + 1;
      }
      held = held.slice(taken);
      at -= taken;
      if (held.length + around.length > MAX_HELD_CHARS) throw new ArchiveError('damagedData');
      return records;
    },
    /** Gives the whole document, with `records` empty. */
    finish: () => parse(around + held),
  };
}
