import type { Performed } from '../records/show';

export interface TrackRecord {
  count: number;
  /** Null with no ratings. */
  mean: number | null;
}

export const NO_RATINGS: TrackRecord = { count: 0, mean: null };

const meanOf = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;

/** The mean of the stars that were given. Null if none were. */
export function meanOfGiven(stars: (number | null)[]): number | null {
  const given = stars.filter((value) => value !== null);
  return given.length > 0 ? meanOf(given) : null;
}

/** One show's stars for each bit, version and alternate. A bit told twice is rated once; skipped, never. */
export function starsInShow(snapshot: Performed[]): Map<string, number> {
  const given = new Map<string, number[]>();
  const add = (subjectId: string | null, stars: number | null) => {
    if (subjectId !== null && stars !== null) {
      given.set(subjectId, [...(given.get(subjectId) ?? []), stars]);
    }
  };
  for (const performed of snapshot.filter(({ skipped }) => !skipped)) {
    add(performed.bitId, performed.stars);
    add(performed.versionId, performed.stars);
    for (const alternate of performed.alternates) add(alternate.id, alternate.stars);
  }
  return new Map([...given].map(([subjectId, values]) => [subjectId, meanOf(values)]));
}

/** The track record of every bit, version and alternate that the shows rate, by its id. */
export function trackRecords(shows: { snapshot: Performed[] }[]): Record<string, TrackRecord> {
  const starsBySubject = new Map<string, number[]>();
  for (const show of shows) {
    for (const [subjectId, stars] of starsInShow(show.snapshot)) {
      const all = starsBySubject.get(subjectId) ?? [];
      all.push(stars);
      starsBySubject.set(subjectId, all);
    }
  }
  return Object.fromEntries(
    [...starsBySubject].map(([id, all]) => [id, { count: all.length, mean: meanOf(all) }]),
  );
}

/** One decimal, halves up: `toFixed` alone would show 4.35 as 4.3. */
export const meanText = (mean: number) => (Math.round(mean * 10 + 1e-9) / 10).toFixed(1);
