export type Append = (bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
/** Hands over a file's bytes in order, waiting for each `append`. */
export type Fill = (append: Append) => Promise<void>;

/**
 * Recordings and other files, under the relative names that `mediaName` allows. Code of one
 * platform gets at a file itself through `mediaFile` in openMediaStore.ts or its web twin.
 */
export interface MediaStore {
  /** In bytes, or null when the file is not on this device. */
  size(name: string): Promise<number | null>;
  /** The bytes from `start` up to `end`, or to the end of the file if that comes first. */
  read(name: string, start: number, end: number): Promise<Uint8Array<ArrayBuffer>>;
  /** The file appears whole once `fill` is done. If it throws, what was there stays. */
  write(name: string, fill: Fill): Promise<void>;
  /** A file that is not there is no failure. */
  remove(name: string): Promise<void>;
  list(): Promise<string[]>;
  /** For a player or `shareFile`. It is good for this launch only, so never store it. */
  uri(name: string): Promise<string>;
  /** Working copies stay until the next launch: an export may still be on its way out. */
  clear(): Promise<void>;
}

export type OpenMediaStore = () => Promise<MediaStore>;
