import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Android's Back does nothing while the caller is mounted. */
export function useBlockedBack(): void {
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => back.remove();
  }, []);
}
