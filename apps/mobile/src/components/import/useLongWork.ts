import { useEffect, useRef, useState } from 'react';
import type { Progress } from '@/services/importing/importProblem';

/** Runs one job at a time. `share` is null between jobs. */
export function useLongWork() {
  const [share, setShare] = useState<number | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  /** Gives undefined for a job that was cancelled, or that another was in the way of. */
  async function run<T>(job: (progress: Progress) => Promise<T>): Promise<T | undefined> {
    if (running.current) return;
    const { signal } = (running.current = new AbortController());
    setShare(0);
    try {
      return await job({ signal, onProgress: (done) => !signal.aborted && setShare(done) });
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      running.current = null;
      setShare(null);
    }
  }
  return { share, run, cancel: () => running.current?.abort() };
}
