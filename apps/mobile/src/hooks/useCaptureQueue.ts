import { useCallback, useEffect, useState } from 'react';
import { heldCaptures, holdCapture, saveCaptures, type Capture } from '@/services/material/capture';
import { useServices } from './useServices';

const RETRY_MS = 3_000;

/** Saves captured text, and goes on trying until it is stored, after a relaunch too. */
export function useCaptureQueue() {
  const services = useServices();
  const [waiting] = useState(() => new Set(heldCaptures(services)));
  const [failure, setFailure] = useState<{ error: unknown; captures: Capture[] } | null>(null);

  const retry = useCallback(async (): Promise<boolean> => {
    const captures = [...waiting];
    if (captures.length === 0) return true;
    return saveCaptures(services, captures).then(
      () => {
        captures.forEach((capture) => waiting.delete(capture));
        setFailure(null);
        return true;
      },
      (error: unknown) => {
        setFailure(waiting.size > 0 ? { error, captures: [...waiting] } : null);
        return false;
      },
    );
  }, [services, waiting]);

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
