import { newRecording } from '@notebook/domain/records/recording';
import * as v from 'valibot';
import type { Services } from '../services';
import {
  BlockedError,
  takeSchema,
  type Equipment,
  type Obstacles,
  type Rolling,
  type Take,
  type Viewfinder,
} from './take';

const KEY_PREFIX = 'take/';
/** A recorder that will not stop must not hold up the end of a show. */
const STOP_WAIT_MS = 3_000;

export type Trouble =
  | { type: 'blocked'; obstacles: Obstacles }
  | { type: 'notStarted'; error: unknown }
  /** It ended without being asked to. */
  | { type: 'cutShort'; error?: unknown };

interface RecorderState {
  phase: 'idle' | 'starting' | 'rolling' | 'stopping';
  take: Take | null;
  viewfinder: Viewfinder | null;
  trouble: Trouble | null;
  /** Takes on their way into the notebook. One with an `error` waits for `recover`. */
  unsaved: { take: Take; error?: unknown }[];
}

type SaveResult =
  { type: 'saved' | 'recovered' | 'empty'; take: Take } | { type: 'failed'; error: unknown };

export type Recorder = ReturnType<typeof createRecorder>;

const IDLE = { phase: 'idle', take: null, viewfinder: null } as const;

/** The one recorder. Each take is noted as it begins, so that a later launch can finish it. */
export function createRecorder(
  services: Pick<Services, 'notebook' | 'drafts' | 'media' | 'now' | 'newId'>,
  loadEquipment: () => Promise<Equipment>,
) {
  const { notebook, drafts, media } = services;
  const listeners = new Set<() => void>();
  const resultListeners = new Set<(result: SaveResult) => void>();
  let state: RecorderState = { ...IDLE, trouble: null, unsaved: [] };
  let rolling: Rolling | null = null;
  let closed = false;
  /** One at a time: a phone's converter names its output by the second. */
  let lastStore: Promise<unknown> = Promise.resolve();

  function update(changes: Partial<RecorderState>) {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  async function store(take: Take): Promise<boolean> {
    const equipment = await loadEquipment();
    const known = await notebook.read((db) => db.envelopes('recording', [take.id]));
    const made = known.size > 0 ? null : await equipment.collect(take, media);
    if (made) await notebook.write((tx) => tx.put('recording', newRecording({ ...take, ...made })));
    await equipment.tidy?.(take, media);
    drafts.remove(KEY_PREFIX + take.id);
    return known.size > 0 || made !== null;
  }

  async function save(take: Take, type: 'saved' | 'recovered') {
    const others = () => state.unsaved.filter((other) => other.take.id !== take.id);
    update({ unsaved: [...others(), { take }] });
    let result: SaveResult;
    const storing = lastStore.then(() => store(take));
    lastStore = storing.catch(() => undefined);
    try {
      result = { type: (await storing) ? type : 'empty', take };
      update({ unsaved: others() });
    } catch (error) {
      result = { type: 'failed', error };
      update({ unsaved: [...others(), { take, error }] });
    }
    resultListeners.forEach((listener) => listener(result));
  }

  async function roll(take: Take, onRolling?: (id: string) => void) {
    const isWanted = () => state.take?.id === take.id;
    const equipment = await loadEquipment();
    const started = await equipment.start(take, media, (viewfinder) => {
      if (!isWanted()) throw new Error('Stopped before it began');
      update({ viewfinder });
    });
    const ended = started.ended.then(
      () => undefined,
      (error: unknown) => error,
    );
    if (!isWanted()) {
      // Stopped while the system was still asking for permission.
      started.stop();
      await ended;
      const scrap = await equipment.collect(take, media);
      if (scrap) await media.remove(scrap.file);
      return equipment.tidy?.(take, media);
    }
    rolling = started;
    drafts.set(KEY_PREFIX + take.id, JSON.stringify(take));
    update({ phase: 'rolling', take: { ...take, createdAt: services.now() } });
    onRolling?.(take.id);

    const error = await ended;
    if (isWanted()) {
      const asked = state.phase === 'stopping' && error === undefined;
      update({ ...IDLE, trouble: asked ? null : { type: 'cutShort', error } });
    }
    if (!closed) await save(take, 'saved');
  }

  /** Resolves once the microphone and camera are off. Saving goes on after that. */
  async function stop() {
    if (state.phase !== 'rolling' || !rolling) return update({ ...IDLE, trouble: null });
    update({ phase: 'stopping' });
    const { ended } = rolling;
    rolling.stop();
    await new Promise<void>((resolve) => {
      const timer = setTimeout(resolve, STOP_WAIT_MS);
      void Promise.allSettled([ended]).then(() => resolve(clearTimeout(timer)));
    });
    update(IDLE);
  }

  return {
    state: () => state,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    onResult(listener: (result: SaveResult) => void) {
      resultListeners.add(listener);
      return () => void resultListeners.delete(listener);
    },
    /** `onRolling` gets the id that the recording will have, even if it takes a recovery. */
    start(fields: Omit<Take, 'id' | 'createdAt'>, onRolling?: (id: string) => void) {
      if (state.phase !== 'idle') return;
      const take = { ...fields, id: services.newId(), createdAt: services.now() };
      update({ phase: 'starting', take, trouble: null });
      roll(take, onRolling).catch((error: unknown) => {
        if (state.take?.id !== take.id) return;
        const trouble: Trouble =
          error instanceof BlockedError
            ? { type: 'blocked', obstacles: error.obstacles }
            : { type: 'notStarted', error };
        update({ ...IDLE, trouble });
      });
    },
    stop,
    dismissTrouble: () => update({ trouble: null }),
    /** Saves the takes that a crash or a failed save left behind. */
    async recover() {
      const takes = new Map(state.unsaved.map(({ take }) => [take.id, take]));
      for (const key of drafts.keys().filter((name) => name.startsWith(KEY_PREFIX))) {
        const noted = v.safeParse(v.pipe(v.string(), v.parseJson(), takeSchema), drafts.get(key));
        if (noted.success) takes.set(noted.output.id, noted.output);
      }
      for (const { take, error } of state.unsaved) if (error === undefined) takes.delete(take.id);
      if (state.take) takes.delete(state.take.id);
      await Promise.all([...takes.values()].map((take) => save(take, 'recovered')));
    },
    /** Another tab is taking the notebook, and will recover the take. */
    close() {
      closed = true;
      return stop();
    },
  };
}
