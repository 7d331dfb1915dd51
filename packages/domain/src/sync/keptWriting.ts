import { BODY_MAX_CHARS } from '../limits';
import { blankBit, blankVersion } from '../records/blank';
import type { Envelope } from '../records/envelope';
import type { Fields, Kind } from '../records/kinds';
import type { SetList } from '../records/setList';
import { seenAfter, stampTime } from '../records/stamp';
import { copyName } from '../versions/versionName';
import { BLANK_WRITING, copyOfWriting, fingerprintOf } from '../writing/writing';

/** Starts the id of each record that was made to keep writing, so that it can be pointed out. */
export const KEPT_PREFIX = 'kept-';

/** The free text of the kinds that are not copied whole. */
const FREE_TEXT: { [K in Kind]?: (record: Fields[K]) => string[] } = {
  bit: ({ title, cue, notes }) => [title, cue, notes],
  show: ({ notes }) => [notes],
  venue: ({ notes }) => [notes],
  recording: ({ transcript }) => transcript.filter(({ edited }) => edited).map(({ text }) => text),
  booker: ({ contact }) => [contact],
};

const freeTextOf = <K extends Kind>({ kind, data }: Envelope<K>) =>
  ((data && FREE_TEXT[kind]?.(data)) ?? []).filter((text) => text.trim() !== '');

const is = <K extends Kind>(record: Envelope, kind: K): record is Envelope<K> =>
  record.kind === kind;

/** What the comic made, and not the bookkeeping that changes along with it. */
const planOf = ({ name, targetSec, entries, bench }: SetList) =>
  JSON.stringify([name, targetSec, entries, bench]);

/**
 * The winner decides only whether anything is kept. Ids, stamps and content come from the loser
 * alone, so that all devices agree on them whatever beat it there.
 */
export function keptWriting(loser: Envelope, winner: Envelope): Envelope[] {
  const { stamp } = loser;
  const id = KEPT_PREFIX + stamp;
  const createdAt = stampTime(stamp);
  const record = <K extends Kind>(kind: K, data: Fields[K]): Envelope<K> => ({
    kind,
    id: data.id,
    stamp,
    seen: {},
    deleted: loser.deleted,
    data,
  });

  if (is(loser, 'version') && is(winner, 'version') && loser.data) {
    const { data } = loser;
    const won = winner.data ?? BLANK_WRITING;
    if (fingerprintOf(data) === fingerprintOf(won)) return [];
    let idsGiven = 0;
    const writing = copyOfWriting(data, () => `${id}-${++idsGiven}`);
    const name = copyName(data.name, []);
    return [record('version', { ...data, ...writing, id, name, createdAt })];
  }
  if (is(loser, 'drawing') && is(winner, 'drawing') && loser.data) {
    const won = new Set(winner.data?.strokes);
    if (loser.data.strokes.every((stroke) => won.has(stroke))) return [];
    const version = blankVersion(id, loser.data.bitId, createdAt);
    return [
      record('version', { ...version, name: copyName(version.name, []) }),
      record('drawing', { ...loser.data, id }),
    ];
  }
  if (is(loser, 'set') && is(winner, 'set') && loser.data) {
    if (winner.data && planOf(winner.data) === planOf(loser.data)) return [];
    return [record('set', { ...loser.data, id, name: copyName(loser.data.name, []), createdAt })];
  }

  const texts = freeTextOf(loser);
  const surviving = freeTextOf(winner).join('\n');
  if (texts.every((text) => surviving.includes(text))) return [];
  const body = texts.join('\n\n').slice(0, BODY_MAX_CHARS);
  const bitId = loser.kind === 'bit' ? loser.id : `notes-${stamp}`;
  const version = { ...blankVersion(id, bitId, createdAt), body };
  return loser.kind === 'bit'
    ? [record('version', { ...version, name: copyName(version.name, []) })]
    : [record('version', version), record('bit', blankBit(bitId, id, createdAt))];
}

/** An edit that lost to an emptied Trash comes back in Trash, one step above what beat it. */
export function revivedInTrash(edit: Envelope, destroyed: Envelope): Envelope {
  const mark = fingerprintOf({ ...BLANK_WRITING, body: edit.stamp }).replace('-', '');
  const seen = { ...seenAfter(edit), ...seenAfter(destroyed) };
  for (const [device, stamp] of Object.entries(seenAfter(edit))) {
    if (stamp > (seen[device] ?? '')) seen[device] = stamp;
  }
  return { ...edit, stamp: `${destroyed.stamp}r${mark}`, seen, deleted: true };
}
