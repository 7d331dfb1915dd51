import type { DraftStorage } from '../drafts/draftStore';

/** Settings share the origin's localStorage. */
const PREFIX = 'draft:';

export function openDraftStorage(): DraftStorage {
  return {
    get: (key) => localStorage.getItem(PREFIX + key),
    set: (key, value) => localStorage.setItem(PREFIX + key, value),
    remove: (key) => localStorage.removeItem(PREFIX + key),
    keys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(PREFIX))
        .map((key) => key.slice(PREFIX.length)),
  };
}
