import { readUnseenKept, type KeptRecord } from '@/services/db/syncState';
import { notebookApi, reading } from './notebookApi';

export const { useUnseenKeptQuery } = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    unseenKept: build.query<KeptRecord[], void>({
      queryFn: reading(readUnseenKept),
      providesTags: ['version', 'set'],
    }),
  }),
});
