import type { CloudPlace } from '@/services/cloud/place';

/** Works two areas as sync does, and reports what it saw. It also runs inside a browser page. */
export async function observePlaces(place: CloudPlace, otherArea: CloudPlace) {
  const read = async (name: string) => {
    const bytes = await place.read(name);
    return bytes && [...bytes];
  };
  const before = await place.list();
  for (const name of ['a.json', 'b.json', 'c.part', 'd.part']) {
    await place.write(name, Uint8Array.of(0, 255, 13, 10, 128));
  }
  await place.write('b.json', Uint8Array.of(7));
  await place.remove('c.part');
  await place.remove('never.json');
  return {
    before,
    after: (await place.list()).sort(),
    written: await read('a.json'),
    replaced: await read('b.json'),
    removed: await read('c.part'),
    otherArea: await otherArea.list(),
  };
}

/** What every adapter must show. */
export const PLACE_CONTRACT = {
  before: [],
  after: ['a.json', 'b.json', 'd.part'],
  written: [0, 255, 13, 10, 128],
  replaced: [7],
  removed: null,
  otherArea: [],
};
