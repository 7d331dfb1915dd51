import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createBit } from '@/services/material/createBit';
import { createStore } from '@/stores/store';
import { testDevice } from '@/test-utils/testDevice';
import { AppProviders } from '../AppProviders';
import { stateForPath } from '../navigation/links';
import { Navigation } from '../navigation/Navigation';
import { ALL_ROUTES } from '../routes';

const WINDOWS = { phone: { width: 390, height: 844 }, tablet: { width: 1180, height: 820 } };

/** One record for each param that a path can name, and something in Trash. */
function fillNotebook(tx) {
  const { bit, version } = createBit(tx, { title: 'Gate B' }, { body: 'It is a lifestyle.' });
  createBit(tx, { title: 'Hack premise', deleted: true }, {});
  const setId = tx.newId();
  tx.put('set', {
    id: setId,
    name: 'Tight five',
    targetSec: 300,
    entries: [{ type: 'bit', id: tx.newId(), bitId: bit.id, versionId: version.id }],
    bench: [],
    openerEntryId: null,
    closerEntryId: null,
    createdAt: tx.now,
    updatedAt: tx.now,
  });
  return { bitId: bit.id, setId };
}

describe.each(Object.keys(WINDOWS))('on a %s', (size) => {
  test.each(ALL_ROUTES.map(({ name, path }) => [name, path]))(
    'the %s screen draws its content',
    async (name, pattern) => {
      Dimensions.set({ window: { ...WINDOWS[size], scale: 2, fontScale: 1 } });
      const device = await testDevice();
      const ids = await device.notebook.write(fillNotebook);
      const path = pattern.replace(/:(\w+)/g, (_match, param) => ids[param]);
      expect(path).not.toContain('undefined');
      const state = stateForPath(`/${path}`);
      expect(JSON.stringify(state)).toContain(`"name":"${name}"`);

      render(
        <SafeAreaProvider>
          <AppProviders store={createStore(device)}>
            <Navigation initialState={state} />
          </AppProviders>
        </SafeAreaProvider>,
      );
      await waitFor(() => expect(screen.queryAllByLabelText('Loading')).toHaveLength(0), {
        timeout: 60_000,
      });
      await act(() => device.notebook.read(async () => {}));

      expect(screen.queryByTestId('crashed')).toBeNull();
      expect(screen.queryByText('This could not be loaded')).toBeNull();
      expect(screen.getAllByRole('button').length).toBeGreaterThan(0);
    },
  );
});
