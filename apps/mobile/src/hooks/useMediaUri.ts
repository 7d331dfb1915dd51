import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/** Where a media file can be played from: undefined until known, null if it is not on this device. */
export function useMediaUri(name: string): string | null | undefined {
  const { media } = useServices();
  const [found, setFound] = useState<{ name: string; uri: string | null }>();
  useEffect(() => {
    let wanted = true;
    void media
      .size(name)
      .then((size) => (size === null ? null : media.uri(name)))
      .catch(() => null)
      .then((uri) => wanted && setFound({ name, uri }));
    return () => void (wanted = false);
  }, [media, name]);
  return found?.name === name ? found.uri : undefined;
}
