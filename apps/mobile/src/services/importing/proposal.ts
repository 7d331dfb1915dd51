import { splitInSteps, type Piece } from '@notebook/domain/importing/split';
import { ImportProblem, type Progress } from './importProblem';
import { inSteps, partOf } from './inSteps';
import type { Material } from './material';

/** The part of the progress bar that reading takes. Splitting takes the rest. */
const READING_SHARE = 0.75;

export type ReadMaterial = (progress: Progress) => Promise<Material>;

export interface Proposal {
  material: Material;
  firstPieces: Piece[];
}

/** Throws when there is nothing to review. */
export async function propose(read: ReadMaterial, progress: Progress): Promise<Proposal> {
  const material = await read(partOf(progress, 0, READING_SHARE));
  const splitting = splitInSteps(material.texts);
  const firstPieces = await inSteps(splitting, partOf(progress, READING_SHARE, 1));
  if (firstPieces.length === 0) throw new ImportProblem('noText');
  return { material, firstPieces };
}
