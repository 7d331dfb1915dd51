import { safeFileName } from '@/services/device/safeFileName';
import { memoryMedia } from '@/test-utils/memoryMedia';
import { openMediaStore } from '../openMediaStore';

test.each([
  ["the phone's store", openMediaStore],
  ["the tests' store", memoryMedia],
])('%s keeps files whole, and only under plain names', async (_name, open) => {
  const media = await open();
  await media.write('a.m4a', async (append) => {
    await append(Uint8Array.of(1, 2));
    expect(await media.list()).toEqual([]);
    await append(Uint8Array.of(3));
  });
  const cutShort = (append) =>
    append(Uint8Array.of(9)).then(() => Promise.reject(new Error('cut')));
  await expect(media.write('a.m4a', cutShort)).rejects.toThrow('cut');
  expect([await media.size('a.m4a'), await media.size('b.m4a')]).toEqual([3, null]);
  expect([...(await media.read('a.m4a', 1, 99))]).toEqual([2, 3]);

  for (const name of ['../notebook.db', 'a/b', '..', ''])
    await expect(media.remove(name)).rejects.toThrow(RangeError);
  await media.remove('a.m4a');
  await media.remove('a.m4a');
  expect(await media.list()).toEqual([]);
});

test("a shared file's name keeps the user's words, and nothing that a path would read", () => {
  expect(['../Late: 50% "clean"?.m4a', '???.zip', 'Zoë.mp4'].map(safeFileName)).toEqual([
    'Late 50 clean.m4a',
    '_.zip',
    'Zoë.mp4',
  ]);
});
