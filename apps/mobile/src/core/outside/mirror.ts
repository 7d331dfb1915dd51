import type { Kind } from '@notebook/domain/records/kinds';
import { File, Paths } from 'expo-file-system';
import { AppState, Platform } from 'react-native';
import { recordingFigures, recordingName } from '@/components/recordings/recordingText';
import type { DeviceSettings } from '@/services/device/deviceSettings';
import { readCarList } from '@/services/outside/carList';
import { readGlance } from '@/services/outside/glance';
import { isOn } from '@/services/outside/switches';
import { receiveDelivery } from '@/services/outside/watchDeliveries';
import { readWatchPlans } from '@/services/outside/watchPlans';
import type { Services } from '@/services/services';
import type { Attempt } from './listen';

/** Longer than a pause in typing, since every autosave changes a set's length. */
const SETTLE_MS = 3_000;
const SHOWN_KINDS: Kind[] = ['set', 'bit', 'version', 'pace', 'recording'];

let lastRound: Promise<unknown> = Promise.resolve();

/** Keeps the widgets, the watch and the car in step with the notebook. Returns the way to stop. */
export async function mirror(
  services: Services,
  settings: Pick<DeviceSettings, 'lockEnabled' | 'cueSec'>,
  attempt: Attempt,
): Promise<() => void> {
  const { notebook } = services;
  const jobs: (() => Promise<void>)[] = [];
  const stops: (() => void)[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refresh() {
    clearTimeout(timer);
    for (const job of jobs) lastRound = lastRound.then(() => attempt(job));
  }

  function refreshSoon() {
    clearTimeout(timer);
    timer = setTimeout(refresh, SETTLE_MS);
  }

  if (isOn('widgets')) {
    const { showGlance } = await import('@/services/outside/widgets');
    jobs.push(async () =>
      showGlance(await notebook.read((db) => readGlance(db, settings.lockEnabled))),
    );
  }
  if (isOn('watch') && Platform.OS === 'ios') {
    const watch = await import('@/services/outside/watch');
    stops.push(...watch.onWatchNews(refreshSoon));
    jobs.push(
      async () => watch.sendPlans(await notebook.read((db) => readWatchPlans(db, settings))),
      async () => {
        for (const delivery of watch.waitingDeliveries()) await receiveDelivery(notebook, delivery);
      },
    );
  }
  if (isOn('car')) {
    jobs.push(async () => {
      const list = await readCarList(services, settings.lockEnabled, (row) => ({
        title: recordingName(row),
        detail: recordingFigures(row),
      }));
      new File(Paths.document, 'car.json').write(JSON.stringify(list));
    });
  }

  if (jobs.length > 0) {
    const appState = AppState.addEventListener('change', refresh);
    stops.push(
      () => appState.remove(),
      notebook.onChange(
        (kinds) => kinds.some((kind) => SHOWN_KINDS.includes(kind)) && refreshSoon(),
      ),
    );
    // Hiding cannot wait. Showing can, and so stays out of the launch.
    if (settings.lockEnabled) refresh();
    refreshSoon();
  }
  return () => {
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
}
