import type { InkChange } from '@notebook/domain/drawing/strokes';
import type { Writing } from '@notebook/domain/records/version';
import { copyName, nextVersionName } from '@notebook/domain/versions/versionName';
import {
  BLANK_WRITING,
  copyOfWriting,
  isSameWriting,
  writingOf,
} from '@notebook/domain/writing/writing';
import type { VersionChange } from '../drafts/autosave';
import type { BitFields } from '../drafts/bitEdit';
import type { Services } from '../services';
import { discardIfEmpty } from './bitActions';
import { createBitDrawings } from './bitDrawings';
import {
  readOpenBit,
  unstoredBit,
  withUnsaved,
  type BitDetails,
  type OpenBit,
  type VersionDetails,
} from './openBit';

/** Names the open new bit, which is stored only once it is touched, so that it outlives a reload. */
const NEW_BIT_KEY = 'newBit';

/** One version's text as it was handed to the editor. A change from elsewhere makes a new page. */
export interface Page {
  key: string;
  writing: Writing;
}

/** All but the text, so that typing in the body redraws nothing that reads this. */
export interface BitOutline {
  phase: 'open';
  details: BitDetails;
  versions: VersionDetails[];
  shown: VersionDetails;
  pageKey: string;
}
type BitState =
  | BitOutline
  | { phase: 'loading' | 'missing' | 'inTrash' }
  | { phase: 'unreadable'; cause: string };

export type BitSession = ReturnType<typeof createBitSession>;

