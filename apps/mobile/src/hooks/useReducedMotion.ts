import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

// Asked once for the whole app, so that an animation knows the answer in its first frame.
let reduced = false;
const listeners = new Set<() => void>();

function update(value: boolean) {
  reduced = value;
  listeners.forEach((listener) => listener());
}

void AccessibilityInfo.isReduceMotionEnabled().then(update);
AccessibilityInfo.addEventListener('reduceMotionChanged', update);

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useReducedMotion = () => useSyncExternalStore(subscribe, () => reduced);
