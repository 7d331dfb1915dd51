import type { SetList } from '@notebook/domain/records/setList';
import { allEntries, applyEdits, type SetEdit } from '@notebook/domain/sets/edits';
import { editsBetween } from '@notebook/domain/sets/editsBetween';
import type { Material } from '@notebook/domain/sets/material';
import { timelineOf, type Timeline } from '@notebook/domain/sets/timeline';
import type { Services } from '@/services/services';
import { bitIdsOf, type SetSource } from '@/services/sets/readSet';
import { editSet } from '@/services/sets/writeSet';
import {
  isUnread,
  selectSetEditing,
  setEditsActions,
  type PendingEdits,
  type Step,
} from './setEditsSlice';
import { setsApi } from './setsApi';
import type { AppDispatch, RootState } from './store';

export const SAVE_RETRY_MS = 3_000;

type Thunk<T> = (dispatch: AppDispatch, getState: () => RootState, services: Services) => T;

export interface ShownSet {
  set: SetList;
  material: Material;
  timeline: Timeline;
}

/** The stored set, with the edits that its last read did not include. */
export function shownSetOf(source: SetSource, pending: PendingEdits[]): ShownSet {
  const unread = pending.filter((batch) => isUnread(batch, source.set.stamp));
  const set = unread.reduce<SetList>((edited, { edits }) => applyEdits(edited, edits), source.set);
  const material: Material = Object.assign({}, ...unread.map((batch) => batch.material));
  // The read has the last word on its own bits, also where it found one to be in Trash.
  for (const bitId of bitIdsOf(allEntries(source.set))) delete material[bitId];
  Object.assign(material, source.material);
  return { set, material, timeline: timelineOf(set, material) };
}

/** Stores what is unsaved, in order. After a failure it keeps the edits and tries again. */
const saveSet =
  (setId: string): Thunk<Promise<void>> =>
  async (dispatch, getState, { notebook }) => {
    const { pending, saving } = selectSetEditing(getState(), setId);
    const unsaved = pending.filter(({ savedAs }) => savedAs === null);
    if (saving || unsaved.length === 0) return;
    dispatch(setEditsActions.saveBegan({ setId }));
    try {
      const batches = unsaved.map(({ edits }) => edits);
      const stamp = await notebook.write((tx) => editSet(tx, setId, ...batches));
      dispatch(
        stamp
          ? setEditsActions.saved({ setId, count: unsaved.length, stamp })
          : setEditsActions.setGone({ setId }),
      );
    } catch (error) {
      dispatch(setEditsActions.saveFailed({ setId, failure: String(error) }));
      setTimeout(() => void dispatch(saveSet(setId)), SAVE_RETRY_MS);
      return;
    }
    await dispatch(saveSet(setId));
  };

export type Plan = (shown: ShownSet) => SetEdit[];

/**
 * Makes one undoable step in an open set. `plan` gets the set as it is at this moment, and
 * `arriving` describes bits that it adds. Gives the result, or null if nothing changed.
 */
export const changeSet =
  (setId: string, plan: Plan, arriving: Material = {}): Thunk<(ShownSet & { step: Step }) | null> =>
  (dispatch, getState) => {
    const source = setsApi.endpoints.setSource.select(setId)(getState()).data;
    if (!source) return null;
    const shown = () => shownSetOf(source, selectSetEditing(getState(), setId).pending);
    const before = shown();
    const after = applyEdits(before.set, plan(before));
    const redo = editsBetween(before.set, after);
    if (redo.length === 0) return null;

    const undo = editsBetween(after, before.set);
    const known = { ...arriving, ...before.material };
    const passing = [...undo, ...redo].flatMap((edit) =>
      edit.type === 'insert' ? edit.entry : [],
    );
    const material = Object.fromEntries(
      bitIdsOf(passing).flatMap((bitId) => (known[bitId] ? [[bitId, known[bitId]]] : [])),
    );
    const step = { undo, redo, material };
    dispatch(setEditsActions.stepMade({ setId, step, readStamp: source.set.stamp }));
    void dispatch(saveSet(setId));
    return { ...shown(), step };
  };

export const retraceSet =
  (setId: string, way: 'undo' | 'redo'): Thunk<void> =>
  (dispatch) => {
    dispatch(setEditsActions.stepRetraced({ setId, way }));
    void dispatch(saveSet(setId));
  };

/** For a toast's Undo, which means one step, whatever has been done since. */
export const takeBackStep =
  (setId: string, step: Step): Thunk<void> =>
  (dispatch, getState) => {
    const { done } = selectSetEditing(getState(), setId);
    if (done.at(-1) === step) return dispatch(retraceSet(setId, 'undo'));
    if (!done.includes(step)) return;
    const reverse = { ...step, undo: step.redo, redo: step.undo };
    dispatch(setEditsActions.stepMade({ setId, step: reverse, readStamp: '' }));
    void dispatch(saveSet(setId));
  };
