import type { Stored } from '@notebook/domain/records/envelope';
import type { SetEntry } from '@notebook/domain/records/setList';
import type { Version } from '@notebook/domain/records/version';
import { allEntries } from '@notebook/domain/sets/edits';
import type { Material, VersionFacts } from '@notebook/domain/sets/material';
import { isBit, timelineOf, type TimedEntry, type Timeline } from '@notebook/domain/sets/timeline';
import { displayTitle } from '@notebook/domain/text/openingLine';
import { countSpokenWords } from '@notebook/domain/text/words';
import { lengthOf } from '@notebook/domain/time/length';
import { oldestFirst } from '@notebook/domain/versions/shownVersion';
import { groupBy } from '@/utils/collections';
import { readListedBits } from '../db/listedBits';
import type { Reader } from '../db/reader';
import { readPace } from '../material/pace';

export const bitIdsOf = (entries: SetEntry[]) => [
  ...new Set(entries.filter(isBit).map(({ bitId }) => bitId)),
];

export const lengthOfVersion = ({ body, targetSec }: Version, wordsPerMinute: number) =>
  lengthOf({ words: targetSec === null ? countSpokenWords(body) : 0, targetSec }, wordsPerMinute);

export async function readSetMaterial(db: Reader, bitIds: string[]): Promise<Material> {
  const bits = [...(await db.getMany('bit', bitIds)).values()];
  const setupIds = bits.flatMap((bit) => bit.callbackToBitId ?? []);
  const listed = await readListedBits(db, [...bitIds, ...setupIds]);
  const versionsByBit = groupBy(await db.referring('version', bitIds), ({ bitId }) => bitId);
  const wordsPerMinute = await readPace(db);

  return Object.fromEntries(
    bits.flatMap(({ id, title, cue, status, callbackToBitId: setupId }) => {
      const row = listed.get(id);
      const versions = oldestFirst(versionsByBit.get(id) ?? []).map((version): VersionFacts => ({
        id: version.id,
        name: version.name,
        title: displayTitle(title, version.body),
        ...lengthOfVersion(version, wordsPerMinute),
      }));
      const active = versions.find((version) => version.id === row?.versionId);
      if (!row || !active) return [];
      const record = { count: row.ratingCount, mean: row.ratingMean };
      const setup =
        setupId === null ? null : { bitId: setupId, title: listed.get(setupId)?.title ?? null };
      return [[id, { id, cue, status, record, setup, active, versions }]];
    }),
  );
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
