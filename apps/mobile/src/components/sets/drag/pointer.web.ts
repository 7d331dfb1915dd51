import { SLOP_PT } from './geometry';
import type * as native from './pointer';

/** A mouse drags with no hold, in any direction. The browser keeps a finger's scroll for itself. */
export const unheldPan: typeof native.unheldPan = (pan) => pan.minDistance(SLOP_PT);

let claimed = false;

export const claimPointer: typeof native.claimPointer = (onEscape) => {
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  claimed = true;
  window.addEventListener('click', (event) => event.stopPropagation(), options);
  window.addEventListener('contextmenu', (event) => event.preventDefault(), options);
  window.addEventListener('keydown', ({ key }) => key === 'Escape' && onEscape(), options);
  return () => {
    claimed = false;
    // The click that ends a drag comes just after the release.
    setTimeout(() => listening.abort());
  };
};

/** A browser lets a touch be kept from scrolling only by a listener that was there before it. */
export const watchPointers: typeof native.watchPointers = () => {
  const holdStill = (event: TouchEvent) => {
    if (claimed && event.cancelable) event.preventDefault();
  };
  document.addEventListener('touchmove', holdStill, { passive: false });
  return () => document.removeEventListener('touchmove', holdStill);
};
