import { useIsFocused } from '@react-navigation/native';
import { createContext, useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useRequiredContext } from './useRequiredContext';

/** Moves toasts to the foot of the window, above this height, and returns the way to stop. */
export const ToastFloorContext = createContext<((heightPt: number) => () => void) | null>(null);

/** For a screen whose header a toast must not cover. Give the result to its footer's `onLayout`. */
export function useToastsAbove() {
  const raise = useRequiredContext(ToastFloorContext, 'FeedbackProvider');
  const showing = useIsFocused();
  const [height, setHeight] = useState(0);
  useEffect(() => (showing ? raise(height) : undefined), [height, raise, showing]);
  return ({ nativeEvent }: LayoutChangeEvent) => setHeight(nativeEvent.layout.height);
}
