import { combineSlices } from '@reduxjs/toolkit';
import { notebookApi } from './notebookApi';

/** Each slice adds itself with `injectInto`, so that it loads with the screens that use it. */
export const rootReducer = combineSlices(notebookApi);
