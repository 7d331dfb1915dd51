import type { ViewStyle } from 'react-native';

/** For a screen that stays mounted while something else shows. */
export const OUT_OF_SIGHT: ViewStyle = { opacity: 0, pointerEvents: 'none' };
