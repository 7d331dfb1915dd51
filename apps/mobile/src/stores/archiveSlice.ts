import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { rootReducer } from './rootReducer';
import type { RootState } from './store';

export type ArchiveTask = 'exporting' | 'checking' | 'restoring';

interface ArchiveState {
  /** One at a time, and it goes on when the user leaves Settings. */
  task: ArchiveTask | null;
  percent: number;
  /** What went wrong with the last one. It stays until it is dismissed. */
  warning: string | null;
}

const IDLE: ArchiveState = { task: null, percent: 0, warning: null };

const slice = createSlice({
  name: 'archive',
  initialState: IDLE,
  reducers: {
    archiveStarted: (_state, { payload }: PayloadAction<ArchiveTask>) => ({
      ...IDLE,
      task: payload,
    }),
    archiveAdvanced(state, { payload }: PayloadAction<number>) {
      state.percent = payload;
    },
    archiveEnded: (_state, { payload }: PayloadAction<string | null>) => ({
      ...IDLE,
      warning: payload,
    }),
  },
}).injectInto(rootReducer);

export const { archiveStarted, archiveAdvanced, archiveEnded } = slice.actions;
export const selectArchive = (state: RootState & { archive?: ArchiveState }) =>
  slice.selectSlice(state);
