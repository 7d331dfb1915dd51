import type { Stored } from '@notebook/domain/records/envelope';
import { readRecordingRows, type RecordingRow } from '@/services/db/recordingRows';
import { notebookApi, reading } from './notebookApi';

const recordingsApi = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    /** Every recording, or those with these ids. */
    recordingRows: build.query<RecordingRow[], string[] | undefined>({
      queryFn: reading(readRecordingRows),
      providesTags: ['recording'],
    }),
    recording: build.query<Stored<'recording'> | null, string>({
      queryFn: reading(async (db, recordingId: string) => {
        const recording = await db.get('recording', recordingId);
        return recording && !recording.deleted ? recording : null;
      }),
      providesTags: ['recording'],
    }),
  }),
});

export const { useRecordingRowsQuery, useRecordingQuery } = recordingsApi;
