import { trackRecords, type TrackRecord } from '@notebook/domain/ratings/trackRecord';
import { displayTitle } from '@notebook/domain/text/openingLine';
import { shownVersion } from '@notebook/domain/versions/shownVersion';
import { notebookApi, reading } from './notebookApi';

const editorApi = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    /** The track records of a bit, its versions and their alternates, by id. */
    bitTrackRecords: build.query<Record<string, TrackRecord>, string>({
      queryFn: reading(async (db, bitId: string) =>
        trackRecords(await db.referring('show', [bitId])),
      ),
      providesTags: ['show'],
    }),
    setsUsingBit: build.query<{ id: string; name: string }[], string>({
      queryFn: reading(async (db, bitId: string) =>
        (await db.referring('set', [bitId]))
          .sort((a, b) => b.updatedAt - a.updatedAt)
          .map(({ id, name }) => ({ id, name })),
      ),
      providesTags: ['set'],
    }),
    callbackSetup: build.query<{ title: string; gone: boolean }, string>({
      queryFn: reading(async (db, bitId: string) => {
        const bit = await db.get('bit', bitId);
        if (!bit) return { title: '', gone: true };
        const version = shownVersion(bit, await db.referring('version', [bitId]));
        return { title: displayTitle(bit.title, version?.body ?? ''), gone: bit.deleted };
      }),
      providesTags: ['bit'],
    }),
  }),
});

export const { useBitTrackRecordsQuery, useSetsUsingBitQuery, useCallbackSetupQuery } = editorApi;
