import type { Version } from '@notebook/domain/records/version';
import { copyName, FIRST_VERSION_NAME } from '@notebook/domain/versions/versionName';
import {
  BLANK_WRITING,
  copyOfWriting,
  fingerprintOf,
  isBlank,
} from '@notebook/domain/writing/writing';
import type { Transaction } from '../db/transaction';
import { createBit } from '../material/createBit';
import type { BitEdit, VersionEdit } from './bitEdit';

export const LATEST_EDIT_KEY = 'latestEdit';
const savedEditKey = (bitId: string) => `savedEdit/${bitId}`;

function wouldLoseText(stored: Version, { writing, replaces }: VersionEdit): boolean {
  if (!writing || isBlank(stored)) return false;
  const fingerprint = fingerprintOf(stored);
  return !replaces.includes(fingerprint) && fingerprint !== fingerprintOf(writing);
}

async function keepAsVersion(tx: Transaction, other: Version): Promise<void> {
  const taken = (await tx.referring('version', [other.bitId])).map(({ name }) => name);
  tx.put('version', {
    ...other,
    ...copyOfWriting(other, tx.newId),
    id: tx.newId(),
    name: copyName(other.name, taken),
    createdAt: tx.now,
    deleted: false,
  });
}

async function saveVersion(tx: Transaction, bitId: string, edit: VersionEdit): Promise<void> {
  const stored = await tx.get('version', edit.id);
  if (stored && wouldLoseText(stored, edit)) await keepAsVersion(tx, stored);
  tx.put('version', {
    id: edit.id,
    bitId,
    name: FIRST_VERSION_NAME,
    targetSec: null,
    createdAt: tx.now,
    ...BLANK_WRITING,
    ...stored,
    ...edit.fields,
    ...edit.writing,
    // Writing in a version that was deleted elsewhere brings it back.
    ...(edit.writing && { deleted: false }),
  });
}

/** Patches only what changed. Text that the editor never saw is kept as an inactive version. */
export async function saveBitEdit(tx: Transaction, edit: BitEdit): Promise<void> {
  const { bitId, number, fields, versions } = edit;
  // A browser writes drafts to disk lazily, so after a crash one can be older than the database.
  if (number <= Number((await tx.meta(savedEditKey(bitId))) ?? 0)) return;
  if (!(await tx.get('bit', bitId))) {
    createBit(tx, { id: bitId }, { id: versions[0]?.id ?? tx.newId() });
  }
  for (const version of versions) await saveVersion(tx, bitId, version);
  const onlyFiled =
    versions.length === 0 &&
    Object.keys(fields).every((field) => field === 'labelIds' || field === 'status');
  await tx.patch('bit', [bitId], onlyFiled ? fields : { ...fields, updatedAt: tx.now });
  const latest = Math.max(number, Number((await tx.meta(LATEST_EDIT_KEY)) ?? 0));
  tx.setMeta(savedEditKey(bitId), String(number));
  tx.setMeta(LATEST_EDIT_KEY, String(latest));
}
