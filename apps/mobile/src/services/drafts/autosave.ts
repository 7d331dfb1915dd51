import type { Writing } from '@notebook/domain/records/version';
import { fingerprintOf } from '@notebook/domain/writing/writing';
import type { Notebook } from '../db/notebook';
import {
  mergeEdits,
  parseBitEdit,
  type BitEdit,
  type BitFields,
  type VersionEdit,
} from './bitEdit';
import type { DraftStore } from './draftStore';
import { LATEST_EDIT_KEY, saveBitEdit } from './saveBitEdit';

/** Counted from the first unsaved key, not the last, so steady typing cannot put a save off. */
const SAVE_DELAY_MS = 200;
const RETRY_DELAY_MS = 2_000;
/** Longer than the gap between two words. */
const TYPING_PAUSE_MS = 500;
const DRAFT_PREFIX = 'bit/';

export interface VersionChange {
  id: string;
  fields?: VersionEdit['fields'];
  /** The new text, and the one that the editor held before it. */
  text?: { now: Writing; before: Writing };
  ink?: VersionEdit['ink'];
}

/** Outlives the editor, so that a failed save is still retried after the comic has moved on. */
export interface Autosave {
  /** Writes a draft at once, and the database shortly. */
  change(bitId: string, fields: BitFields, versions: VersionChange[]): void;
  unsaved(bitId: string): BitEdit | undefined;
  /** Why the bit's last save failed, until one succeeds. */
  failure(bitId: string): Error | undefined;
  /** Told when a failure begins or ends. Returns the way to stop. */
  onFailureChange(listener: () => void): () => void;
  /** Queues every unsaved change now, ahead of any later read or write. It never rejects. */
  flush(): Promise<void>;
  /** Runs it now or, while a body is being typed, once at the next pause or `flush`. */
  afterTyping(work: () => void): void;
  /** Forgets what is unsaved, and leaves the drafts. */
  stop(): void;
}

interface Unsaved {
  /** Handed to the database and not committed: it is being written, or that failed. */
  handedOver?: BitEdit;
  /** What has changed since. */
  waiting?: BitEdit;
  /** A save is waiting for its turn, and will take whatever has changed by then. */
  isQueued?: boolean;
  failure?: Error;
}

const allOf = ({ handedOver, waiting }: Unsaved = {}) =>
  waiting ? mergeEdits(handedOver, waiting) : handedOver;

/** Replays the drafts that the last run left, before anything reads the notebook. */
export async function startAutosave(notebook: Notebook, drafts: DraftStore): Promise<Autosave> {
  const bits = new Map<string, Unsaved>();
  const listeners = new Set<() => void>();
  let latestNumber = Number((await notebook.read((db) => db.meta(LATEST_EDIT_KEY))) ?? 0);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let typing: ReturnType<typeof setTimeout> | undefined;
  const putOff = new Set<() => void>();
  let lastSave: Promise<unknown> = Promise.resolve();

  function endTyping() {
    clearTimeout(typing);
    typing = undefined;
    for (const work of putOff) work();
    putOff.clear();
  }

  function writeDraft(bitId: string, unsaved: Unsaved) {
    const edit = allOf(unsaved);
    if (edit) return void drafts.set(DRAFT_PREFIX + bitId, JSON.stringify(edit));
    drafts.remove(DRAFT_PREFIX + bitId);
    bits.delete(bitId);
  }

  async function save(bitId: string, unsaved: Unsaved) {
    // One at most is queued, so that slow storage never builds a backlog behind a fast typist.
    unsaved.isQueued = true;
    let taken: BitEdit | undefined;
    let hasBegun = false;
    let failure: Error | undefined;
    try {
      await notebook.write((tx) => {
        hasBegun = true;
        taken = allOf(unsaved);
        Object.assign(unsaved, { handedOver: taken, waiting: undefined, isQueued: false });
        return taken && saveBitEdit(tx, taken);
      });
      if (unsaved.handedOver === taken) unsaved.handedOver = undefined;
    } catch (error) {
      if (!hasBegun) unsaved.isQueued = false;
      failure = error instanceof Error ? error : new Error(String(error));
    }
    if (bits.get(bitId) !== unsaved) return;
    if (failure) timer ??= setTimeout(flush, RETRY_DELAY_MS);
    else writeDraft(bitId, unsaved);
    if (unsaved.failure?.message === failure?.message) return;
    unsaved.failure = failure;
    for (const listener of listeners) listener();
  }

  async function flush() {
    clearTimeout(timer);
    timer = undefined;
    // The notebook takes writes in order, so the last one asked is the last to end.
    for (const [bitId, unsaved] of bits) {
      const isDue = unsaved.waiting ?? unsaved.failure;
      if (isDue && !unsaved.isQueued) lastSave = save(bitId, unsaved);
    }
    await lastSave;
  }

  for (const key of drafts.keys().filter((name) => name.startsWith(DRAFT_PREFIX))) {
    const waiting = parseBitEdit(drafts.get(key));
    if (!waiting) continue;
    latestNumber = Math.max(latestNumber, waiting.number);
    bits.set(waiting.bitId, { waiting });
  }
  await flush();

  return {
    change(bitId, fields, changes) {
      const unsaved = bits.get(bitId) ?? {};
      bits.set(bitId, unsaved);
      const versions = changes.map(({ id, fields = {}, text, ink }) => {
        // A text that is still waiting never reaches the database, so it needs no fingerprint.
        const follows = unsaved.waiting?.versions.some((edit) => edit.id === id && edit.writing);
        const replaces = text && !follows ? [fingerprintOf(text.before)] : [];
        return { id, fields, writing: text?.now, replaces, ink };
      });
      const edit = { bitId, number: ++latestNumber, fields, versions };
      unsaved.waiting = mergeEdits(unsaved.waiting, edit);
      writeDraft(bitId, unsaved);
      timer ??= setTimeout(flush, SAVE_DELAY_MS);
      clearTimeout(typing);
      if (changes.some(({ text }) => text)) typing = setTimeout(endTyping, TYPING_PAUSE_MS);
      else endTyping();
    },
    afterTyping: (work) => (typing === undefined ? work() : void putOff.add(work)),
    unsaved: (bitId) => allOf(bits.get(bitId)),
    failure: (bitId) => bits.get(bitId)?.failure,
    onFailureChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    flush() {
      const saved = flush();
      endTyping();
      return saved;
    },
    stop() {
      putOff.clear();
      endTyping();
      clearTimeout(timer);
      timer = undefined;
      bits.clear();
    },
  };
}
