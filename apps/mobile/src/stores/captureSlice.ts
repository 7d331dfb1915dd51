import { createSlice } from '@reduxjs/toolkit';
import { rootReducer } from './rootReducer';

/** Lets a link or a key send the caret to the capture field, even before the Library is shown. */
const slice = createSlice({
  name: 'capture',
  initialState: { focusWanted: false },
  reducers: {
    captureFocusWanted: () => ({ focusWanted: true }),
    captureFocused: () => ({ focusWanted: false }),
  },
  selectors: { selectCaptureFocusWanted: (state) => state.focusWanted },
}).injectInto(rootReducer);

export const { captureFocusWanted, captureFocused } = slice.actions;
export const { selectCaptureFocusWanted } = slice.selectors;
