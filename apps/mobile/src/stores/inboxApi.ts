import type { SharedItem } from '@notebook/domain/records/share';
import { readInbox, readThread, type OpenThread, type Thread } from '@/services/sharing/inbox';
import { readSharedItem, type ShareSource } from '@/services/sharing/sharedItem';
import { notebookApi, reading } from './notebookApi';

export const { useInboxQuery, useThreadQuery, useSharedItemQuery } = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    inbox: build.query<Thread[], void>({
      queryFn: reading(readInbox),
      providesTags: ['share', 'comment'],
    }),
    thread: build.query<OpenThread | null, string>({
      queryFn: reading(readThread),
      providesTags: ['share', 'comment', 'set', 'version'],
    }),
    sharedItem: build.query<SharedItem | null, ShareSource>({
      queryFn: reading(readSharedItem),
      providesTags: ['bit', 'version', 'set', 'pace', 'recording'],
    }),
  }),
});
