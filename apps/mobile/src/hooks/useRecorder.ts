import type { RecordingKind, RecordingSource } from '@notebook/domain/records/recording';
import { useEffect, useSyncExternalStore } from 'react';
import { i18n } from '@/i18n';
import { recordSession } from '@/services/recording/recordSession';
import { failureCause } from './useAttempt';
import { useServices } from './useServices';
import { useSettings } from './useSettings';
import { useToast } from './useToast';

type RecordChoice = RecordingKind | 'off';

const SETTING = { show: 'recordShows', practice: 'recordPractice' } as const;

export function useRecorderState() {
  const { recorder } = useServices();
  return useSyncExternalStore(recorder.subscribe, recorder.state);
}

/** Recording for a show or a practice, which remember the choice, or by itself. */
export function useRecorder(source: RecordingSource) {
  const services = useServices();
  const [settings, change] = useSettings();
  const choice: RecordChoice = source === 'capture' ? 'off' : settings[SETTING[source]];

  function choose(next: RecordChoice) {
    if (source !== 'capture' && next !== choice) change({ [SETTING[source]]: next });
  }

  function start(kind: RecordChoice = choice) {
    if (kind === 'off') return;
    choose(kind);
    if (source === 'capture') services.recorder.start({ kind, source, name: '', bitId: null });
    else recordSession(services, kind);
  }

  return { choice, choose, start };
}

/** Finishes what a crash cut off, and reports saves that go wrong. Call it once, at the root. */
export function useRecordingRecovery() {
  const { recorder } = useServices();
  const toast = useToast();
  useEffect(
    () =>
      recorder.onResult((result) => {
        if (result.type === 'saved') return;
        const cause = result.type === 'failed' ? failureCause(result.error) : '';
        const tone = result.type === 'recovered' ? 'good' : 'bad';
        toast({ tone, message: i18n.t(`recordings:save.${result.type}`, { cause }) });
      }),
    [recorder, toast],
  );
  useEffect(() => void recorder.recover(), [recorder]);
}
