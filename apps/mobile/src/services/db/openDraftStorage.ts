import { SQLiteStorage } from 'expo-sqlite/kv-store';
import type { DraftStorage } from '../drafts/draftStore';

/** A database of its own, so that a draft never waits for the notebook's writes. */
export function openDraftStorage(): DraftStorage {
  const storage = new SQLiteStorage('drafts.db');
  return {
    get: (key) => storage.getItemSync(key),
    set: (key, value) => storage.setItemSync(key, value),
    remove: (key) => storage.removeItemSync(key),
    keys: () => storage.getAllKeysSync(),
  };
}
