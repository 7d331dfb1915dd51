import type { Stored } from '@notebook/domain/records/envelope';
import type { Booker, Venue } from '@notebook/domain/records/venue';
import { lastToldOn } from '@notebook/domain/shows/log';
import { byName } from '@notebook/domain/shows/names';
import { readShowRows, type ShowRow } from '@/services/db/showRows';
import { readShowsOfBit, type ShowOfBit } from '@/services/shows/readShowsOfBit';
import { notebookApi, reading } from './notebookApi';

export interface OpenShow {
  show: Stored<'show'>;
  venueName: string | null;
}

export interface VenueHistory {
  name: string;
  /** The last day on which each bit was told there, by its id. */
  lastTold: Record<string, string>;
}

const showsApi = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    /** Every show, or those at the venue with this id. */
    showRows: build.query<ShowRow[], string | undefined>({
      queryFn: reading(readShowRows),
      providesTags: ['show', 'venue'],
    }),
    show: build.query<OpenShow | null, string>({
      queryFn: reading(async (db, showId: string) => {
        const show = await db.get('show', showId);
        if (!show || show.deleted) return null;
        const venue = show.venueId === null ? undefined : await db.get('venue', show.venueId);
        return { show, venueName: venue?.name ?? null };
      }),
      providesTags: ['show', 'venue'],
    }),
    showsOfBit: build.query<ShowOfBit[], string>({
      queryFn: reading(readShowsOfBit),
      providesTags: ['show', 'venue'],
    }),
    venues: build.query<Venue[], void>({
      queryFn: reading(async (db) => byName(await db.all('venue'))),
      providesTags: ['venue'],
    }),
    bookers: build.query<Booker[], void>({
      queryFn: reading(async (db) => byName(await db.all('booker'))),
      providesTags: ['booker'],
    }),
    venueHistory: build.query<VenueHistory | null, { venueId: string; today: string }>({
      queryFn: reading(async (db, { venueId, today }) => {
        const venue = await db.get('venue', venueId);
        if (!venue || venue.deleted) return null;
        const shows = await db.referring('show', [venueId]);
        return { name: venue.name, lastTold: lastToldOn(shows, today) };
      }),
      providesTags: ['show', 'venue'],
    }),
  }),
});

export const {
  useShowRowsQuery,
  useShowQuery,
  useShowsOfBitQuery,
  useVenuesQuery,
  useBookersQuery,
  useVenueHistoryQuery,
} = showsApi;
