import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import type * as shared from './secureWindow';

export const setWindowSecure: typeof shared.setWindowSecure = (secure) =>
  secure ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
