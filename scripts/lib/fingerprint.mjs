import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const NOT_SOURCE = /^(\..*|node_modules|dist|ios|android|ocr|__tests__|test-utils)$/;

/**
 * @param {string} place
 * @returns {string[]}
 */
function sourceFiles(place) {
  if (!statSync(place).isDirectory()) return [place];
  return readdirSync(place)
    .filter((name) => !NOT_SOURCE.test(name))
    .sort()
    .flatMap((name) => sourceFiles(path.join(place, name)));
}

/**
 * A hash of the names and contents of the source in these files and folders. Unlike a date,
 * it also notices a deleted file and a return to an older commit.
 * @param {string[]} places
 */
export function fingerprint(places) {
  const hash = createHash('sha256');
  for (const file of places.flatMap(sourceFiles)) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}
