import type { Bit } from '@notebook/domain/records/bit';
import type { Version, Writing } from '@notebook/domain/records/version';
import { oldestFirst, shownVersion } from '@notebook/domain/versions/shownVersion';
import { FIRST_VERSION_NAME } from '@notebook/domain/versions/versionName';
import { BLANK_WRITING } from '@notebook/domain/writing/writing';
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

const blankVersion = (id: string, createdAt: number) => ({
  id,
  name: FIRST_VERSION_NAME,
  targetSec: null,
  createdAt,
  ...BLANK_WRITING,
});

export function blankBit(versionId: string, now: number): OpenBit {
  return {
    details: {
      title: '',
      cue: '',
      notes: '',
      status: 'idea',
      labelIds: [],
      activeVersionId: versionId,
      callbackToBitId: null,
      creditedTo: null,
    },
    inTrash: false,
    versions: [blankVersion(versionId, now)],
  };
}

export async function readOpenBit(db: Reader, bitId: string): Promise<OpenBit | undefined> {
  const bit = await db.get('bit', bitId);
  if (!bit) return undefined;
  const { title, cue, notes, status, labelIds, activeVersionId, callbackToBitId, creditedTo } = bit;
  return {
    details: { title, cue, notes, status, labelIds, activeVersionId, callbackToBitId, creditedTo },
    inTrash: bit.deleted,
    versions: await db.referring('version', [bitId]),
  };
}

/** The stored bit as it will be once the edit is saved. */
export function withUnsaved(stored: OpenBit, edit: BitEdit | undefined): OpenBit {
  const byId = new Map(stored.versions.map((version) => [version.id, version]));
  for (const { id, fields, writing } of edit?.versions ?? []) {
    byId.set(id, { ...(byId.get(id) ?? blankVersion(id, 0)), ...fields, ...writing });
  }
  const versions = oldestFirst([...byId.values()]);
  const details = { ...stored.details, ...edit?.fields };
  const activeVersionId = shownVersion(details, versions)?.id ?? details.activeVersionId;
  return { ...stored, details: { ...details, activeVersionId }, versions };
}
