import { readBitPage, type BitPage } from '@/services/db/bitList';
import { readLabels, readSharedLabels, type CountedLabel } from '@/services/db/labelList';
import { notebookApi, reading } from './notebookApi';

export const libraryApi = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    bitPage: build.query<BitPage, Parameters<typeof readBitPage>[1]>({
      queryFn: reading(readBitPage),
      providesTags: ['bit', 'version', 'label', 'show', 'pace'],
      // Scrolling and typing each leave a page behind, which nothing will ask for again.
      keepUnusedDataFor: 0,
    }),
    labels: build.query<CountedLabel[], void>({
      queryFn: reading(readLabels),
      providesTags: ['label', 'bit'],
    }),
    sharedLabels: build.query<{ onAll: string[]; onSome: string[] }, string[]>({
      queryFn: reading(readSharedLabels),
      providesTags: ['bit'],
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useBitPageQuery, useLabelsQuery, useSharedLabelsQuery } = libraryApi;
