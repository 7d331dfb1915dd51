import fc from 'fast-check';
import { readBannerImport, readImports, readLibraryTexts } from '@/services/db/imports';
import { damagedBytes, fuzzing } from '@/test-utils/damage';
import { testDevice, type TestDevice } from '@/test-utils/testDevice';
import { ImportProblem } from '../importProblem';
import { inSteps } from '../inSteps';
import { pastedMaterial, readFiles } from '../material';
import { propose } from '../proposal';
import { saveImport } from '../saveImport';
import { undoImport } from '../undoImport';

// Loaded as on a phone. Seeing Node's Buffer, the decoder would trust Expo's TextDecoder.
const nodeBuffer = Buffer;
Object.assign(globalThis, { Buffer: undefined });
jest.requireActual('../textDecoder');
Object.assign(globalThis, { Buffer: nodeBuffer });
const { decodeFile } = jest.requireActual('../decodeFile');

const bytes = (text: string, encoding: BufferEncoding = 'latin1') =>
  Uint8Array.from(Buffer.from(text, encoding));
const unwatched = { signal: new AbortController().signal, onProgress: () => undefined };
const decoded = (name: string, saved: Uint8Array) => inSteps(decodeFile(name, saved), unwatched);

const save = ({ notebook }: TestDevice, bodies: string[], progress = unwatched) =>
  notebook.write((tx) => {
    const pieces = bodies.map((body) => ({ title: '', body }));
    return saveImport(
      tx,
      { source: 'paste', fileNames: [], pieces, labelNames: ['old'] },
      progress,
    );
  });

test.each([
  ['UTF-8', bytes('naïve’s', 'utf8')],
  ['UTF-8 with a mark', bytes('\ufeffnaïve’s', 'utf8')],
  ['Windows-1252', bytes('na\xefve\x92s')],
  ['UTF-16', bytes('\ufeffnaïve’s', 'utf16le')],
  ['big-endian UTF-16', Uint8Array.from(Buffer.from('\ufeffnaïve’s', 'utf16le').swap16())],
])('%s reads the same', (_name, saved) => expect(decoded('a.txt', saved)).resolves.toBe('naïve’s'));

const LONG = `${'Plain words. '.repeat(45_000)}naïve’s`;
test.each([
  ['UTF-8', bytes(LONG, 'utf8')],
  ['Windows-1252', bytes(LONG.replace('’', '\x92'))],
  ['UTF-16', bytes(`\ufeff${LONG}`, 'utf16le')],
])('a long file whose first accent comes last reads whole (%s)', async (_name, saved) => {
  expect((await decoded('a.txt', saved)) === LONG).toBe(true);
});

test('slow splitting reports its progress, and stops when cancelled', async () => {
  let now = 0;
  const clock = jest.spyOn(performance, 'now').mockImplementation(() => (now += 100));
  const stop = new AbortController();
  const shares: number[] = [];
  const onProgress = (share: number) => shares.push(share) === 2 && stop.abort();
  const read = async () => pastedMaterial('1. Geese\n'.repeat(5_000));
  await expect(propose(read, { signal: stop.signal, onProgress })).rejects.toThrow('Cancelled');
  clock.mockRestore();
  expect(shares).toHaveLength(2);
  expect(shares[1]).toBeGreaterThan(shares[0]!);
});

test.each([
  ['pdf', 'a.txt', '%PDF-1.7\n'],
  ['rtf', 'a.txt', '{\\rtf1\\ansi Geese}'],
  ['word', 'a.docx', 'PK\x03\x04\0\0\0\0'],
  ['word', 'a.doc', '\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1\0\0'],
  ['image', 'a.png', '\x89PNG\r\n\x1a\n\0\0'],
  ['binary', 'a.txt', '\0\x01\x02\x03\0\xff\x04'],
  ['empty', 'a.txt', ''],
  ['empty', 'a.txt', ' \r\n'],
])('a file is refused as %s (%s)', async (problem, name, content) => {
  await expect(decoded(name, bytes(content))).rejects.toThrow(`${problem} ${name}`);
});

test('any bytes are read as text, or refused with a cause', async () => {
  const start = fc.constantFrom([], [0xef, 0xbb, 0xbf], [0xff, 0xfe], [0xfe, 0xff], [0x50, 0x4b]);
  const rest = fc.oneof(
    fc.uint8Array(),
    damagedBytes(bytes('My café shut 🦞. I took it badly.', 'utf8')),
  );
  const holds = async (first, others) => {
    try {
      expect(await decoded('notes.txt', Uint8Array.of(...first, ...others))).toMatch(/\S/);
    } catch (error) {
      if (!(error instanceof ImportProblem)) throw error;
    }
  };
  await fc.assert(fc.asyncProperty(start, rest, holds), fuzzing(5, 100));
});

test('over 50 MB is refused unread', async () => {
  const file = { name: 'a.txt', uri: 'nowhere', size: 50 * 2 ** 20 + 1, lastModified: 0 };
  await expect(readFiles([file], unwatched)).rejects.toThrow('tooLarge');
});

test('a cancelled save leaves nothing behind', async () => {
  const device = await testDevice();
  const stop = new AbortController();
  const progress = { signal: stop.signal, onProgress: () => void stop.abort() };
  await expect(save(device, Array(501).fill('Geese'), progress)).rejects.toThrow();
  expect(await readLibraryTexts(device.notebook)).toEqual(new Set());
  expect(await device.notebook.read((db) => db.all('label'))).toEqual([]);
  expect(await device.notebook.read(readImports)).toEqual([]);
});

test('undo spares bits that were edited, filed or put in a set, and counts them', async () => {
  const device = await testDevice();
  const { notebook } = device;
  const id = await save(device, ['untouched', 'in a\nset', 'ready', 'edited']);
  expect(await notebook.read(readBannerImport)).toMatchObject({ id, count: 4 });
  await notebook.write(async (tx) => {
    const [edited, ready, inSet] = (await tx.get('import', id))!.bitIds;
    await tx.patch('bit', [edited!], { updatedAt: tx.now });
    await tx.patch('bit', [ready!], { status: 'ready' });
    tx.put('set', {
      id: 'set',
      name: '',
      targetSec: 300,
      entries: [{ type: 'bit', id: 'entry', bitId: inSet!, versionId: 'any' }],
      bench: [],
      openerEntryId: null,
      closerEntryId: null,
      venueId: null,
      createdAt: tx.now,
      updatedAt: tx.now,
    });
  });

  expect(await notebook.write((tx) => undoImport(tx, id))).toEqual({ removed: 1, kept: 3 });
  expect(await readLibraryTexts(notebook)).toEqual(new Set(['in a set', 'ready', 'edited']));
  expect(await notebook.read(readBannerImport)).toBeNull();
  expect(await notebook.read(readImports)).toMatchObject([{ id, undone: true }]);
});
