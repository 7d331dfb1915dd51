import { Platform } from 'react-native';

/** Browsers have no native driver, and warn when asked for it. */
export const NATIVE_DRIVER = Platform.OS !== 'web';
