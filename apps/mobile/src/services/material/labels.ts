import {
  cleanLabelName,
  findLabel,
  labelKey,
  nextLabelColor,
} from '@notebook/domain/labels/labelName';
import type { Label } from '@notebook/domain/records/label';
import { groupBy } from '@/utils/collections';
import type { Notebook, Undo } from '../db/notebook';
import type { Transaction } from '../db/transaction';

/** The ids of the labels with these names, each once. Missing ones are made; blanks are skipped. */
export async function ensureLabels(tx: Transaction, names: string[]): Promise<string[]> {
  const wanted = names.map(cleanLabelName).filter((name) => name !== '');
  if (wanted.length === 0) return [];
  const labels: Label[] = await tx.all('label');
  const ids = wanted.map((name) => {
    let label = findLabel(labels, name);
    if (!label) {
      label = { id: tx.newId(), name, color: nextLabelColor(labels) };
      labels.push(label);
      tx.put('label', label);
    }
    return label.id;
  });
  return [...new Set(ids)];
}

/** Moves the bits of some labels, those in Trash too, to another, and deletes the emptied ones. */
async function mergeLabels(tx: Transaction, fromIds: string[], intoId: string) {
  const merged = fromIds.filter((id) => id !== intoId);
  for (const bit of await tx.referring('bit', merged, { withDeleted: true })) {
    const labelIds = bit.labelIds.map((id) => (merged.includes(id) ? intoId : id));
    tx.put('bit', { ...bit, labelIds: [...new Set(labelIds)] });
  }
  await tx.patch('label', merged, { deleted: true, mergedInto: intoId });
}

/** Makes one label of those that share a name. The lowest id stays, so all devices agree. */
export async function mergeNamesakeLabels(tx: Transaction): Promise<void> {
  for (const namesakes of groupBy(await tx.all('label'), ({ name }) => labelKey(name)).values()) {
    const [keptId, ...otherIds] = namesakes.map(({ id }) => id).sort();
    if (keptId && otherIds.length > 0) await mergeLabels(tx, otherIds, keptId);
  }
}

/** After a sync: moves bits that arrived with a label which had been merged away meanwhile. */
export async function followLabelMerges(tx: Transaction): Promise<void> {
  const liveIds = (await tx.all('label')).map(({ id }) => id);
  for (const label of await tx.referring('label', liveIds, { withDeleted: true })) {
    if (label.deleted && label.mergedInto) await mergeLabels(tx, [label.id], label.mergedInto);
  }
}

/** Refuses a blank name, and one that another label has: joining two labels is a merge. */
export async function renameLabel(tx: Transaction, id: string, newName: string): Promise<void> {
  const name = cleanLabelName(newName);
  const others = (await tx.all('label')).filter((label) => label.id !== id);
  if (name === '' || findLabel(others, name)) throw new Error(`"${name}" is blank or taken`);
  await tx.patch('label', [id], { name });
}

/**
 * Merges a label into another, or deletes it. Bits keep a deleted label's id unseen, so that
 * thousands of them need not be rewritten.
 */
export async function removeLabel(notebook: Notebook, id: string, intoId?: string): Promise<Undo> {
  const undo = await notebook.undoable((tx) =>
    intoId
      ? mergeLabels(tx, [id], intoId)
      : tx.patch('label', [id], { deleted: true, mergedInto: undefined }),
  );
  // Its name may have been used again by then.
  return () => undo().then(() => notebook.write(mergeNamesakeLabels));
}

/** Labelling leaves "last edited" alone. */
export function relabelBits(
  tx: Transaction,
  bitIds: string[],
  { add, remove }: { add: string[]; remove: string[] },
): Promise<void> {
  return tx.patch('bit', bitIds, ({ labelIds }) => ({
    labelIds: [...new Set([...labelIds, ...add])].filter((id) => !remove.includes(id)),
  }));
}
