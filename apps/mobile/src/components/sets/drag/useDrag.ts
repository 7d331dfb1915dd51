import { applyEdits } from '@notebook/domain/sets/edits';
import { timelineOf } from '@notebook/domain/sets/timeline';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import type { ShownSet } from '@/stores/setEditing';
import type { DragController } from './dragController';
import { ARRIVING } from './geometry';
import { watchPointers } from './pointer';

/** The drag under way, and the set as it would be if the row were dropped now. */
export function useDrag(controller: DragController, shown: ShownSet) {
  const drag = useSyncExternalStore(controller.subscribe, controller.current);
  useEffect(watchPointers, []);
  useEffect(() => controller.cancel, [controller]);

  const preview = useMemo(() => {
    if (!drag?.place) return shown.timeline;
    const { place, cargo } = drag;
    const { entry } = cargo;
    const set = applyEdits(shown.set, [
      entry.id === ARRIVING
        ? { type: 'insert', entry, place }
        : { type: 'move', entryId: entry.id, place },
    ]);
    return timelineOf(set, { ...cargo.material, ...shown.material });
  }, [drag, shown]);
  return { drag, preview };
}
