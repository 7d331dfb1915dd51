import { Platform } from 'react-native';

/**
 * Props for a row of a long list that positions nothing absolutely. A browser otherwise keeps a
 * paint layer for each view in it, and visits them all for every frame and pointer move. The rule
 * that it switches on is in public/index.html.
 */
export const FLAT = Platform.select({ web: { dataSet: { flat: '' } } });
