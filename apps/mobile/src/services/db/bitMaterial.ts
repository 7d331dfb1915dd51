import type { Stored } from '@notebook/domain/records/envelope';
import { sourcesOf, type Source } from '@notebook/domain/search/sources';
import { groupBy } from '@/utils/collections';
import type { Reader } from './reader';

interface BitMaterial {
  bit: Stored<'bit'>;
  versions: Stored<'version'>[];
  sources: Source[];
}

/** Each bit with its live versions and all that search reads of it. */
export async function readMaterial(db: Reader, bits: Stored<'bit'>[]): Promise<BitMaterial[]> {
  const bitIds = bits.map(({ id }) => id);
  const versionsByBit = groupBy(await db.referring('version', bitIds), ({ bitId }) => bitId);
  const labels = await db.getMany('label', [...new Set(bits.flatMap((bit) => bit.labelIds))]);
  return bits.map((bit) => {
    const versions = versionsByBit.get(bit.id) ?? [];
    const labelNames = bit.labelIds.flatMap((id) => {
      const label = labels.get(id);
      return label && !label.deleted ? label.name : [];
    });
    return { bit, versions, sources: sourcesOf(bit, versions, labelNames) };
  });
}
