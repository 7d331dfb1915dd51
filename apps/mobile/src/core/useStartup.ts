import { useEffect, useState } from 'react';
import { storageFailureOf, type StorageFailure } from '@/services/db/storageError';
import { loadDeviceSettings, type DeviceSettings } from '@/services/device/deviceSettings';
import { openServices } from '@/services/openServices';
import { selectSettings, settingsChanged } from '@/stores/settingsSlice';
import { createStore, type AppStore } from '@/stores/store';

export type Startup =
  | { phase: 'opening' }
  | { phase: 'ready'; store: AppStore }
  | { phase: 'failed'; failure: StorageFailure; detail?: string };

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
