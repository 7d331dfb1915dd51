import type { ReactNode } from 'react';
import type { Recognizer } from '@/services/importing/recognizer';

export interface RecognizerParts {
  recognizer: Recognizer;
  /** Must be mounted while the recognizer works. */
  host: ReactNode;
}
