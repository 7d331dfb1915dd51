import {
  readTrashItem,
  readTrashList,
  TRASH_KINDS,
  type TrashItem,
  type TrashKey,
  type TrashList,
} from '@/services/db/trash';
import { notebookApi, reading } from './notebookApi';

const trashApi = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    trashList: build.query<TrashList, number>({
      queryFn: reading(readTrashList),
      providesTags: TRASH_KINDS,
      keepUnusedDataFor: 0,
    }),
    // Each row reads its own text, so only what is on screen is in memory.
    trashItem: build.query<TrashItem | null, TrashKey>({
      queryFn: reading(readTrashItem),
      providesTags: TRASH_KINDS,
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useTrashListQuery, useTrashItemQuery } = trashApi;
