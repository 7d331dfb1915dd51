import { useEffect, useState } from 'react';
import { FIRST_WINDOW } from '@/components/library/listWindow';
import { ALL_BITS } from '@/services/db/bitList';
import { storageFailureOf, type StorageFailure } from '@/services/db/storageError';
import { loadDeviceSettings, type DeviceSettings } from '@/services/device/deviceSettings';
import { openServices } from '@/services/openServices';
import { libraryApi } from '@/stores/libraryApi';
import { selectSettings, settingsChanged } from '@/stores/settingsSlice';
import { createStore, type AppStore } from '@/stores/store';

export type Startup =
  | { phase: 'opening' }
  | { phase: 'ready'; store: AppStore }
  | { phase: 'failed'; failure: StorageFailure; detail?: string };

/** Read while the screens are drawn. Labels go first, so that the rows are drawn only once. */
function prefetchLibrary({ dispatch }: AppStore) {
  dispatch(libraryApi.util.prefetch('labels', undefined));
  dispatch(libraryApi.util.prefetch('bitPage', { filter: ALL_BITS, ...FIRST_WINDOW }));
}

/** Opens the notebook, and again on `reopen`. The settings come first, to theme the wait. */
export function useStartup() {
  const [request, setRequest] = useState({ takeOver: false });
  const [startup, setStartup] = useState<Startup>({ phase: 'opening' });
  const [settings, setSettings] = useState<DeviceSettings | null>(null);

  useEffect(() => {
    let store: AppStore | undefined;
    let takenOver = false;
    function onTakenOver() {
      takenOver = true;
      if (store) setSettings(selectSettings(store.getState()));
      setStartup({ phase: 'failed', failure: 'openElsewhere' });
    }
    const loading = loadDeviceSettings();
    void loading.then(setSettings);
    Promise.all([openServices({ ...request, onTakenOver }), loading]).then(
      ([services, loaded]) => {
        if (takenOver) return;
        store = createStore(services);
        store.dispatch(settingsChanged(loaded));
        prefetchLibrary(store);
        setStartup({ phase: 'ready', store });
      },
      (error: unknown) =>
        setStartup({ phase: 'failed', failure: storageFailureOf(error), detail: String(error) }),
    );
  }, [request]);

  function reopen(takeOver: boolean) {
    setStartup({ phase: 'opening' });
    setRequest({ takeOver });
  }

  return { startup, settings, reopen };
}
