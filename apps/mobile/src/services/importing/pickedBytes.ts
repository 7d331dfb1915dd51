import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** The picker hands over a copy in the cache, which must not outlive the import. */
export async function pickedBytes({ uri }: DocumentPickerAsset): Promise<Uint8Array> {
  const copy = new File(uri);
  const bytes = await copy.bytes();
  copy.delete();
  return bytes;
}
