import type { Stored } from '@notebook/domain/records/envelope';
import { referencesOf, type Kind } from '@notebook/domain/records/kinds';
import { JSON_LIST } from '../driver';
import { byId, type Reader } from '../reader';
import { RECORD_COLUMNS, storedOf } from '../recordRows';
import { changesOf, type Change } from './projection';

const storedAfter = <K extends Kind>({ after: { data, stamp, deleted } }: Change<K>) =>
  data ? [{ ...data, stamp, deleted } as Stored<K>] : [];

/** Answers as `db` would, without reading back the records that have just been written. */
export function changesReader(db: Reader, changes: Change[]): Reader {
  return {
    ...db,
    async getMany<K extends Kind>(kind: K, ids: string[]) {
      const unread = new Set(ids);
      const changed = changesOf(changes, kind).filter(({ after }) => unread.delete(after.id));
      const others = unread.size > 0 ? (await db.getMany(kind, [...unread])).values() : [];
      return byId([...others, ...changed.flatMap(storedAfter)]);
    },
    async referring<K extends Kind>(
      kind: K,
      targetIds: string[],
      options?: { withDeleted: boolean },
    ) {
      const changed = changesOf(changes, kind);
      if (changed.length === 0) return db.referring(kind, targetIds, options);
      const others = storedOf<K>(
        await db.sql(
          `SELECT ${RECORD_COLUMNS} FROM records r WHERE n IN (
             SELECT n FROM refs WHERE kind = ? AND target IN ${JSON_LIST} AND +n NOT IN ${JSON_LIST}
           )`,
          [kind, JSON.stringify(targetIds), JSON.stringify(changed.map(({ n }) => n))],
        ),
      );
      const targets = new Set(targetIds);
      const referring = changed
        .flatMap(storedAfter)
        .filter((record) => referencesOf(kind, record).some((id) => targets.has(id)));
      return [...others, ...referring].filter(({ deleted }) => !deleted || options?.withDeleted);
    },
  };
}
