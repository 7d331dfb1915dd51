import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { shownSetOf } from '@/stores/setEditing';
import { selectSetEditing } from '@/stores/setEditsSlice';
import { useSetSourceQuery } from '@/stores/setsApi';
import type { RootState } from '@/stores/store';

/** An open set with its unsaved edits: undefined while it loads, and null if it is not there. */
export function useShownSet(setId: string) {
  const { currentData: source, error, refetch } = useSetSourceQuery(setId);
  const { pending, done, undone, failure } = useSelector((state: RootState) =>
    selectSetEditing(state, setId),
  );
  const shown = useMemo(() => source && shownSetOf(source, pending), [source, pending]);
  return { shown, error, refetch, failure, canUndo: done.length > 0, canRedo: undone.length > 0 };
}
