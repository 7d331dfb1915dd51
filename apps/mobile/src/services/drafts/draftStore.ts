/**
 * Text that must outlive a closing page, which cannot wait for the database. Every call is
 * synchronous. It stays on this device, and is emptied when the library is erased.
 */
export interface DraftStore {
  get(key: string): string | null;
  /** False when the device has no room for it. */
  set(key: string, value: string): boolean;
  remove(key: string): void;
  keys(): string[];
}

/** What a platform lends the draft store. Its `set` may throw. */
export type DraftStorage = Omit<DraftStore, 'set'> & { set(key: string, value: string): unknown };

export function createDraftStore(storage: DraftStorage): DraftStore {
  return {
    ...storage,
    set(key, value) {
      try {
        storage.set(key, value);
        return true;
      } catch {
        // A draft is only a second copy. The save that follows it reports a full device.
        return false;
      }
    },
  };
}
