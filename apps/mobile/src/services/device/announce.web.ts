import type * as native from './announce';
import { audibleRegion, makeLiveRegion } from './liveRegion.web';

/** Long enough to be read out; after that the words would only be clutter. */
const LINGER_MS = 3_000;

// A live region is only heard if it was on the page before its text.
const pageRegion = document.createElement('div');
makeLiveRegion(pageRegion);
document.body.prepend(pageRegion);

export const announce: typeof native.announce = (message) => {
  const line = document.createElement('p');
  line.textContent = message;
  // Later, since the press that speaks may also be closing its sheet.
  setTimeout(() => audibleRegion()?.replaceChildren(line));
  setTimeout(() => line.remove(), LINGER_MS);
};
