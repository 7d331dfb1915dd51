import type { Progress } from './importProblem';

/** Reads a photo of a page on this device. A gap on the page comes back as two blank lines. */
export interface Recognizer {
  readText(photoUri: string, progress: Progress): Promise<string>;
}
