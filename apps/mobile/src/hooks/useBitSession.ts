import { DEFAULT_WORDS_PER_MINUTE } from '@notebook/domain/limits';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { i18n } from '@/i18n';
import { createBitSession, type BitSession } from '@/services/editing/bitSession';
import { usePaceQuery } from '@/stores/notebookApi';
import { failureCause } from './useAttempt';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** Opens a bit for as long as the caller is mounted. Give the caller the bit's id as its `key`. */
export function useBitSession(bitId: string, opening: { isNew?: boolean; versionId?: string }) {
  const services = useServices();
  const { autosave } = services;
  const toast = useToast();
  const [session] = useState(() => createBitSession(services, bitId, opening));

  useEffect(() => {
    const leave = session.open();
    // Timers stop in the background, so nothing may be left waiting for one.
    const appState = AppState.addEventListener('change', () => void autosave.flush());
    return () => {
      appState.remove();
      void leave().then(() => {
        const failure = autosave.failure(session.bitId);
        if (!failure) return;
        toast({
          tone: 'bad',
          message: i18n.t('editor:notSaved', { cause: failureCause(failure) }),
        });
      });
    };
  }, [autosave, session, toast]);

  const { versionId } = opening;
  useEffect(() => {
    if (versionId) session.showVersion(versionId);
  }, [session, versionId]);

  return { session, state: useSyncExternalStore(session.subscribe, session.state) };
}

/** Redraws on every key in that version. */
export const useWriting = (session: BitSession, versionId: string) =>
  useSyncExternalStore(session.subscribe, () => session.writing(versionId));

export const useStrokes = (session: BitSession, versionId: string) =>
  useSyncExternalStore(session.subscribe, () => session.strokes(versionId));

/** Redraws when that version's alternates change, but not when typing only moves them. */
export const useSpansKey = (session: BitSession, versionId: string) =>
  useSyncExternalStore(session.subscribe, () =>
    JSON.stringify(session.writing(versionId).spans.map(({ alternates }) => alternates)),
  );

export const useWordsPerMinute = () => usePaceQuery().data ?? DEFAULT_WORDS_PER_MINUTE;
