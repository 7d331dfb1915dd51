import { wouldBeCircular } from '@notebook/domain/callbacks/circular';
import { shownVersion } from '@notebook/domain/versions/shownVersion';
import { isBlank } from '@notebook/domain/writing/writing';
import type { Transaction } from '../db/transaction';

/**
 * Moves a version to Trash, unless it is the last. Its sets go on naming it: they warn that the
 * active one stands in, and get it back when it is restored.
 */
export async function deleteVersion(tx: Transaction, versionId: string): Promise<void> {
  const version = await tx.get('version', versionId);
  const bit = version && (await tx.get('bit', version.bitId));
  if (!bit) return;
  const others = (await tx.referring('version', [bit.id])).filter(({ id }) => id !== versionId);
  const active = shownVersion(bit, others);
  if (!active) return;
  tx.put('version', { ...version, deleted: true });
  tx.put('bit', { ...bit, activeVersionId: active.id });
}

/** Names the bit that this one calls back to. False, with nothing changed, if that is circular. */
export async function setCallback(
  tx: Transaction,
  bitId: string,
  setupId: string | null,
): Promise<boolean> {
  // Bits in Trash count too: restoring one must not close a loop.
  const setupOf = async (id: string) => (await tx.get('bit', id))?.callbackToBitId ?? null;
  if (setupId !== null && (await wouldBeCircular(bitId, setupId, setupOf))) return false;
  await tx.patch('bit', [bitId], { callbackToBitId: setupId });
  return true;
}

/** A new bit whose only text was typed and rubbed out again leaves no empty row behind. */
export async function discardIfEmpty(tx: Transaction, bitId: string): Promise<void> {
  const bit = await tx.get('bit', bitId);
  if (!bit || (bit.title + bit.cue + bit.notes).trim() !== '') return;
  if (bit.labelIds.length > 0 || bit.callbackToBitId !== null) return;
  const [version, ...others] = await tx.referring('version', [bitId], { withDeleted: true });
  if (!version || others.length > 0 || !isBlank(version) || version.targetSec !== null) return;
  if ((await tx.referring('set', [bitId], { withDeleted: true })).length > 0) return;
  const drawing = await tx.get('drawing', version.id);
  if (drawing?.strokes.length) return;
  if (drawing) tx.destroy('drawing', drawing.id);
  tx.destroy('version', version.id);
  tx.destroy('bit', bitId);
}
