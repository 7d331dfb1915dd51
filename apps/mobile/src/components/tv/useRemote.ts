import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';
import { holdMenuKey } from './menuKey';

/** A TV moves the focus by itself. */
export const useArrowKeys: (rootId: string) => void = () => {};

/** Takes the Back key while `active`. The caller that became active last gets it. */
export function useBackKey(active: boolean, onBack: () => void): void {
  const back = useEffectEvent(onBack);
  useEffect(() => {
    if (!active) return;
    const release = holdMenuKey();
    const watch = BackHandler.addEventListener('hardwareBackPress', () => {
      back();
      return true;
    });
    return () => {
      watch.remove();
      release();
    };
  }, [active]);
}
