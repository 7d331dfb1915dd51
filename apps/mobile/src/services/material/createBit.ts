import type { Bit } from '@notebook/domain/records/bit';
import { blankBit, blankVersion } from '@notebook/domain/records/blank';
import type { Version } from '@notebook/domain/records/version';
import type { Transaction } from '../db/transaction';

/** A bit with its first version. */
export function createBit(
  tx: Transaction,
  bitFields: Partial<Omit<Bit, 'activeVersionId'>>,
  versionFields: Partial<Omit<Version, 'bitId'>>,
): { bit: Bit; version: Version } {
  const version = {
    ...blankVersion(tx.newId(), bitFields.id ?? tx.newId(), tx.now),
    ...versionFields,
  };
  const bit = { ...blankBit(version.bitId, version.id, tx.now), ...bitFields };
  tx.put('bit', bit);
  tx.put('version', version);
  return { bit, version };
}
