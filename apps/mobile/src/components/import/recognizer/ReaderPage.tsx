'use dom';

import { useEffect, useState } from 'react';
import { readPage } from '@/services/importing/tesseract';

export interface PageJob {
  /** Asked for rather than passed, since props cross on every render. */
  loadPhoto: () => Promise<string>;
  onProgress: (share: number) => Promise<void>;
  onRead: (text: string) => Promise<void>;
  onFailed: (cause: string) => Promise<void>;
}

/** Reads one photo in a web view, and draws nothing. */
export default function ReaderPage(props: PageJob) {
  const [job] = useState(props);
  useEffect(() => {
    const stop = new AbortController();
    const progress = { signal: stop.signal, onProgress: job.onProgress };
    job
      .loadPhoto()
      .then((photo) => readPage(photo, process.env.EXPO_BASE_URL ?? '', progress))
      .then(job.onRead, (error: unknown) => {
        if (!stop.signal.aborted) void job.onFailed(String(error));
      });
    return () => stop.abort();
  }, [job]);
  return null;
}
