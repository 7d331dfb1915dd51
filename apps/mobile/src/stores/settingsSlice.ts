import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  DEFAULT_SETTINGS,
  saveDeviceSettings,
  type DeviceSettings,
} from '@/services/device/deviceSettings';
import { rootReducer } from './rootReducer';
import type { AppDispatch, RootState } from './store';

const slice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<DeviceSettings>>) => ({
      ...state,
      ...payload,
    }),
  },
}).injectInto(rootReducer);

export const { settingsChanged } = slice.actions;
export const selectSettings = (state: RootState & { settings?: DeviceSettings }) =>
  slice.selectSlice(state);

/** Shows the change at once, and rejects if it could not be kept. */
export const changeSettings =
  (changes: Partial<DeviceSettings>) => (dispatch: AppDispatch, getState: () => RootState) => {
    dispatch(settingsChanged(changes));
    return saveDeviceSettings(selectSettings(getState()));
  };
