import {
  advanceClock,
  restoreClock,
  startClock,
  wholeSeconds,
  type Clock,
  type Reading,
} from '@notebook/domain/stage/clock';
import { FIRST_STEP, moveToStep } from '@notebook/domain/stage/practice';
import {
  positionSchema,
  scriptSchema,
  type Position,
  type Script,
} from '@notebook/domain/stage/session';
import { dueCue, type Cue } from '@notebook/domain/stage/showPlan';
import * as v from 'valibot';
import type { DraftStore } from '../drafts/draftStore';

const SCRIPT_KEY = 'stage/script';
const POSITION_KEY = 'stage/position';

/** A show or a practice that is under way. */
export interface Session<S extends Script = Script> extends Position {
  script: S;
  clock: Clock;
  /** False if the device had no room to store it, so that it would not outlive the app. */
  kept: boolean;
}

export type Stage = ReturnType<typeof createStage>;

/** Holds the one running session. It keeps no timer: whoever shows it calls `tick`. */
export function createStage(drafts: DraftStore, read: () => Reading) {
  const listeners = new Set<() => void>();
  let session = restore();
  let scriptKept = true;

  function stored<Output>(key: string, schema: v.GenericSchema<unknown, Output>): Output | null {
    const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), drafts.get(key));
    return result.success ? result.output : null;
  }

  function restore(): Session | null {
    const position = stored(POSITION_KEY, positionSchema);
    const script = position && stored(SCRIPT_KEY, scriptSchema);
    if (!position || script?.id !== position.scriptId) return null;
    return { ...position, script, clock: restoreClock(position.clock, read()), kept: true };
  }

  function publish(next: Session | null) {
    session = next;
    listeners.forEach((listener) => listener());
  }

  function keep({ script, kept, ...position }: Session) {
    const positionKept = drafts.set(POSITION_KEY, JSON.stringify(position));
    publish({ ...position, script, kept: scriptKept && positionKept });
  }

  /** Brings the clock up to date, then makes the change. */
  function update(change?: (current: Session) => Partial<Session>) {
    if (!session) return;
    const current = { ...session, clock: advanceClock(session.clock, read()) };
    keep({ ...current, ...change?.(current) });
  }

  return {
    session: () => session,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    start(script: Script) {
      if (session) return;
      scriptKept = drafts.set(SCRIPT_KEY, JSON.stringify(script));
      keep({
        script,
        scriptId: script.id,
        clock: startClock(read()),
        cuedToSec: 0,
        progress: FIRST_STEP,
        recordingIds: [],
        kept: true,
      });
    },
    /** Returns the cue to give, once. Out of sight it could not be felt, so it waits. */
    tick(): Cue | undefined {
      let cue: Cue | undefined;
      update(({ script, clock, cuedToSec }) => {
        if (script.kind !== 'show' || !clock.inFront) return {};
        const elapsedSec = wholeSeconds(clock.elapsedMs);
        cue = dueCue(script.plan.cues, cuedToSec, elapsedSec);
        return cue ? { cuedToSec: elapsedSec } : {};
      });
      return cue;
    },
    setPaused: (paused: boolean) => update(({ clock }) => ({ clock: { ...clock, paused } })),
    step: (by: 1 | -1) =>
      update(({ script, progress, clock }) => {
        const index = progress.index + by;
        if (script.kind !== 'practice' || !script.steps[index]) return {};
        return { progress: moveToStep(progress, index, clock.elapsedMs) };
      }),
    /** The recording goes to the show or the run when it ends, also across a relaunch. */
    attachRecording: (recordingId: string) =>
      update(({ recordingIds }) => ({
        recordingIds: [...new Set([...recordingIds, recordingId])],
      })),
    /** Ends the session once `save` has stored it. If that rejects, the session runs on. */
    async finish(save: (ended: Session) => Promise<unknown>) {
      update();
      if (!session) return;
      await save(session);
      drafts.remove(POSITION_KEY);
      drafts.remove(SCRIPT_KEY);
      publish(null);
    },
  };
}
