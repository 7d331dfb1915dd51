import { readBannerImport, readImports, type ImportSummary } from '@/services/db/imports';
import { notebookApi, reading } from './notebookApi';

const importApi = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    imports: build.query<ImportSummary[], void>({
      queryFn: reading(readImports),
      providesTags: ['import'],
    }),
    bannerImport: build.query<ImportSummary | null, void>({
      queryFn: reading(readBannerImport),
      providesTags: ['import'],
    }),
  }),
});

export const { useImportsQuery, useBannerImportQuery } = importApi;
