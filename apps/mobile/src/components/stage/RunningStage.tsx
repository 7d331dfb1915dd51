import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { useAttempt } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useStage';
import { saveSession } from '@/services/stage/saveSession';
import { ThemeProvider } from '@/theme';
import { RunningPractice } from './RunningPractice';
import { RunningShow } from './RunningShow';
import { useBlockedBack } from './useBlockedBack';
import { useTicking } from './useTicking';

export interface RunningStageProps {
  /** Leaves out the set list and its name, as for a notebook that is locked. */
  concealed?: boolean;
  /** The session has been stored, and this is the screen that shows it. */
  onEnded: (screen: { name: 'Show' | 'PracticeResult'; params: object }) => void;
}

function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** The show or practice that is under way. It stays mounted from Start to the end. */
export function RunningStage({ concealed = false, onEnded }: RunningStageProps) {
  const { stage, notebook, recorder } = useServices();
  const attempt = useAttempt();
  const session = useSession();
  const [ending, setEnding] = useState(false);
  useTicking();
  useBlockedBack();
  if (!session) return null;
  const { script, clock } = session;

  async function end() {
    setEnding(true);
    const { ok } = await attempt(() =>
      stage.finish(async (ended) => {
        await notebook.write((tx) => saveSession(tx, ended));
        await recorder.stop();
      }),
    );
    if (!ok) return setEnding(false);
    onEnded(
      script.kind === 'show'
        ? { name: 'Show', params: { showId: script.id } }
        : { name: 'PracticeResult', params: { runId: script.id } },
    );
  }

  return (
    <>
      {/* A browser drops the lock when the page is hidden, so it is taken anew on each return. */}
      {clock.inFront && !clock.paused && <KeepAwake />}
      {script.kind === 'show' ? (
        <ThemeProvider scheme="dark">
          <RunningShow session={{ ...session, script }} {...{ concealed, ending }} onEnd={end} />
        </ThemeProvider>
      ) : (
        <RunningPractice session={{ ...session, script }} ending={ending} onEnd={end} />
      )}
    </>
  );
}
