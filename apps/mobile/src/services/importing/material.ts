import type { ImportSession } from '@notebook/domain/records/importSession';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { ImportProblem, type Progress } from './importProblem';
import { inSteps, partOf } from './inSteps';
import { pickedBytes } from './pickedBytes';

export const IMPORT_MAX_MB = 50;
export const IMPORT_MAX_BYTES = IMPORT_MAX_MB * 1024 * 1024;

/** What was chosen, as text: one for each file or page. */
export interface Material extends Pick<ImportSession, 'source' | 'fileNames'> {
  texts: string[];
  photoUris?: string[];
  /** Files and pages that were left out, while others could be read. */
  skipped?: ImportProblem[];
}

export async function readFiles(
  files: DocumentPickerAsset[],
  progress: Progress,
): Promise<Material> {
  if (files.reduce((total, { size = 0 }) => total + size, 0) > IMPORT_MAX_BYTES) {
    throw new ImportProblem('tooLarge');
  }
  const { decodeFile } = await import('./decodeFile');
  const texts: string[] = [];
  const fileNames: string[] = [];
  const skipped: ImportProblem[] = [];
  for (const [index, file] of files.entries()) {
    const ofFile = partOf(progress, index / files.length, (index + 1) / files.length);
    try {
      texts.push(await inSteps(decodeFile(file.name, await pickedBytes(file)), ofFile));
      fileNames.push(file.name);
    } catch (error) {
      if (!(error instanceof ImportProblem)) throw error;
      skipped.push(error);
    }
    ofFile.onProgress(1);
  }
  if (texts.length === 0) throw skipped[0];
  return { source: 'files', fileNames, texts, skipped };
}

export function pastedMaterial(text: string): Material {
  if (text.length > IMPORT_MAX_BYTES) throw new ImportProblem('tooLarge');
  return { source: 'paste', fileNames: [], texts: [text] };
}
