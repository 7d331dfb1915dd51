import { readMediaInUse } from '../db/syncState';
import type { Services } from '../services';

const EXPECTED_KEY = 'expectedMedia';

/** Notes files that are stored ahead of their records, in case the app dies between the two. */
export const expectMedia = ({ notebook }: Pick<Services, 'notebook'>, names: string[]) =>
  notebook.write((tx) => tx.setMeta(EXPECTED_KEY, JSON.stringify(names)));

/** Removes those whose records never came. Nothing lists them, so nobody else could. */
export async function dropUnclaimedMedia(services: Pick<Services, 'notebook' | 'media'>) {
  const { notebook, media } = services;
  const names: string[] = JSON.parse((await notebook.read((db) => db.meta(EXPECTED_KEY))) ?? '[]');
  if (names.length === 0) return;
  const inUse = await notebook.read(readMediaInUse);
  for (const name of names) if (!inUse.has(name)) await media.remove(name);
  await expectMedia(services, []);
}
