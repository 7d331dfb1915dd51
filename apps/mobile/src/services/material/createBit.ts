import type { Bit } from '@notebook/domain/records/bit';
import type { Version } from '@notebook/domain/records/version';
import { FIRST_VERSION_NAME } from '@notebook/domain/versions/versionName';
import type { Transaction } from '../db/transaction';

/** A bit with its first version. */
export function createBit(
  tx: Transaction,
  bitFields: Partial<Omit<Bit, 'activeVersionId'>>,
  versionFields: Partial<Omit<Version, 'bitId'>>,
): { bit: Bit; version: Version } {
  const version: Version = {
    id: tx.newId(),
    bitId: bitFields.id ?? tx.newId(),
    name: FIRST_VERSION_NAME,
    body: '',
    formats: [],
    spans: [],
    targetSec: null,
    createdAt: tx.now,
    ...versionFields,
  };
  const bit: Bit = {
    id: version.bitId,
    title: '',
    cue: '',
    notes: '',
    status: 'idea',
    activeVersionId: version.id,
    labelIds: [],
    callbackToBitId: null,
    origin: 'own',
    creditedTo: null,
    importId: null,
    createdAt: tx.now,
    updatedAt: tx.now,
    ...bitFields,
  };
  tx.put('bit', bit);
  tx.put('version', version);
  return { bit, version };
}
