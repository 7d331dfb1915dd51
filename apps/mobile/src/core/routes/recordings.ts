import type { Route } from './route';

export const RECORDINGS_ROUTE: Route = {
  name: 'Recordings',
  path: 'recordings',
  title: 'recordings:title',
  screen: {
    load: () =>
      import('@/components/screens/RecordingsScreen').then((file) => file.RecordingsScreen),
  },
};

/** The player opens on whichever tab is showing: from a show, a practice or a search. */
export const PLAYER_ROUTE: Route = {
  name: 'Recording',
  path: 'recordings/:recordingId',
  title: 'recordings:one',
  screen: {
    load: () => import('@/components/screens/RecordingScreen').then((file) => file.RecordingScreen),
  },
};
