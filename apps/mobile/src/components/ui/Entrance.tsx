import { useEffect, useState } from 'react';
import { Animated, Easing, type ViewProps } from 'react-native';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { NATIVE_DRIVER } from './motion';

const ENTER_MS = 180;

interface EntranceProps extends ViewProps {
  /** Where it starts: below its place when positive, above when negative. */
  fromY?: number;
}

/** Slides into place once, on mount. */
export function Entrance({ fromY = 12, style, ...rest }: EntranceProps) {
  const still = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(still ? 0 : fromY));
  useEffect(() => {
    const slide = Animated.timing(translateY, {
      toValue: 0,
      duration: ENTER_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: NATIVE_DRIVER,
    });
    slide.start();
    return () => slide.stop();
  }, [translateY]);
  return <Animated.View {...rest} style={[style, { transform: [{ translateY }] }]} />;
}
