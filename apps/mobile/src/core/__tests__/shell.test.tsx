import { findFocusedRoute } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Text } from 'react-native';
import { NewerDatabaseError, OpenElsewhereError } from '@/services/db/storageError';
import { renderApp } from '@/test-utils/renderApp';
import { testDevice } from '@/test-utils/testDevice';
import { App } from '../App';
import { ErrorBoundary } from '../ErrorBoundary';
import { pathForState, stateForPath, stateForTrail, trailOf } from '../navigation/links';
import { panesFor } from '../navigation/panes';

const { openServices } = jest.requireMock('@/services/openServices');

describe('links', () => {
  test.each(['/', '/settings', '/settings/trash', '/capture?text=Tom%20%26%20Jerry%20%231%3F'])(
    '%s leads to a screen whose address it is',
    (path) => expect(pathForState(stateForPath(path))).toBe(path),
  );

  test('text in a link arrives as it was written', () => {
    const text = '100% <b>true</b> & #1 / "really"?';
    const state = stateForPath(`/capture?text=${encodeURIComponent(text)}`);
    expect(findFocusedRoute(state).params).toEqual({ text });
  });

  test.each(['/nowhere', '/bits/%E0%A4%A'])('%s leads to no screen', (path) =>
    expect(stateForPath(path)).toBeUndefined(),
  );

  test('a trail of addresses gives back its stack, in the tab that it started from', () => {
    const trail = ['/sets', '/sets/five', '/bits/damp?versionId=b'];
    const state = stateForTrail(trail);
    expect(state.routes[0].state.routes[0].name).toBe('SetsTab');
    expect(trailOf(state)).toEqual(trail);
  });

  test.each([[[]], [['/bits/damp']], [['/sets', '/live']], [['/', '/capture?text=a', '/bits/b']]])(
    'the trail %j is not rebuilt',
    (trail) => expect(stateForTrail(trail)).toBeUndefined(),
  );

  test('Back from a deep link lands on its tab, and brings the tab bar back', async () => {
    await renderApp({ url: '/settings/trash' });
    await screen.findByText('Trash is empty');
    expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
    fireEvent.press(screen.getByRole('button', { name: 'Back' }));
    await screen.findByRole('tab', { name: 'Settings', selected: true });
    await screen.findByText('Speaking pace');
  });

  test('a link that arrives while the app runs opens above its own tab', async () => {
    await renderApp();
    const [, onLink] = Linking.addEventListener.mock.calls.findLast(([type]) => type === 'url');
    onLink({ url: 'comedyset://settings/trash' });
    await screen.findByText('Trash is empty');
    fireEvent.press(screen.getByRole('button', { name: 'Back' }));
    await screen.findByRole('tab', { name: 'Settings', selected: true });
  });
});

describe('when wide', () => {
  test('a list stays beside what it opens, and the current tab returns to its root', async () => {
    await renderApp({ url: '/settings', size: 'tablet' });
    fireEvent.press(await screen.findByTestId('open-trash'));
    await screen.findByText('Trash is empty');
    expect(screen.getByText('Speaking pace')).toBeVisible();
    fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
    await screen.findByText('Speaking pace');
    expect(screen.queryByText('Trash is empty')).not.toBeOnTheScreen();
  });

  test('a screen takes the room of the list when it asks, or below the width that it names', () => {
    const root = { nothingOpen: {} };
    expect(panesFor(root, undefined, 1280)).toBe('both');
    expect(panesFor({}, undefined, 1280)).toBe('list');
    expect(panesFor(root, { fullWidth: true }, 1920)).toBe('detail');
    expect(panesFor(root, { fullWidth: 1400 }, 1399)).toBe('detail');
    expect(panesFor(root, { fullWidth: 1400 }, 1400)).toBe('both');
  });
});

describe('start-up', () => {
  test.each([
    [new OpenElsewhereError(), 'Open in another tab', 'Use here', true],
    [new NewerDatabaseError(), 'This app is out of date', 'Try again', false],
    [new Error('database or disk is full'), 'This device is out of space', 'Try again', false],
    [new Error('SecurityError'), 'The notebook could not be opened', 'Try again', false],
  ])('names the cause of %p, and can open afterwards', async (error, title, action, takeOver) => {
    await renderApp({ url: '/settings' });
    screen.unmount();
    openServices.mockRejectedValueOnce(error).mockResolvedValue(await testDevice());
    render(<App />);
    await screen.findByText(title);
    fireEvent.press(screen.getByRole('button', { name: action }));
    await screen.findByText('Speaking pace');
    expect(openServices).toHaveBeenLastCalledWith(expect.objectContaining({ takeOver }));
  });
});

test('a screen that crashes says so, and can be tried again', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('Dropped the mic');
    return <Text>Back on</Text>;
  }
  render(
    <ErrorBoundary>
      <Fragile />
    </ErrorBoundary>,
  );
  expect(screen.getByText('Error: Dropped the mic')).toBeVisible();
  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('Back on')).toBeVisible();
  log.mockRestore();
});
