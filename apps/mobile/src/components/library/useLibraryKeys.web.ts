import { useEffect, useEffectEvent } from 'react';
import { actionOf } from './libraryKeys';
import type * as native from './useLibraryKeys';

export const HAS_SHORTCUTS: typeof native.HAS_SHORTCUTS = true;

const ROW_ID = 'library-list-';
const ROW = `[id^="${ROW_ID}"]`;
/** These move through their own choices with the arrow keys. */
const OWNS_ARROWS = '[role=radio],[role=tab],[role=menuitem]';

const indexOf = (row: Element) => Number(row.id.slice(ROW_ID.length));

/** The row beside the focused or open one, or else the first in view. */
function rowToFocus(from: Element, step: number): Element | null | undefined {
  const open =
    from.id === 'library-search' ? null : document.querySelector(`${ROW} [aria-current=true]`);
  const current = from.closest(ROW) ?? open?.closest(ROW);
  if (current) return document.getElementById(ROW_ID + (indexOf(current) + step));
  const top = document.getElementById('library-search')?.getBoundingClientRect().bottom ?? 0;
  return [...document.querySelectorAll(ROW)]
    .filter((row) => row.getBoundingClientRect().top >= top)
    .sort((a, b) => indexOf(a) - indexOf(b))[0];
}

export const useLibraryKeys: typeof native.useLibraryKeys = (keys) => {
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const search = document.getElementById('library-search');
    const covered =
      !search?.offsetParent ||
      getComputedStyle(search).visibility === 'hidden' ||
      document.querySelector('[aria-modal=true]');
    const { target } = event;
    if (covered || !(target instanceof HTMLElement)) return;
    const typing = target.isContentEditable || target.matches('input,textarea');
    const action = actionOf(event, target === search ? 'search' : typing ? 'field' : 'nowhere');

    if (action === 'next' || action === 'previous') {
      if (target.closest(OWNS_ARROWS)) return;
      const row = rowToFocus(target, action === 'next' ? 1 : -1)?.querySelector<HTMLElement>(
        '[data-testid=bit-row]',
      );
      row?.focus({ preventScroll: true });
      row?.scrollIntoView({ block: 'nearest' });
      if (keys.opensRows()) row?.click();
    } else if (action === 'leave') {
      if (typing) target.blur();
      else keys.stopSelecting?.();
    } else if (action === 'capture') {
      document.getElementById('capture-input')?.focus();
    } else if (action && !event.repeat) {
      keys[action]();
    }
    if (action) event.preventDefault();
  });

  useEffect(() => {
    const listener = (event: KeyboardEvent) => onKeyDown(event);
    // On the way down, since react-native-web's fields stop their keys from bubbling.
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, []);
};
