import { KINDS } from '@notebook/domain/records/kinds';
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { Reader } from '@/services/db/reader';
import { readPace } from '@/services/material/pace';
import type { Services } from '@/services/services';

/** Long enough to go back to a screen without a skeleton, short enough to keep memory flat. */
const KEEP_UNUSED_SEC = 5;

/** Turns a read of the notebook into an endpoint's `queryFn`. */
export function reading<Arg, Result>(read: (db: Reader, arg: Arg) => Promise<Result>) {
  return async (arg: Arg, { extra }: { extra: unknown }) => {
    try {
      return { data: await (extra as Services).notebook.read((db) => read(db, arg)) };
    } catch (error) {
      return { error: String(error) };
    }
  };
}

/**
 * Windows onto the notebook. Each feature injects its endpoints, with the record kinds that they
 * read as their tags; a write to one of those kinds refreshes them.
 */
export const notebookApi = createApi({
  baseQuery: fakeBaseQuery<string>(),
  tagTypes: KINDS,
  keepUnusedDataFor: KEEP_UNUSED_SEC,
  endpoints: (build) => ({
    pace: build.query<number, void>({ queryFn: reading(readPace), providesTags: ['pace'] }),
  }),
});

export const { usePaceQuery } = notebookApi;
