import { screen, waitFor } from '@testing-library/react-native';
import { Skeleton } from '@/components/ui/Skeleton';
import { RouteScreen } from '@/core/navigation/RouteScreen';
import { ALL_ROUTES } from '@/core/routes';
import { createBit } from '@/services/material/createBit';
import { renderApp } from '@/test-utils/renderApp';
import { testDevice } from '@/test-utils/testDevice';

/** A record for each parameter that a route's path can name. */
const IDS = { bitId: 'the-bit', versionId: 'the-version', setId: 'the-set' };

async function deviceWithMaterial() {
  const device = await testDevice();
  await device.notebook.write((tx) => {
    const { bitId, versionId, setId } = IDS;
    tx.put('label', { id: 'gym', name: 'gym', color: 'gold' });
    createBit(
      tx,
      { id: bitId, labelIds: ['gym'] },
      { id: versionId, body: 'My gym sent a card. It says they miss me.' },
    );
    tx.put('set', {
      id: setId,
      name: 'Tight five',
      targetSec: 300,
      entries: [{ type: 'bit', id: 'entry', bitId, versionId }],
      bench: [],
      openerEntryId: null,
      closerEntryId: null,
      createdAt: tx.now,
      updatedAt: tx.now,
    });
  });
  return device;
}

// React reports here both its warnings and what an error boundary catches.
const errors = jest.spyOn(console, 'error');
beforeEach(() => errors.mockClear());

describe.each(['phone', 'tablet'])('on a %s', (size) => {
  test.each(ALL_ROUTES)('a link opens $name, which draws without error', async ({ name, path }) => {
    const url = `/${path.replace(/:(\w+)\??/g, (_, param) => IDS[param])}`;
    await renderApp({ device: await deviceWithMaterial(), url, size });

    const shown = screen
      .UNSAFE_getAllByType(RouteScreen)
      .find(({ props }) => props.route.name === name);
    expect(shown).toBeDefined();
    await waitFor(() => expect(shown.findAllByType(Skeleton)).toHaveLength(0));
    expect(errors).not.toHaveBeenCalled();
  });
});
