import type { Stamp } from '@notebook/domain/records/stamp';
import type { SetEdit } from '@notebook/domain/sets/edits';
import type { Material } from '@notebook/domain/sets/material';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { rootReducer } from './rootReducer';

const UNDO_STEPS_MAX = 200;

/** Edits that the screen shows on top of the stored set until a read of it includes them. */
export interface PendingEdits {
  edits: SetEdit[];
  /** Of bits that these edits bring into the set. */
  material: Material;
  /** The set's stamp once they are stored. */
  savedAs: Stamp | null;
}

export interface Step {
  undo: SetEdit[];
  redo: SetEdit[];
  /** Of the bits that the step adds or removes, so that they can come back at once. */
  material: Material;
}

interface SetEditing {
  pending: PendingEdits[];
  done: Step[];
  undone: Step[];
  saving: boolean;
  /** Why the last save failed, until one succeeds. */
  failure: string | null;
}

const NOT_EDITED: SetEditing = {
  pending: [],
  done: [],
  undone: [],
  saving: false,
  failure: null,
};

type State = Record<string, SetEditing>;
type ForSet<T = unknown> = PayloadAction<{ setId: string } & T>;

const editingOf = (state: State, setId: string) =>
  (state[setId] ??= { ...NOT_EDITED, pending: [], done: [], undone: [] });

const slice = createSlice({
  name: 'setEdits',
  initialState: {} as State,
  reducers: {
    stepMade(state, { payload }: ForSet<{ step: Step; readStamp: Stamp }>) {
      const { step, readStamp } = payload;
      const editing = editingOf(state, payload.setId);
      editing.pending = editing.pending.filter((batch) => isUnread(batch, readStamp));
      editing.pending.push({ edits: step.redo, material: step.material, savedAs: null });
      editing.done = [...editing.done, step].slice(-UNDO_STEPS_MAX);
      editing.undone = [];
    },
    stepRetraced(state, { payload }: ForSet<{ way: 'undo' | 'redo' }>) {
      const { pending, done, undone } = editingOf(state, payload.setId);
      const [from, to] = payload.way === 'undo' ? [done, undone] : [undone, done];
      const step = from.pop();
      if (!step) return;
      to.push(step);
      pending.push({ edits: step[payload.way], material: step.material, savedAs: null });
    },
    saveBegan(state, { payload }: ForSet) {
      editingOf(state, payload.setId).saving = true;
    },
    saved(state, { payload }: ForSet<{ count: number; stamp: Stamp }>) {
      const editing = editingOf(state, payload.setId);
      const unsaved = editing.pending.filter(({ savedAs }) => savedAs === null);
      for (const batch of unsaved.slice(0, payload.count)) batch.savedAs = payload.stamp;
      editing.saving = false;
      editing.failure = null;
    },
    saveFailed(state, { payload }: ForSet<{ failure: string }>) {
      const editing = editingOf(state, payload.setId);
      editing.saving = false;
      editing.failure = payload.failure;
    },
    setGone(state, { payload }: ForSet) {
      delete state[payload.setId];
    },
  },
});

export const isUnread = ({ savedAs }: PendingEdits, readStamp: Stamp) =>
  savedAs === null || savedAs > readStamp;

export const setEditsActions = slice.actions;
const { selectSlice } = slice.injectInto(rootReducer);

export const selectSetEditing = (state: object, setId: string) =>
  selectSlice(state)[setId] ?? NOT_EDITED;
