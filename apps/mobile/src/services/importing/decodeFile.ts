import './textDecoder';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { chardet } from 'jschardet';
import { ImportProblem } from './importProblem';

const ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'windows-1252'];
/** The library cannot pause, and takes seconds over a large file. */
const PART_BYTES = 262_144;
const SPACE = 0x20;

function encodingOf(name: string, bytes: Uint8Array): string {
  const { encoding, mimeType } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: bytes.length,
  });
  if (mimeType === 'application/pdf') throw new ImportProblem('pdf', name);
  if (encoding !== null) return encoding;
  if (/\.doc[xm]?$/i.test(name) || mimeType?.includes('word')) {
    throw new ImportProblem('word', name);
  }
  throw new ImportProblem(mimeType?.startsWith('image/') ? 'image' : 'binary', name);
}

/** Before a space, so that no character is cut. The last part is never a short one. */
function endOfPart(bytes: Uint8Array, start: number): number {
  const end = bytes.indexOf(SPACE, start + PART_BYTES);
  return end < 0 || bytes.length - end < PART_BYTES ? bytes.length : end;
}

/** Yields how much is done. */
export function* decodeFile(name: string, bytes: Uint8Array): Generator<number, string> {
  let text = '';
  for (let start = 0; start < bytes.length;) {
    let end = endOfPart(bytes, start);
    const encoding = encodingOf(name, bytes.subarray(start, end));
    // Only the first part has UTF-16's byte order mark.
    if (/^utf-16/i.test(encoding)) end = bytes.length;
    const part = legacyHookDecode(bytes.subarray(start, end), encoding);
    if (start === 0 && part.startsWith('{\\rtf')) throw new ImportProblem('rtf', name);
    text += part;
    start = end;
    yield end / bytes.length;
  }
  if (!/\S/.test(text)) throw new ImportProblem('empty', name);
  return text;
}
