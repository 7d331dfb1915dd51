import type * as onPhones from './lastTrail';
import { stateForTrail, trailOf } from './links';

// An address names one screen. What led to it is kept for as long as the browser's tab lives.
const KEY = 'trail';

export const keepTrail: typeof onPhones.keepTrail = (state) => {
  try {
    sessionStorage.setItem(KEY, JSON.stringify(state ? trailOf(state) : []));
  } catch {
    // With storage full or refused, a reload opens the address like any other link.
  }
};

export const stateBeforeReload: typeof onPhones.stateBeforeReload = () => {
  try {
    const trail = JSON.parse(sessionStorage.getItem(KEY) ?? '[]') as string[];
    return trail.at(-1) === location.pathname + location.search ? stateForTrail(trail) : undefined;
  } catch {
    return undefined;
  }
};
