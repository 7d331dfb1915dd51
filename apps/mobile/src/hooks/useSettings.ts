import { useSelector } from 'react-redux';
import type { DeviceSettings } from '@/services/device/deviceSettings';
import { changeSettings, selectSettings } from '@/stores/settingsSlice';
import { useAttempt } from './useAttempt';
import { useAppDispatch } from './useServices';

/** This device's settings, and the way to change some of them. */
export function useSettings() {
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const change = (changes: Partial<DeviceSettings>) =>
    void attempt(() => dispatch(changeSettings(changes)));
  return [useSelector(selectSettings), change] as const;
}
