import { readUnheard, type Unheard } from '../db/transcripts';
import type { Services } from '../services';
import { HearingError, type Consent, type FailureReason } from './hearing';

/** It stays on this device, so that one which cannot transcribe leaves the work to one that can. */
export type HearingStatus =
  { state: 'running'; doneMs: number } | { state: 'failed'; reason: FailureReason; detail: string };

export interface HearingRunner {
  /** Works through the recordings until the function that it returns is called. */
  start(settings: Pick<Consent, 'allowCloud'>): () => void;
  /** Looks again, for when a file has arrived after its record. */
  wake(): void;
  retry(recordingId: string): void;
  statusOf(recordingId: string): HearingStatus | undefined;
  subscribe(listener: () => void): () => void;
}

export type HearingServices = Pick<Services, 'notebook' | 'media' | 'drafts' | 'loadHearing'>;

export interface Task extends Consent {
  id: string;
  signal: AbortSignal;
  onProgress(doneMs: number): void;
}

/** Two at once, so that an hour's transcript does not keep a new recording from its waveform. */
const LANES = ['analyse', 'transcribe'] as const;
type Lane = (typeof LANES)[number];

const laneOf = ({ analysed }: Unheard): Lane => (analysed ? 'transcribe' : 'analyse');

/** What was transcribed before an interruption. */
export const PROGRESS_PREFIX = 'transcribing/';

export function createHearingRunner(services: HearingServices): HearingRunner {
  const { notebook, media, drafts } = services;
  const statuses = new Map<string, HearingStatus>();
  const listeners = new Set<() => void>();
  const retried = new Set<string>();
  const working = new Map<Lane, { id: string; control: AbortController }>();
  let settings: Pick<Consent, 'allowCloud'> | null = null;
  let lastLook = Promise.resolve();

  function setStatus(id: string, status?: HearingStatus) {
    if (status) statuses.set(id, status);
    else statuses.delete(id);
    listeners.forEach((listener) => listener());
  }

  async function work(lane: Lane, id: string, allowCloud: boolean) {
    const control = new AbortController();
    const { signal } = control;
    const onProgress = (doneMs: number) => setStatus(id, { state: 'running', doneMs });
    const mayFetchLanguage = lane === 'transcribe' && retried.delete(id);
    working.set(lane, { id, control });
    onProgress(0);
    let outcome: HearingStatus | undefined;
    try {
      const jobs = await import('./jobs');
      await jobs.run(lane, services, { id, signal, allowCloud, mayFetchLanguage, onProgress });
    } catch (error) {
      const unknown = lane === 'analyse' ? 'unreadable' : 'engine';
      const reason = error instanceof HearingError ? error.reason : unknown;
      const detail = error instanceof Error ? error.message : String(error);
      if (!signal.aborted) outcome = { state: 'failed', reason, detail };
    }
    setStatus(id, outcome);
    working.delete(lane);
    wake();
  }

  async function nextFor(lane: Lane, unheard: Unheard[]) {
    for (const recording of unheard) {
      if (laneOf(recording) !== lane || statuses.get(recording.id)?.state === 'failed') continue;
      if ((await media.size(recording.file)) !== null) return recording;
    }
  }

  async function look() {
    if (!settings) return;
    const unheard = await notebook.read(readUnheard);
    const ids = new Set(unheard.map(({ id }) => id));
    for (const key of drafts.keys()) {
      const isOver = key.startsWith(PROGRESS_PREFIX) && !ids.has(key.slice(PROGRESS_PREFIX.length));
      if (isOver) drafts.remove(key);
    }
    for (const lane of LANES) {
      const next = await nextFor(lane, unheard);
      const current = working.get(lane);
      if (current) {
        // Someone is waiting for a spoken idea. The longer work resumes after it.
        const givesWay = next?.isCapture && next.id !== current.id;
        if (givesWay || !ids.has(current.id)) current.control.abort();
      } else if (next && settings && !statuses.has(next.id)) {
        void work(lane, next.id, settings.allowCloud);
      }
    }
  }

  function wake() {
    // A notebook that cannot be read says so on every screen. The next change looks again.
    lastLook = lastLook.then(look).catch(() => undefined);
  }

  return {
    wake,
    start(given) {
      settings = given;
      for (const [id, { state }] of statuses) if (state === 'failed') setStatus(id);
      const stopListening = notebook.onChange((kinds) => kinds.includes('recording') && wake());
      wake();
      return () => {
        settings = null;
        stopListening();
        working.forEach(({ control }) => control.abort());
      };
    },
    retry(id) {
      if (statuses.get(id)?.state !== 'failed') return;
      retried.add(id);
      setStatus(id);
      wake();
    },
    statusOf: (id) => statuses.get(id),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
