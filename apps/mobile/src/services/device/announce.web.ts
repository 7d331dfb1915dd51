import type * as native from './announce';

/** Long enough to be read out; after that the words would only be clutter. */
const LINGER_MS = 3_000;

// A live region is only heard if it was on the page before its text.
const region = document.createElement('div');
region.setAttribute('aria-live', 'polite');
region.dataset.testid = 'announcements';
region.style.cssText =
  'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';
document.body.append(region);

export const announce: typeof native.announce = (message) => {
  const line = document.createElement('p');
  line.textContent = message;
  region.replaceChildren(line);
  setTimeout(() => line.remove(), LINGER_MS);
};
