import type { Stored } from '@notebook/domain/records/envelope';
import type { Kind } from '@notebook/domain/records/kinds';
import { stampTime } from '@notebook/domain/records/stamp';
import { displayTitle, openingLine } from '@notebook/domain/text/openingLine';
import { dayOf } from '@notebook/domain/time/day';
import { groupBy } from '@/utils/collections';
import { JSON_LIST } from './driver';
import type { Reader } from './reader';
import type { Transaction } from './transaction';

/** Records read and destroyed together, so that emptying a large Trash needs little memory. */
const BATCH_SIZE = 500;

export const TRASH_KINDS = [
  'bit',
  'version',
  'set',
  'show',
  'venue',
  'booker',
  'recording',
] as const satisfies Kind[];
export type TrashKind = (typeof TRASH_KINDS)[number];

export interface TrashKey {
  kind: TrashKind;
  id: string;
}

export interface TrashItem {
  name: string;
  preview?: string;
  /** The name of what it belongs to. */
  partOf?: string;
  /** When it took place, as "2027-03-04". */
  day?: string;
  deletedAt: number;
}

interface TrashRule<K extends Kind> {
  describe(db: Reader, record: Stored<K>): Promise<Omit<TrashItem, 'deletedAt'>>;
  /** What must come back with it, or it could not be reached. */
  parent?(record: Stored<K>): TrashKey;
  /** The kinds that point at it and are destroyed with it. */
  children?: Kind[];
}

async function describeBit(db: Reader, bit: Stored<'bit'>) {
  const body = (await db.get('version', bit.activeVersionId))?.body ?? '';
  return { name: displayTitle(bit.title, body), preview: bit.title.trim() && openingLine(body) };
}

const RULES: { [K in TrashKind]: TrashRule<K> } = {
  bit: { describe: describeBit, children: ['version', 'drawing'] },
  version: {
    async describe(db, { name, body, bitId }) {
      const bit = await db.get('bit', bitId);
      return { name, preview: openingLine(body), partOf: bit && (await describeBit(db, bit)).name };
    },
    parent: (version) => ({ kind: 'bit', id: version.bitId }),
    children: ['drawing'],
  },
  set: { describe: async (_db, { name }) => ({ name }) },
  show: {
    async describe(db, { venueId, setName, date, notes }) {
      const venue = venueId === null ? undefined : await db.get('venue', venueId);
      return { name: venue?.name ?? setName, day: date, preview: openingLine(notes) };
    },
  },
  recording: { describe: async (_db, { name, createdAt }) => ({ name, day: dayOf(createdAt) }) },
  venue: { describe: async (_db, { name, city }) => ({ name, preview: city }) },
  booker: { describe: async (_db, { name, contact }) => ({ name, preview: contact }) },
};

const IN_TRASH = `FROM records INDEXED BY records_trash
  WHERE deleted AND data IS NOT NULL AND kind IN ${JSON_LIST}`;

/** What is in Trash, the latest deletion first. By default all of it. */
export const readTrashKeys = (db: Reader, limit = -1) =>
  db.sql<TrashKey>(`SELECT kind, id ${IN_TRASH} ORDER BY stamp DESC LIMIT ?`, [
    JSON.stringify(TRASH_KINDS),
    limit,
  ]);

export interface TrashList {
  /** The first of them, up to the limit. */
  keys: TrashKey[];
  count: number;
}

export async function readTrashList(db: Reader, limit: number): Promise<TrashList> {
  const [all] = await db.sql<{ count: number }>(`SELECT count(*) AS count ${IN_TRASH}`, [
    JSON.stringify(TRASH_KINDS),
  ]);
  return { keys: await readTrashKeys(db, limit), count: all?.count ?? 0 };
}

export async function readTrashItem<K extends TrashKind>(
  db: Reader,
  { kind, id }: { kind: K; id: string },
): Promise<TrashItem | null> {
  const record = await db.get(kind, id);
  if (!record) return null;
  return { ...(await RULES[kind].describe(db, record)), deletedAt: stampTime(record.stamp) };
}

export async function restoreFromTrash<K extends TrashKind>(
  tx: Transaction,
  { kind, id }: { kind: K; id: string },
): Promise<void> {
  const record = await tx.get(kind, id);
  if (!record) return;
  tx.put(kind, { ...record, deleted: false });
  const parent = RULES[kind].parent?.(record);
  if (parent) await restoreFromTrash(tx, parent);
}

/** Destroys what the user was shown, sparing whatever has left the Trash since. */
export async function destroyFromTrash(tx: Transaction, keys: TrashKey[]): Promise<void> {
  for (let start = 0; start < keys.length; start += BATCH_SIZE) {
    const batch = keys.slice(start, start + BATCH_SIZE);
    for (const [kind, group] of groupBy(batch, (key) => key.kind)) {
      const records = await tx.getMany(
        kind,
        group.map((key) => key.id),
      );
      const ids = [...records.values()].filter((record) => record.deleted).map(({ id }) => id);
      for (const children of RULES[kind].children ?? []) {
        const owned = await tx.referring(children, ids, { withDeleted: true });
        for (const child of owned) tx.destroy(children, child.id);
      }
      for (const id of ids) tx.destroy(kind, id);
    }
  }
}
