export type OfflineState = 'copying' | 'ready' | 'updateWaiting' | 'failed';

/** The copy of the app that lets it start with no server. */
export interface OfflineCopy {
  /** Null where the app is installed whole, as on a phone. */
  state(): OfflineState | null;
  subscribe(listener: () => void): () => void;
  /** Makes the copy, or looks for a newer one, once launch is over. */
  keep(): void;
  /** Switches to the update that is waiting, and reloads. Nothing else ever reloads. */
  update(): void;
}

export const offlineCopy: OfflineCopy = {
  state: () => null,
  subscribe: () => () => {},
  keep() {},
  update() {},
};
