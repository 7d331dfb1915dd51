import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '@/test-utils/renderApp';

test('a relaunch finds what the notebook and the device were told', async () => {
  const app = await renderApp({ url: '/settings' });
  const pace = await screen.findByTestId('pace-input');
  fireEvent.changeText(pace, '120');
  fireEvent(pace, 'blur');
  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  await app.relaunch('/settings');
  expect(await screen.findByDisplayValue('120')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});
