import type { Bit } from '../records/bit';
import type { Version } from '../records/version';

type Dated = Pick<Version, 'id' | 'createdAt'>;

export const oldestFirst = <T extends Dated>(versions: T[]): T[] =>
  [...versions].sort((a, b) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1));

/** The active one of a bit's live versions, or the newest if another device deleted that. */
export function shownVersion<T extends Dated>(
  bit: Pick<Bit, 'activeVersionId'>,
  versions: T[],
): T | undefined {
  return versions.find(({ id }) => id === bit.activeVersionId) ?? oldestFirst(versions).at(-1);
}
