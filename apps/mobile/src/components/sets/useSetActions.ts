import type { SetEntry, SlotEntry } from '@notebook/domain/records/setList';
import {
  bitEntry,
  fromBench,
  giveRole,
  nextPlace,
  placeBeside,
  positionOf,
  switchVersion,
  toBench,
  type Role,
} from '@notebook/domain/sets/arrange';
import type { Place, SetEdit } from '@notebook/domain/sets/edits';
import type { Material } from '@notebook/domain/sets/material';
import {
  hasOtherActive,
  type ResolvedBit,
  type ResolvedEntry,
} from '@notebook/domain/sets/timeline';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnounce } from '@/hooks/useAnnounce';
import { useSaveFields } from '@/hooks/useSaveFields';
import { useAppDispatch, useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import type { BitRow } from '@/services/db/bitList';
import type { FitProposal } from '@/services/sets/proposeFit';
import { changeSet, retraceSet, takeBackStep, type Plan } from '@/stores/setEditing';
import { bitName, totalsWords } from './setText';

/** Enough to show and count a picked bit until the set has been read again. */
export function materialOfRow({ id, versionId, title, status, record, ...row }: BitRow): Material {
  const active = { id: versionId, name: '', title, seconds: row.seconds, estimated: row.estimated };
  return { [id]: { id, cue: '', status, record, setup: null, active, versions: [active] } };
}

/** Every change to an open set: each is one undo step, and is said aloud with the new total. */
export function useSetActions(setId: string, reveal: (entryId: string) => void) {
  const { t } = useTranslation('sets');
  const dispatch = useAppDispatch();
  const { newId } = useServices();
  const announce = useAnnounce();
  const toast = useToast();
  const saveFields = useSaveFields('set', setId);

  return useMemo(() => {
    const change = (plan: Plan, arriving?: Material) => dispatch(changeSet(setId, plan, arriving));
    type Result = ReturnType<typeof change>;

    function say(result: Result, sentence = '') {
      if (result)
        announce(`${sentence} ${t('summary.spoken', totalsWords(result.timeline))}`.trim());
    }
    function offerUndo(result: Result, message: string) {
      if (result) toast({ message, onUndo: () => dispatch(takeBackStep(setId, result.step)) });
    }
    function rearrange({ id, label }: ResolvedEntry, plan: Plan) {
      const result = change(plan);
      if (!result) return;
      const { list, index, count } = positionOf(result.timeline, id);
      const words = { title: bitName(label), position: index + 1, count };
      say(result, t(list === 'bench' ? 'said.benched' : 'said.moved', words));
    }
    function insert(entry: SetEntry, title: string, place?: Place, arriving?: Material) {
      const result = change(
        ({ set }) => [{ type: 'insert', entry, place: place ?? nextPlace(set) }],
        arriving,
      );
      reveal(entry.id);
      say(result, t('said.added', { title }));
      if (result?.timeline.entries.find(({ id }) => id === entry.id)?.repeated) {
        offerUndo(result, t('said.addedAgain', { title }));
      }
    }
    const moveTo = ({ id }: ResolvedEntry, place: Place | null): SetEdit[] =>
      place ? [{ type: 'move', entryId: id, place }] : [];

    return {
      rename: (name: string) => void change(() => [{ type: 'change', fields: { name } }]),
      setVenue: (venueId: string | null) =>
        void change(() => [{ type: 'change', fields: { venueId } }]),
      setTarget(targetSec: number) {
        say(change(() => [{ type: 'change', fields: { targetSec } }]));
        // The target may be confirmed by its page closing, when the step above is not stored.
        void saveFields({ targetSec });
      },
      addBit: (row: BitRow, place?: Place) =>
        insert(
          bitEntry(newId(), row.id, row.versionId),
          bitName(row.title),
          place,
          materialOfRow(row),
        ),
      addSlot: (name: string, seconds: number) =>
        insert({ type: 'slot', id: newId(), name, seconds }, name),
      editSlot: (entry: SlotEntry) => say(change(() => [{ type: 'replace', entry }])),
      move: (entry: ResolvedEntry, place: Place) => rearrange(entry, () => moveTo(entry, place)),
      step(entry: ResolvedEntry, step: -1 | 1) {
        rearrange(entry, ({ timeline }) => moveTo(entry, placeBeside(timeline, entry.id, step)));
        reveal(entry.id);
      },
      bench: (entry: ResolvedEntry) => rearrange(entry, () => [toBench(entry.id)]),
      putBack: (entry: ResolvedEntry) => rearrange(entry, ({ set }) => [fromBench(set, entry.id)]),
      giveRole: (entry: ResolvedEntry, role: Role | null) =>
        rearrange(entry, ({ set }) => giveRole(set, entry.id, role)),
      remove({ id, label }: ResolvedEntry) {
        const result = change(() => [{ type: 'remove', entryId: id }]);
        offerUndo(result, t('said.removed', { title: bitName(label) }));
        say(result);
      },
      switchVersion: (entry: ResolvedBit, versionId: string) =>
        say(
          change(() => [switchVersion(entry, versionId)]),
          t('said.switched'),
        ),
      switchAll: () =>
        say(
          change(({ timeline }) =>
            (timeline.entries as ResolvedEntry[])
              .filter(hasOtherActive)
              .map((entry) => switchVersion(entry, entry.bit.active.id)),
          ),
          t('said.switched'),
        ),
      applyFit({ edits, material, after, refusal }: FitProposal) {
        const result = change(() => edits, material);
        if (!refusal) offerUndo(result, t('said.fitted', totalsWords(after)));
        say(result);
      },
      retrace(way: 'undo' | 'redo') {
        dispatch(retraceSet(setId, way));
        announce(t(way === 'undo' ? 'editor.undone' : 'editor.redone'));
      },
    };
  }, [announce, dispatch, newId, reveal, saveFields, setId, t, toast]);
}

export type SetActions = ReturnType<typeof useSetActions>;
