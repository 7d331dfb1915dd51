import type { Stored } from '@notebook/domain/records/envelope';
import type { SetEntry } from '@notebook/domain/records/setList';
import type { Version } from '@notebook/domain/records/version';
import { allEntries } from '@notebook/domain/sets/edits';
import type { BitFacts, Material, VersionFacts } from '@notebook/domain/sets/material';
import { isBit, timelineOf, type TimedEntry, type Timeline } from '@notebook/domain/sets/timeline';
import { displayTitle } from '@notebook/domain/text/openingLine';
import { countSpokenWords } from '@notebook/domain/text/words';
import { lengthOf } from '@notebook/domain/time/length';
import { oldestFirst } from '@notebook/domain/versions/shownVersion';
import type { Reader } from '../db/reader';
import { readSetBits, type SetBit } from '../db/setBits';
import { readPace } from '../material/pace';

export const bitIdsOf = (entries: SetEntry[]) => [
  ...new Set(entries.filter(isBit).map(({ bitId }) => bitId)),
];

export const lengthOfVersion = (
  { body, targetSec }: Pick<Version, 'body' | 'targetSec'>,
  wordsPerMinute: number,
) =>
  lengthOf({ words: targetSec === null ? countSpokenWords(body) : 0, targetSec }, wordsPerMinute);

function factsOf(bit: SetBit, wordsPerMinute: number): BitFacts {
  const dated = oldestFirst(bit.versions);
  const versions = dated.map(({ id, name, body, targetSec }): VersionFacts => {
    if (body === null) return { id, name, ...bit.shown, estimated: targetSec === null };
    const length = lengthOfVersion({ body, targetSec }, wordsPerMinute);
    return { id, name, title: displayTitle(bit.ownTitle, body), ...length };
  });
  const active = versions[dated.findIndex(({ body }) => body === null)]!;
  const { id, cue, status, record, setupId, setupTitle } = bit;
  const setup = setupId === null ? null : { bitId: setupId, title: setupTitle };
  return { id, cue, status, record, setup, active, versions };
}

export async function readSetMaterial(db: Reader, bitIds: string[]): Promise<Material> {
  const [bits, wordsPerMinute] = await Promise.all([readSetBits(db, bitIds), readPace(db)]);
  return Object.fromEntries(bits.map((bit) => [bit.id, factsOf(bit, wordsPerMinute)]));
}

export interface SetSource {
  set: Stored<'set'>;
  material: Material;
}

/** What `timelineOf` needs. Null if the set is in Trash or was never here. */
export async function readSetSource(db: Reader, setId: string): Promise<SetSource | null> {
  const set = await db.get('set', setId);
  if (!set || set.deleted) return null;
  return { set, material: await readSetMaterial(db, bitIdsOf(allEntries(set))) };
}

export interface ResolvedSet extends Omit<Timeline, 'entries' | 'bench'> {
  id: string;
  name: string;
  /** `writing` is the entry's own version in full, and null for an entry that is not a bit. */
  entries: (TimedEntry & { writing: Version | null })[];
}

/** A set as it is performed: the running order with its words, lengths and start times. */
export async function readResolvedSet(db: Reader, setId: string): Promise<ResolvedSet | null> {
  const source = await readSetSource(db, setId);
  if (!source) return null;
  const { entries, bench, ...totals } = timelineOf(source.set, source.material);
  const versionIds = entries.filter(isBit).map(({ version }) => version.id);
  const versions = await db.getMany('version', versionIds);
  return {
    ...totals,
    id: setId,
    name: source.set.name,
    entries: entries.map((entry) => ({
      ...entry,
      writing: isBit(entry) ? (versions.get(entry.version.id) ?? null) : null,
    })),
  };
}
