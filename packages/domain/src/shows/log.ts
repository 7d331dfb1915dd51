import type { Performed, Show } from '../records/show';

/** Rates the entry itself, or one of its alternates. Null takes the rating away. */
export function rated(performed: Performed, alternateId: string | null, stars: number | null) {
  if (alternateId === null) return { ...performed, stars };
  const alternates = performed.alternates.map((it) =>
    it.id === alternateId ? { ...it, stars } : it,
  );
  return { ...performed, alternates };
}

/** What choosing another set would throw away. */
export const hasRatedSetBits = (snapshot: Performed[]) =>
  snapshot.some((it) => !it.added && [it, ...it.alternates].some(({ stars }) => stars !== null));

/** Another set's entries take the place of the old ones. Bits added on the night stay. */
export const withSetEntries = (snapshot: Performed[], entries: Performed[]) => [
  ...entries,
  ...snapshot.filter(({ added }) => added),
];

type Dated = Pick<Show, 'date' | 'createdAt'>;

export const latestFirst = (a: Dated, b: Dated) =>
  a.date === b.date ? b.createdAt - a.createdAt : a.date < b.date ? 1 : -1;

/** The last day on which each bit was told, by its id. A show still to come has told nothing. */
export function lastToldOn(shows: Pick<Show, 'date' | 'snapshot'>[], today: string) {
  const days = new Map<string, string>();
  for (const { date, snapshot } of shows.filter((show) => show.date <= today)) {
    for (const { bitId, skipped } of snapshot) {
      if (bitId !== null && !skipped && date > (days.get(bitId) ?? '')) days.set(bitId, date);
    }
  }
  return Object.fromEntries(days);
}