/** One bit while it is being edited: what is stored, with what is not yet saved laid over it. */
export function createBitSession(
  { notebook, autosave, drafts, newId, now }: Services,
  bitId: string,
  opening: { isNew?: boolean; versionId?: string },
) {
  const listeners = new Set<() => void>();
  const pages = new Map<string, Page>();
  /** What the editor holds under each key. On phones it can still report on a page that is gone. */
  const held = new Map<string, { versionId: string; writing: Writing }>();
  const drawings = createBitDrawings();
  const isNew = opening.isNew || drafts.get(NEW_BIT_KEY) === bitId;
  let bit: OpenBit | undefined;
  let pagesTurned = 0;
  let isStored = false;
  let isMadeHere = false;
  let shownId = opening.versionId;
  let state: BitState = { phase: 'loading' };

  function turnPage(versionId: string, writing: Writing) {
    const key = `${versionId}/${++pagesTurned}`;
    const lastKey = pages.get(versionId)?.key;
    for (const [oldKey, page] of held) {
      if (page.versionId === versionId && oldKey !== lastKey) held.delete(oldKey);
    }
    pages.set(versionId, { key, writing });
    held.set(key, { versionId, writing });
  }

  function outline(): BitState {
    if (bit?.inTrash) return { phase: 'inTrash' };
    const versions = (bit?.versions ?? []).map(({ id, name, targetSec, createdAt }) => ({
      id,
      name,
      targetSec,
      createdAt,
    }));
    const shown =
      versions.find(({ id }) => id === shownId) ??
      versions.find(({ id }) => id === bit?.details.activeVersionId);
    const page = shown && pages.get(shown.id);
    if (!bit || !page) return { phase: 'missing' };
    shownId = shown.id;
    return { phase: 'open', details: bit.details, versions, shown, pageKey: page.key };
  }

  function publish(next = outline()) {
    if (JSON.stringify(next) !== JSON.stringify(state)) state = next;
    for (const listener of listeners) listener();
  }

  function show(stored: OpenBit) {
    bit = withUnsaved(stored, autosave.unsaved(bitId));
    for (const version of bit.versions) {
      const page = pages.get(version.id);
      if (!page || !isSameWriting(page.writing, version)) turnPage(version.id, writingOf(version));
    }
    publish();
  }

  async function load(withDrawings = true) {
    try {
      const [stored, drawn] = await notebook.read((db) =>
        Promise.all([readOpenBit(db, bitId), withDrawings && db.referring('drawing', [bitId])]),
      );
      const unsaved = autosave.unsaved(bitId);
      if (drawn) drawings.show(drawn, unsaved);
      if (stored) {
        isStored = true;
        show(stored);
      } else if (unsaved || (isNew && !isStored)) {
        show(bit ?? unstoredBit(bitId, unsaved?.versions[0]?.id ?? newId(), now()));
      } else publish({ phase: 'missing' });
    } catch (error) {
      // With a bit on screen the text stays there, and its next save reports the storage.
      if (!bit) publish({ phase: 'unreadable', cause: String(error) });
    }
  }

  function change(fields: BitFields, versions: VersionChange[]) {
    const first = bit?.versions[0];
    if (first && !isStored && !isMadeHere) {
      isMadeHere = true;
      drafts.remove(NEW_BIT_KEY);
      autosave.change(bitId, {}, [{ id: first.id, fields: { createdAt: first.createdAt } }]);
    }
    autosave.change(bitId, fields, versions);
  }

  function changeAndShow(fields: BitFields, versions: VersionChange[] = []) {
    if (!bit) return;
    change(fields, versions);
    show({ ...bit, versions: bit.versions.map((it) => ({ ...it, ...writing(it.id) })) });
  }

  const writing = (versionId: string) => pages.get(versionId)?.writing ?? BLANK_WRITING;

  function copyShown(
    describe: (shown: VersionDetails, names: string[]) => VersionChange['fields'],
  ) {
    if (state.phase !== 'open') return;
    const { shown, versions } = state;
    const names = versions.map(({ name }) => name);
    // Another device's clock may be ahead, and the new version still belongs last.
    const createdAt = Math.max(now(), ...versions.map((version) => version.createdAt + 1));
    const text = { now: copyOfWriting(writing(shown.id), newId), before: BLANK_WRITING };
    const added = drawings.strokes(shown.id);
    const ink = added.length > 0 ? { added, erased: [] } : undefined;
    shownId = newId();
    if (ink) drawings.draw(shownId, ink);
    changeAndShow({}, [
      { id: shownId, fields: { ...describe(shown, names), createdAt }, text, ink },
    ]);
  }

  return {
    bitId,
    state: () => state,
    writing,
    strokes: drawings.strokes,
    reload: () => load(),
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** Loads the bit and follows it. Returns the way to leave. */
    open() {
      if (isNew) drafts.set(NEW_BIT_KEY, bitId);
      void load();
      const stop = notebook.onChange((kinds) => {
        const isRedrawn = kinds.includes('drawing');
        if (isRedrawn || kinds.includes('bit') || kinds.includes('version')) void load(isRedrawn);
      });
      return async () => {
        stop();
        if (drafts.get(NEW_BIT_KEY) === bitId) drafts.remove(NEW_BIT_KEY);
        await autosave.flush();
        if (!isMadeHere || autosave.unsaved(bitId)) return;
        // If this fails an empty row stays in the Library, and nothing is lost.
        await notebook.write((tx) => discardIfEmpty(tx, bitId)).catch(() => undefined);
      };
    },
    /** Stores all changes, and the bit itself if it is new, before a write that builds on them. */
    settle() {
      if (!isStored) change({}, []);
      return autosave.flush();
    },
    exists: () => isStored || isMadeHere,
    shownPage: () => (shownId === undefined ? undefined : pages.get(shownId)),
    write(pageKey: string, next: Writing) {
      const before = held.get(pageKey);
      if (!before) return;
      const { versionId } = before;
      held.set(pageKey, { versionId, writing: next });
      change({}, [{ id: versionId, text: { now: next, before: before.writing } }]);
      if (pages.get(versionId)?.key !== pageKey) turnPage(versionId, next);
      else pages.set(versionId, { key: pageKey, writing: next });
      publish();
    },
    draw(versionId: string, ink: InkChange) {
      drawings.draw(versionId, ink);
      change({}, [{ id: versionId, ink }]);
      publish();
    },
    editBit: (fields: BitFields) => changeAndShow(fields),
    editVersion: (id: string, fields: VersionChange['fields']) =>
      changeAndShow({}, [{ id, fields }]),
    showVersion(versionId: string) {
      shownId = versionId;
      if (bit) publish();
    },
    /** A rewrite starts from the same words, and its length is estimated afresh. */
    newVersion: () => copyShown((_shown, names) => ({ name: nextVersionName(names) })),
    duplicateVersion: () =>
      copyShown(({ name, targetSec }, names) => ({ name: copyName(name, names), targetSec })),
  };
}
