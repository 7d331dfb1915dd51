import { useEffect, useState } from 'react';
import { useSyncStatus } from './useCloud';
import { useServices } from './useServices';

/** Where a media file can be played from: undefined until known, null if it is not on this device. */
export function useMediaUri(name: string): string | null | undefined {
  const { media } = useServices();
  const [found, setFound] = useState<{ name: string; uri: string | null }>();
  // A round of sync may bring the file.
  const syncedAt = useSyncStatus().last?.at;
  useEffect(() => {
    let wanted = true;
    void media
      .size(name)
      .then((size) => (size === null ? null : media.uri(name)))
      .catch(() => null)
      .then((uri) => wanted && setFound({ name, uri }));
    return () => void (wanted = false);
  }, [media, name, syncedAt]);
  return found?.name === name ? found.uri : undefined;
}
