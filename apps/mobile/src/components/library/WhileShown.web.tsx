import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { flushSync } from 'react-dom';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '@/hooks/useIsWide';
import type * as native from './WhileShown';

/** On a covered screen every row measures zero, which would wreck a FlashList's layout. */
export const WhileShown: typeof native.WhileShown = ({ children }) => {
  const box = useRef<View>(null);
  const [hasRoom, setHasRoom] = useState(true);
  // Known sooner than any measurement: the list can be redrawn in the commit that covers it.
  const focused = useIsFocused();
  const wide = useIsWide();

  useEffect(() => {
    const element = box.current as unknown as HTMLElement;
    const observer = new ResizeObserver(() => flushSync(() => setHasRoom(element.clientWidth > 0)));
    observer.observe(element);
    return () => observer.disconnect();
  }, []);

  return (
    <View ref={box} style={styles.fill}>
      {hasRoom && (focused || wide) && children}
    </View>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });
