import {
  cleanLabelName,
  findLabel,
  labelKey,
  nextLabelColor,
} from '@notebook/domain/labels/labelName';
import type { Label } from '@notebook/domain/records/label';
import { groupBy } from '@/utils/collections';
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
export async function mergeLabels(tx: Transaction, fromIds: string[], intoId: string) {
  const merged = fromIds.filter((id) => id !== intoId);
  for (const bit of await tx.referring('bit', merged, { withDeleted: true })) {
    const labelIds = bit.labelIds.map((id) => (merged.includes(id) ? intoId : id));
    tx.put('bit', { ...bit, labelIds: [...new Set(labelIds)] });
  }
  await tx.patch('label', merged, { deleted: true });
}

/** Makes one label of those that share a name. The lowest id stays, so all devices agree. */
export async function mergeNamesakeLabels(tx: Transaction): Promise<void> {
  for (const namesakes of groupBy(await tx.all('label'), ({ name }) => labelKey(name)).values()) {
    const [keptId, ...otherIds] = namesakes.map(({ id }) => id).sort();
    if (keptId && otherIds.length > 0) await mergeLabels(tx, otherIds, keptId);
  }
}

export class LabelNameError extends Error {}

/** Refuses a blank name, and one that another label has: joining two labels is a merge. */
export async function updateLabel(tx: Transaction, { id, name, color }: Label): Promise<void> {
  const others = (await tx.all('label')).filter((label) => label.id !== id);
  if (cleanLabelName(name) === '' || findLabel(others, name)) throw new LabelNameError(name);
  await tx.patch('label', [id], { name: cleanLabelName(name), color });
}

/** Bits keep its id unseen, so that thousands of them need not be rewritten. */
export const deleteLabel = (tx: Transaction, id: string) =>
  tx.patch('label', [id], { deleted: true });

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
