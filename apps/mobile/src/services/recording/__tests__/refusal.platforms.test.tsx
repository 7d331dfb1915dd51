import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderApp } from '@/test-utils/renderApp';

jest.mock('expo-audio', () => ({
  AudioQuality: {},
  IOSOutputFormat: {},
  requestRecordingPermissionsAsync: async () => ({ granted: false }),
}));
jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: false }) },
}));
jest.mock('react-native-video-trim', () => ({}));

test('a refused microphone or camera is named, with a way to the settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderApp({ url: '/recordings' });
  fireEvent.press(await screen.findByTestId('record-audio'));
  expect(await screen.findByTestId('record-trouble')).toHaveTextContent(/needs the microphone/);
  fireEvent.press(screen.getByTestId('record-video'));
  expect(await screen.findByTestId('record-trouble')).toHaveTextContent(
    /camera and the microphone/,
  );
  fireEvent.press(screen.getByText('Open Settings'));
  expect(openSettings).toHaveBeenCalled();
});
