import type { Ref } from 'react';
import type { View, ViewProps } from 'react-native';

/** Props that make a view report its height whenever it changes. */
export const heightProps = (
  onHeight: (height: number) => void,
): ViewProps & { ref?: Ref<View> } => ({
  onLayout: ({ nativeEvent }) => onHeight(nativeEvent.layout.height),
});
