import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { scratchFolder } from '../media/openMediaStore';
import { safeFileName } from './safeFileName';

export interface SharedFile {
  /** A `file:` address on a phone, a `blob:` address in a browser. */
  uri: string;
  /** What the receiver sees, with its extension. It may hold the user's own words. */
  name: string;
  mimeType: string;
}

/** Hands a file to the share sheet. Backing out of the sheet is no failure. */
export type ShareFile = (file: SharedFile) => Promise<void>;

export const shareFile: ShareFile = async ({ uri, name, mimeType }) => {
  const source = new File(uri);
  const shownName = safeFileName(name);
  // The sheet shows a file under its own name.
  const shared = source.name === shownName ? source : new File(scratchFolder(), shownName);
  if (shared !== source) await source.copy(shared);
  await shareAsync(shared.uri, { mimeType });
};
