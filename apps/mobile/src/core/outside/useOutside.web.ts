import type * as phone from './useOutside';

/** A browser has no widgets, shortcuts, watch or car. */
export const useOutside: typeof phone.useOutside = () => {};
