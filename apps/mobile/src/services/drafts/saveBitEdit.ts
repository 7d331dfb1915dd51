import { applyInk } from '@notebook/domain/drawing/strokes';
import { blankVersion } from '@notebook/domain/records/blank';
import type { Version } from '@notebook/domain/records/version';
import { copyName } from '@notebook/domain/versions/versionName';
import { copyOfWriting, fingerprintOf, isBlank } from '@notebook/domain/writing/writing';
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

async function keptCopyOf(tx: Transaction, other: Version): Promise<Version> {
  const taken = (await tx.referring('version', [other.bitId])).map(({ name }) => name);
  const { bitId, targetSec } = other;
  const name = copyName(other.name, taken);
  const writing = copyOfWriting(other, tx.newId);
  return { id: tx.newId(), bitId, name, targetSec, createdAt: tx.now, ...writing };
}

/** Patches only what changed. Text that the editor never saw is kept as an inactive version. */
export async function saveBitEdit(tx: Transaction, edit: BitEdit): Promise<void> {
  const { bitId, number, fields, versions } = edit;
  // A browser writes drafts to disk lazily, so after a crash one can be older than the database.
  if (number <= Number((await tx.meta(savedEditKey(bitId))) ?? 0)) return;

  // All reads come first: a read after a `put` would have the bit indexed twice.
  const latest = Math.max(number, Number((await tx.meta(LATEST_EDIT_KEY)) ?? 0));
  const ids = versions.map(({ id }) => id);
  const storedVersions = await tx.getMany('version', ids);
  const drawnIds = versions.flatMap(({ id, ink }) => (ink ? id : []));
  const drawings = drawnIds.length > 0 ? await tx.getMany('drawing', drawnIds) : undefined;
  const bit =
    (await tx.get('bit', bitId)) ?? createBit(tx, { id: bitId }, { id: ids[0] ?? tx.newId() }).bit;

  for (const version of versions) {
    const stored = storedVersions.get(version.id);
    if (stored && wouldLoseText(stored, version)) tx.put('version', await keptCopyOf(tx, stored));
    tx.put('version', {
      ...blankVersion(version.id, bitId, tx.now),
      ...stored,
      ...version.fields,
      ...version.writing,
      // Writing in a version that was deleted elsewhere brings it back.
      ...((version.writing ?? version.ink) && { deleted: false }),
    });
    if (version.ink) {
      const strokes = applyInk(drawings?.get(version.id)?.strokes ?? [], version.ink);
      tx.put('drawing', { id: version.id, bitId, strokes });
    }
  }
  const onlyFiled =
    versions.length === 0 &&
    Object.keys(fields).every((field) => field === 'labelIds' || field === 'status');
  tx.put('bit', { ...bit, ...fields, updatedAt: onlyFiled ? bit.updatedAt : tx.now });
  tx.setMeta(savedEditKey(bitId), String(number));
  tx.setMeta(LATEST_EDIT_KEY, String(latest));
}
