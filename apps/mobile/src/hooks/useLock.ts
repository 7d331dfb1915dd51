import { createContext, useContext } from 'react';

export interface Lock {
  /** `veiled` is for the app switcher: nothing shows, and nothing is asked on return. */
  cover: 'open' | 'veiled' | 'locked';
  /** The lock is on and the app is not in use, whether or not it has locked. */
  isAway: boolean;
  /** False from a locked launch until the first unlock. */
  wasOpened: boolean;
  /** Call it only once the device has confirmed its owner. */
  open(): void;
}

/** For what stands in front of the lock. */
export const NO_LOCK: Lock = { cover: 'open', isAway: false, wasOpened: true, open: () => {} };

export const LockContext = createContext(NO_LOCK);

export const useLock = () => useContext(LockContext);
