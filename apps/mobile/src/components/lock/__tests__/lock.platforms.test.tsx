import { fireEvent, screen } from '@testing-library/react-native';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { DEFAULT_SETTINGS, saveDeviceSettings } from '@/services/device/deviceSettings';
import { renderApp } from '@/test-utils/renderApp';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

test('a locked launch shows the notebook only once the device has confirmed its owner', async () => {
  await saveDeviceSettings({ ...DEFAULT_SETTINGS, lockEnabled: true });
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });
  await renderApp();
  await screen.findByTestId('lock-trouble');
  expect(screen.queryByTestId('capture-input')).not.toBeOnTheScreen();

  authenticateAsync.mockResolvedValue({ success: true });
  fireEvent.press(screen.getByTestId('unlock'));
  expect(await screen.findByTestId('capture-input')).toBeTruthy();
});
