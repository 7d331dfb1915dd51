import { msToNextSecond } from '@notebook/domain/stage/clock';
import { cuesAhead, isTimeUp, type Cue } from '@notebook/domain/stage/showPlan';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { i18n } from '@/i18n';
import { announce } from '@/services/device/announce';
import { setCueAlerts, type CueAlert } from '@/services/device/cueAlerts';
import { vibrate } from '@/services/device/vibration';
import type { Session } from '@/services/stage/stage';
import { cueText } from './stageText';

function giveCue(cue: Cue, { script, cuedToSec }: Session) {
  // Past the switch for press haptics, since cues have their own setting. No motor is no fault.
  vibrate(isTimeUp(cue) ? 'timeUp' : 'cue').catch(() => {});
  // After a sleep, the time that is really left.
  if (script.kind === 'show') announce(cueText(script.plan.targetSec - cuedToSec));
}

/** None while the app is in front, where it gives the cues itself. */
function alertsFor(session: Session | null): CueAlert[] {
  if (session?.script.kind !== 'show' || session.clock.inFront) return [];
  const { elapsedMs, wallMs } = session.clock;
  return cuesAhead(session.script.plan.cues, elapsedMs).map((cue) => ({
    atMs: wallMs + cue.inMs,
    title: cueText(cue.remainingSec),
    timeUp: isTimeUp(cue),
  }));
}

/** Runs the session's clock and gives its cues, for as long as the caller is mounted. */
export function useTicking() {
  const { stage } = useServices();
  const toast = useToast();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    let wasPaused = stage.session()?.clock.paused;

    function tick() {
      clearTimeout(timer);
      const cue = stage.tick();
      const session = stage.session();
      if (!session) return;
      if (cue) giveCue(cue, session);
      if (!session.clock.paused) timer = setTimeout(tick, msToNextSecond(session.clock));
    }
    const setAlerts = (alerts: CueAlert[]) =>
      void setCueAlerts(alerts).catch((error: unknown) =>
        toast({ tone: 'bad', message: i18n.t('stage:alerts.failed', { detail: String(error) }) }),
      );
    function onAppState() {
      tick();
      setAlerts(alertsFor(stage.session()));
    }

    const stopWatching = stage.subscribe(() => {
      const paused = stage.session()?.clock.paused;
      if (paused === wasPaused) return;
      wasPaused = paused;
      tick();
    });
    const appState = AppState.addEventListener('change', onAppState);
    onAppState();
    return () => {
      clearTimeout(timer);
      stopWatching();
      appState.remove();
      if (!stage.session()) setAlerts([]);
    };
  }, [stage, toast]);
}
