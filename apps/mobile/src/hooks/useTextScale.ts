import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { PAGE_TEXT_SCALE } from '@/theme';

/** From here, things that stood side by side on a phone no longer fit. */
const LARGE_FROM_SCALE = 1.3;

export function onWindowChange(onChange: () => void) {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

export const textScale = () => Dimensions.get('window').fontScale * PAGE_TEXT_SCALE;

/** How much the user has enlarged text, for a width or height that has to grow with it. */
export const useTextScale = () => useSyncExternalStore(onWindowChange, textScale);

export const useIsTextLarge = () => useTextScale() >= LARGE_FROM_SCALE;
