import type { Version } from '@notebook/domain/records/version';
import type { Services } from '@/services/services';
import { proposeFit, type FitProposal, type FitRequest } from '@/services/sets/proposeFit';
import { readSetSource, type SetSource } from '@/services/sets/readSet';
import { readSetRows, type SetRow } from '@/services/sets/readSetRows';
import { notebookApi, reading } from './notebookApi';

export const setsApi = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    setRows: build.query<SetRow[], void>({
      queryFn: reading(readSetRows),
      providesTags: ['set', 'bit', 'version', 'pace'],
    }),
    setSource: build.query<SetSource | null, string>({
      queryFn: reading(readSetSource),
      providesTags: ['set', 'bit', 'version', 'show', 'pace'],
    }),
    entryWriting: build.query<Version | null, string>({
      queryFn: reading(async (db, versionId) => (await db.get('version', versionId)) ?? null),
      providesTags: ['version'],
      keepUnusedDataFor: 0,
    }),
    fitProposal: build.query<FitProposal | null, FitRequest>({
      queryFn: (request, api) =>
        reading((db) => proposeFit(db, request, (api.extra as Services).newId))(request, api),
      providesTags: ['set', 'bit', 'version', 'label', 'show', 'pace'],
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useSetRowsQuery, useSetSourceQuery, useEntryWritingQuery, useFitProposalQuery } =
  setsApi;
