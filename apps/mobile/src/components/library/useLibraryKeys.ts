import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';
import type { LibraryKeys } from './libraryKeys';

export const HAS_SHORTCUTS: boolean = false;

/** A phone's one key is Android's Back, which ends selecting before it leaves the app. */
export function useLibraryKeys({ stopSelecting }: LibraryKeys): void {
  useFocusEffect(
    useCallback(() => {
      if (!stopSelecting) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        stopSelecting();
        return true;
      });
      return () => subscription.remove();
    }, [stopSelecting]),
  );
}
