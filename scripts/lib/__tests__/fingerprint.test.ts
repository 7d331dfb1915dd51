import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fingerprint } from '../fingerprint.mjs';

test('an edit or a deletion calls for a build, and a test or the built site does not', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'source-'));
  const write = (name, text) => {
    mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
    writeFileSync(path.join(folder, name), text);
  };
  write('src/a.ts', 'one');
  write('src/b.ts', 'two');
  const built = fingerprint([folder]);

  write('src/__tests__/a.test.ts', 'test');
  write('dist/index.html', 'page');
  expect(fingerprint([folder])).toBe(built);

  write('src/a.ts', 'uno');
  expect(fingerprint([folder])).not.toBe(built);

  write('src/a.ts', 'one');
  rmSync(path.join(folder, 'src/b.ts'));
  expect(fingerprint([folder])).not.toBe(built);
  rmSync(folder, { recursive: true });
});
