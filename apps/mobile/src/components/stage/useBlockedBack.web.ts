import type * as native from './useBlockedBack';

/** A browser's Back only moves the screens that lie under the stage. */
export const useBlockedBack: typeof native.useBlockedBack = () => {};
