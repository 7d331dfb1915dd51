import { fireEvent, screen } from '@testing-library/react-native';
import { setAlternateAppIcon } from 'expo-alternate-app-icons';
import { renderApp } from '@/test-utils/renderApp';
import APP_ICONS from '../../../../config/appIcons.json';

test('each built icon can be chosen, and a refusal is shown and changes nothing', async () => {
  await renderApp({ url: '/settings' });
  for (const name of [...Object.keys(APP_ICONS), 'Night']) {
    fireEvent.press(await screen.findByRole('radio', { name }));
    await screen.findByRole('radio', { name, checked: true });
    expect(setAlternateAppIcon).toHaveBeenLastCalledWith(name === 'Night' ? null : name);
  }
  setAlternateAppIcon.mockRejectedValueOnce(new Error('The launcher refused'));
  fireEvent.press(screen.getByRole('radio', { name: 'Paper' }));
  await screen.findByText(/The launcher refused/);
  expect(screen.getByRole('radio', { name: 'Night' })).toBeChecked();
});
