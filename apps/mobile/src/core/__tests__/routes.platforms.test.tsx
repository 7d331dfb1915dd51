import { bitEntry } from '@notebook/domain/sets/arrange';
import { newRecording } from '@notebook/domain/records/recording';
import { screen, waitFor } from '@testing-library/react-native';
import { performedOf } from '@notebook/domain/shows/snapshot';
import { createBit } from '@/services/material/createBit';
import { createSet } from '@/services/sets/writeSet';
import { createBooker, createVenue } from '@/services/shows/venues';
import { renderApp } from '@/test-utils/renderApp';
import { testDevice } from '@/test-utils/testDevice';
import { RouteScreen } from '../navigation/RouteScreen';
import { ALL_ROUTES } from '../routes';

/** One record for each param that a path can name, and something in Trash. */
function fillNotebook(tx) {
  const { bit, version } = createBit(tx, { title: 'Gate B' }, { body: 'It is a lifestyle.' });
  tx.put('bit', { ...createBit(tx, { title: 'Hack premise' }, {}).bit, deleted: true });
  const entries = [bitEntry(tx.newId(), bit.id, version.id)];
  const setId = createSet(tx, { name: 'Tight five', entries }).id;
  const venueId = createVenue(tx, 'The Cellar');
  const snapshot = [performedOf({ id: 'told', title: 'Gate B', seconds: 2, writing: version })];
  tx.put('show', { id: 'show', date: '2027-01-05', venueId, notes: '', snapshot, createdAt: 1 });
  const step = { bitId: bit.id, versionId: version.id, title: 'Gate B', plannedSec: 60 };
  tx.put('practice', {
    id: 'run',
    setId,
    bitId: null,
    title: 'Tight five',
    targetSec: 300,
    startedAt: tx.now,
    segments: [{ ...step, actualSec: 70, interrupted: false }],
    recordingIds: [],
  });
  tx.put(
    'recording',
    newRecording({
      id: 'take',
      kind: 'video',
      file: 'take.mov',
      durationMs: 9_000,
      source: 'show',
      createdAt: 1,
    }),
  );
  return {
    recordingId: 'take',
    as: 'set',
    itemId: setId,
    shareId: 'unknown',
    runId: 'run',
    showId: 'show',
    venueId,
    bookerId: createBooker(tx, 'Booker'),
    bitId: bit.id,
    setId,
  };
}

describe.each(['phone', 'tablet'])('on a %s', (size) => {
  test.each(ALL_ROUTES.map(({ name, path }) => [name, path]))(
    'a link opens the %s screen, which draws its content',
    async (name, pattern) => {
      const device = await testDevice();
      const ids = await device.notebook.write(fillNotebook);
      const url = `/${pattern.replace(/:(\w+)/g, (_match, param) => ids[param])}`;
      expect(url).not.toContain('undefined');

      await renderApp({ device, url, size });
      await waitFor(() => expect(screen.queryAllByLabelText('Loading')).toHaveLength(0));

      const drawn = screen.UNSAFE_getAllByType(RouteScreen).map(({ props }) => props.route.name);
      expect(drawn).toContain(name);
      const failures = screen.queryAllByText(/Something went wrong|could not be loaded/);
      expect(failures.map(({ props }) => props.children)).toEqual([]);
      expect(screen.getAllByRole('button').length).toBeGreaterThan(0);
    },
  );
});
