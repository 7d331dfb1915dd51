import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { DEFAULT_SETTINGS, saveDeviceSettings } from '@/services/device/deviceSettings';
import { renderApp } from '@/test-utils/renderApp';
import { testDevice } from '@/test-utils/testDevice';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

test('a capture link leaves the microphone off until the app is unlocked', async () => {
  await saveDeviceSettings({ ...DEFAULT_SETTINGS, lockEnabled: true });
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });
  const device = await testDevice();
  const start = jest.spyOn(device.recorder, 'start').mockImplementation(() => {});
  await renderApp({ device, url: '/capture' });
  await screen.findByTestId('lock-trouble');
  await screen.findByTestId('capture-type', { includeHiddenElements: true });
  expect(start).not.toHaveBeenCalled();

  authenticateAsync.mockResolvedValue({ success: true });
  fireEvent.press(screen.getByTestId('unlock'));
  await waitFor(() => expect(start).toHaveBeenCalledTimes(1));
});
