import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { ImportProblem, stopIfCancelled, type Progress } from './importProblem';
import { partOf } from './inSteps';
import { IMPORT_MAX_BYTES, type Material } from './material';
import type { Recognizer } from './recognizer';

export type PhotoSource = 'library' | 'camera';

/** Empty when the user backs out. */
export async function pickPhotos(source: PhotoSource): Promise<string[]> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    throw new ImportProblem('camera');
  }
  const { assets } = await (source === 'camera'
    ? launchCameraAsync()
    : launchImageLibraryAsync({ allowsMultipleSelection: true, orderedSelection: true }));
  if (assets?.some(({ fileSize = 0 }) => fileSize > IMPORT_MAX_BYTES)) {
    throw new ImportProblem('tooLarge');
  }
  return assets?.map(({ uri }) => uri) ?? [];
}

export async function readPhotos(
  recognizer: Recognizer,
  photoUris: string[],
  progress: Progress,
): Promise<Material> {
  const texts: string[] = [];
  const skipped: ImportProblem[] = [];
  for (const [index, uri] of photoUris.entries()) {
    const ofPage = partOf(progress, index / photoUris.length, (index + 1) / photoUris.length);
    const text = await recognizer.readText(uri, ofPage);
    stopIfCancelled(progress.signal);
    ofPage.onProgress(1);
    if (text.trim()) texts.push(text);
    else skipped.push(new ImportProblem('nothingRecognised', `${index + 1}`));
  }
  if (texts.length === 0) throw skipped[0];
  return { source: 'photos', fileNames: [], texts, photoUris, skipped };
}
