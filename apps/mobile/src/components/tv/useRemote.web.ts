import { useEffect, useEffectEvent } from 'react';
import { nearestIndex, type Direction } from './nearest';
import type * as native from './useRemote';

const ARROWS: Record<string, Direction> = {
  ArrowUp: 'up',
  ArrowDown: 'down',
  ArrowLeft: 'left',
  ArrowRight: 'right',
};
const BACK_KEYS = ['Escape', 'Backspace', 'GoBack', 'BrowserBack'];
const STOPS = 'button, [tabindex="0"]';

const isForDialog = ({ target }: KeyboardEvent) => !!(target as Element).closest('dialog');

export const useArrowKeys: typeof native.useArrowKeys = (rootId) =>
  useEffect(() => {
    function onKeyDown(event: KeyboardEvent) {
      const direction = ARROWS[event.key];
      const root = document.getElementById(rootId);
      if (!direction || event.altKey || !root?.offsetParent || isForDialog(event)) return;
      event.preventDefault();
      const stops = [...root.querySelectorAll<HTMLElement>(STOPS)];
      const from = stops.find((stop) => stop === document.activeElement);
      const boxes = stops.map((stop) => stop.getBoundingClientRect());
      const next = stops[from ? nearestIndex(from.getBoundingClientRect(), boxes, direction) : 0];
      next?.focus({ preventScroll: true });
      next?.scrollIntoView({ block: 'nearest' });
    }
    document.addEventListener('keydown', onKeyDown);
    return () => document.removeEventListener('keydown', onKeyDown);
  }, [rootId]);

const takers: object[] = [];

export const useBackKey: typeof native.useBackKey = (active, onBack) => {
  const back = useEffectEvent(onBack);
  useEffect(() => {
    if (!active) return;
    function onKeyDown(event: KeyboardEvent) {
      if (takers.at(-1) !== onKeyDown || !BACK_KEYS.includes(event.key) || isForDialog(event))
        return;
      event.preventDefault();
      back();
    }
    takers.push(onKeyDown);
    document.addEventListener('keydown', onKeyDown);
    return () => {
      takers.splice(takers.indexOf(onKeyDown), 1);
      document.removeEventListener('keydown', onKeyDown);
    };
  }, [active]);
};
