import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** Whether a phone's on-screen keyboard is showing. A browser never says so. */
export function useIsKeyboardUp(): boolean {
  const [isUp, setIsUp] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsUp(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsUp(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isUp;
}
