import { useCallback, useEffect, useRef, useState } from 'react';
import { heldCaptures, holdCapture, saveCaptures, type Capture } from '@/services/material/capture';
import { useServices } from './useServices';

const RETRY_MS = 3_000;

/** Saves captured text, and goes on trying until it is stored, after a relaunch too. */
export function useCaptureQueue() {
  const services = useServices();
  const [waiting] = useState(() => new Set(heldCaptures(services)));
  const [failure, setFailure] = useState<{ error: unknown; captures: Capture[] } | null>(null);

  const lastTry = useRef(Promise.resolve(true));

  const saveWaiting = useCallback(async (): Promise<boolean> => {
    const captures = [...waiting];
    if (captures.length === 0) return true;
    return saveCaptures(services, captures).then(
      () => {
        captures.forEach((capture) => waiting.delete(capture));
        setFailure(null);
        return true;
      },
      (error: unknown) => {
        setFailure({ error, captures: [...waiting] });
        return false;
      },
    );
  }, [services, waiting]);

  // One try at a time, so that ideas saved during a slow write share the next one.
  const retry = useCallback(
    () => (lastTry.current = lastTry.current.then(saveWaiting)),
    [saveWaiting],
  );

  useEffect(() => void retry(), [retry]);
  useEffect(() => {
    if (!failure) return;
    const timer = setTimeout(retry, RETRY_MS);
    return () => clearTimeout(timer);
  }, [failure, retry]);

  /** The text is safe once this has been called. It gives the bit's id if the first try held. */
  async function save(text: string): Promise<string | null> {
    const capture = holdCapture(services, text);
    waiting.add(capture);
    return (await retry()) ? capture.bitId : null;
  }

  return { save, retry, failure };
}
