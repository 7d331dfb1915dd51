import { searchTranscripts, type TranscriptHit } from '@/services/db/transcripts';
import { notebookApi, reading } from './notebookApi';

const transcriptsApi = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    transcriptHits: build.query<TranscriptHit[], string>({
      queryFn: reading(searchTranscripts),
      providesTags: ['recording'],
    }),
    /** The recording in which a bit was first spoken. */
    recordingOfBit: build.query<{ id: string; hasWords: boolean } | null, string>({
      queryFn: reading(async (db, bitId: string) => {
        const recordings = await db.referring('recording', [bitId]);
        const spoken = recordings.find(({ source }) => source === 'capture');
        return spoken ? { id: spoken.id, hasWords: spoken.transcript.length > 0 } : null;
      }),
      providesTags: ['recording'],
    }),
  }),
});

export const { useTranscriptHitsQuery, useRecordingOfBitQuery } = transcriptsApi;
