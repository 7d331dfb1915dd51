import {
  readTrashItem,
  readTrashKeys,
  TRASH_KINDS,
  type TrashItem,
  type TrashKey,
} from '@/services/db/trash';
import { notebookApi, reading } from './notebookApi';

const trashApi = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    trashKeys: build.query<TrashKey[], void>({
      queryFn: reading(readTrashKeys),
      providesTags: TRASH_KINDS,
    }),
    // Each row reads its own text, so only what is on screen is in memory.
    trashItem: build.query<TrashItem | null, TrashKey>({
      queryFn: reading(readTrashItem),
      providesTags: TRASH_KINDS,
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useTrashKeysQuery, useTrashItemQuery } = trashApi;
