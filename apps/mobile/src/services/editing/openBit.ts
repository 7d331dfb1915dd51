import type { Bit } from '@notebook/domain/records/bit';
import { blankBit, blankVersion } from '@notebook/domain/records/blank';
import type { Version, Writing } from '@notebook/domain/records/version';
import { oldestFirst, shownVersion } from '@notebook/domain/versions/shownVersion';
import type { Reader } from '../db/reader';
import type { BitEdit, BitFields } from '../drafts/bitEdit';

export type BitDetails = Required<BitFields> & Pick<Bit, 'callbackToBitId' | 'creditedTo'>;
export type VersionDetails = Omit<Version, keyof Writing | 'bitId'>;

/** A bit as the editor shows it. */
export interface OpenBit {
  details: BitDetails;
  inTrash: boolean;
  /** Oldest first. */
  versions: (VersionDetails & Writing)[];
}

function openBitOf(bit: Bit, inTrash: boolean, versions: Version[]): OpenBit {
  const { title, cue, notes, status, labelIds, activeVersionId, callbackToBitId, creditedTo } = bit;
  return {
    details: { title, cue, notes, status, labelIds, activeVersionId, callbackToBitId, creditedTo },
    inTrash,
    versions,
  };
}

export const unstoredBit = (bitId: string, versionId: string, now: number) =>
  openBitOf(blankBit(bitId, versionId, now), false, [blankVersion(versionId, bitId, now)]);

export async function readOpenBit(db: Reader, bitId: string): Promise<OpenBit | undefined> {
  const [bit, versions] = await Promise.all([
    db.get('bit', bitId),
    db.referring('version', [bitId]),
  ]);
  return bit && openBitOf(bit, bit.deleted, versions);
}

/** The stored bit as it will be once the edit is saved. */
export function withUnsaved(stored: OpenBit, edit: BitEdit | undefined): OpenBit {
  const byId = new Map(stored.versions.map((version) => [version.id, version]));
  edit?.versions.forEach(({ id, fields, writing }) => {
    byId.set(id, { ...(byId.get(id) ?? blankVersion(id, edit.bitId, 0)), ...fields, ...writing });
  });
  const versions = oldestFirst([...byId.values()]);
  const details = { ...stored.details, ...edit?.fields };
  const activeVersionId = shownVersion(details, versions)?.id ?? details.activeVersionId;
  return { ...stored, details: { ...details, activeVersionId }, versions };
}
