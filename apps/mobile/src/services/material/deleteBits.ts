import type { Notebook, Undo } from '../db/notebook';
import type { Reader } from '../db/reader';

/** The names of the sets that hold any of the bits, on the bench too. */
export async function namesOfSetsUsing(db: Reader, bitIds: string[]): Promise<string[]> {
  return (await db.referring('set', bitIds)).map(({ name }) => name).sort();
}

/** Moves bits to Trash. Their versions and set entries stay as they are, ready for a restore. */
export const deleteBits = (notebook: Notebook, bitIds: string[]): Promise<Undo> =>
  notebook.undoable((tx) => tx.patch('bit', bitIds, { deleted: true }));
