import {
  readRunResult,
  readRunRows,
  type RunResult,
  type RunRow,
} from '@/services/stage/practiceRuns';
import {
  readPracticeMaterial,
  type PracticeMaterial,
  type PracticeSubject,
} from '@/services/stage/scripts';
import { notebookApi, reading } from './notebookApi';

export const { usePracticeMaterialQuery, useRunRowsQuery, useRunResultQuery } =
  notebookApi.injectEndpoints({
    endpoints: (build) => ({
      practiceMaterial: build.query<PracticeMaterial | null, PracticeSubject>({
        queryFn: reading(readPracticeMaterial),
        providesTags: ['set', 'bit', 'version', 'pace'],
        keepUnusedDataFor: 0,
      }),
      runRows: build.query<RunRow[], string>({
        queryFn: reading(readRunRows),
        providesTags: ['practice'],
      }),
      runResult: build.query<RunResult | null, string>({
        queryFn: reading(readRunResult),
        providesTags: ['practice', 'version'],
      }),
    }),
  });
