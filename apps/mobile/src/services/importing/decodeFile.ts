import './textDecoder';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { chardet } from 'jschardet';
import { ImportProblem } from './importProblem';

const ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'windows-1252'];

export function decodeFile(name: string, bytes: Uint8Array): string {
  if (bytes.length === 0) throw new ImportProblem('empty', name);
  const { encoding, mimeType } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: bytes.length,
  });
  if (mimeType === 'application/pdf') throw new ImportProblem('pdf', name);
  if (encoding === null) {
    if (/\.doc[xm]?$/i.test(name) || mimeType?.includes('word')) {
      throw new ImportProblem('word', name);
    }
    throw new ImportProblem(mimeType?.startsWith('image/') ? 'image' : 'binary', name);
  }
  const text = legacyHookDecode(bytes, encoding);
  if (text.startsWith('{\\rtf')) throw new ImportProblem('rtf', name);
  if (!/\S/.test(text)) throw new ImportProblem('empty', name);
  return text;
}
