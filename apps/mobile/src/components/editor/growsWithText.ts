import type { TextStyle } from 'react-native';

/** A multiline input grows by itself on phones. This makes the browser's do the same. */
export const GROWS_WITH_TEXT = { fieldSizing: 'content' } as TextStyle;
