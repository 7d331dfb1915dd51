import type { KeyboardEvent } from 'react';
import type * as native from './pressKeys';

const STEPS: Record<string, number> = { ArrowRight: 1, ArrowDown: 1, ArrowLeft: -1, ArrowUp: -1 };

function focusNeighbour(from: HTMLElement, step: number) {
  const group = from.closest('[role=radiogroup],[role=tablist],[role=menu]');
  const role = from.getAttribute('role');
  const peers = [...(group?.querySelectorAll<HTMLElement>(`[role=${role}]`) ?? [])];
  const next = peers.at((peers.indexOf(from) + step) % peers.length);
  next?.focus();
  return next !== undefined;
}

/** react-native-web gives Space to buttons only, and arrows to nothing. */
export const pressKeys: typeof native.pressKeys = (role, press) =>
  role === 'button'
    ? null
    : {
        onKeyDown(event: KeyboardEvent<HTMLElement>) {
          if (event.target !== event.currentTarget) return;
          const step = STEPS[event.key];
          if (event.key === ' ') {
            event.preventDefault();
            if (!event.repeat) press();
          } else if (step && focusNeighbour(event.currentTarget, step)) {
            event.preventDefault();
          }
        },
      };
