import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '@/test-utils/renderApp';

jest.mock('expo-clipboard', () => ({ getStringAsync: async () => '1. joke\n2. joke\n---\njoke' }));

test('a paste previews as three, saves as two after a merge, and is undone after a relaunch', async () => {
  const app = await renderApp({ url: '/import' });
  fireEvent.press(await screen.findByTestId('import-paste'));
  await screen.findByText('Save 3 bits');
  fireEvent.press((await screen.findAllByTestId('piece-merge'))[0]!);
  fireEvent.press(await screen.findByText('Save 2 bits'));
  await waitFor(() => expect(screen.getAllByTestId('bit-row')).toHaveLength(2));

  await app.relaunch();
  fireEvent.press(await screen.findByTestId('import-undo'));
  await screen.findByText('Moved 2 bits to Trash.');
  await waitFor(() => expect(screen.queryAllByTestId('bit-row')).toHaveLength(0));
});
