import type { Notebook } from '../db/notebook';
import type { Reader } from '../db/reader';
import { CloudError, type CloudFailure } from './place';

/** A pause in the writing, so that a sitting makes a few files rather than one a key. */
const AFTER_CHANGE_MS = 5_000;
const POLL_MS = 60_000;
const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 300_000;

interface Queue {
  /** There is a cloud to talk to. */
  on: boolean;
  /** What it does not have yet. */
  waiting: number;
}

export interface RoundStatus extends Queue {
  busy: boolean;
  /** Why things are waiting. `device` is this device's own storage. */
  failure: CloudFailure | 'device' | null;
}

interface Job<Stored> {
  /** The status until the first read. */
  initial: Stored;
  read(db: Reader): Promise<Stored>;
  /** One exchange with the cloud. */
  run(stored: Stored): Promise<void>;
}

/** Decides when a job talks to the cloud: after changes, now and then, and again after a failure. */
export function createRounds<Stored extends Queue>(notebook: Notebook, job: Job<Stored>) {
  const listeners = new Set<() => void>();
  let status: Stored & RoundStatus = { ...job.initial, busy: false, failure: null };
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopWatching: (() => void) | undefined;
  let failuresInRow = 0;
  let lastRound: Promise<void> = Promise.resolve();

  function update(changes: Stored | Partial<RoundStatus>) {
    status = { ...status, ...changes };
    listeners.forEach((listener) => listener());
  }

  const refresh = () => notebook.read(job.read).then(update, () => update({ failure: 'device' }));

  function runIn(ms: number) {
    clearTimeout(timer);
    if (stopWatching && status.on) timer = setTimeout(runNow, ms);
  }

  async function round() {
    await refresh();
    if (!status.on) return update({ failure: null });
    update({ busy: true });
    try {
      await job.run(status);
      failuresInRow = 0;
      await refresh();
      update({ busy: false, failure: null });
      runIn(status.waiting > 0 ? AFTER_CHANGE_MS : POLL_MS);
    } catch (error) {
      const refusal = error instanceof CloudError ? error : undefined;
      const backoffMs = Math.min(FIRST_RETRY_MS * 2 ** failuresInRow++, LONGEST_RETRY_MS);
      await refresh();
      update({ busy: false, failure: status.on ? (refusal?.failure ?? 'device') : null });
      runIn(Math.max(backoffMs, refusal?.retryAfterMs ?? 0));
    }
  }

  /** Resolves after a round that began later than the call. It never rejects. */
  function runNow(): Promise<void> {
    lastRound = lastRound.then(round);
    return lastRound;
  }

  return {
    getStatus: () => status,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    runNow,
    /** Returns the way to stop. */
    start() {
      stopWatching = notebook.onChange(() => {
        if (!status.on || status.busy) return;
        void refresh();
        if (!status.failure) runIn(AFTER_CHANGE_MS);
      });
      void runNow();
      return () => {
        clearTimeout(timer);
        stopWatching?.();
        stopWatching = undefined;
      };
    },
  };
}
