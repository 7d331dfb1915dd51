import { restoreStep, type RestoreStep } from '@notebook/domain/archive/restoreStep';
import { labelKey } from '@notebook/domain/labels/labelName';
import type { Envelope } from '@notebook/domain/records/envelope';
import { groupBy } from '@/utils/collections';
import { byId, type Reader } from '../db/reader';

export interface Compared {
  archived: Envelope;
  own: Envelope | undefined;
  step: RestoreStep;
}

/** Labels that were folded into another of the same name, as by an earlier import. */
export async function readNamesakes(db: Reader): Promise<Map<string, string>> {
  const live = byId(await db.all('label'));
  const merged = await db.referring('label', [...live.keys()], { withDeleted: true });
  return new Map(
    merged.flatMap(({ id, name, deleted, mergedInto }) => {
      const into = deleted && mergedInto ? live.get(mergedInto) : undefined;
      return into && labelKey(into.name) === labelKey(name) ? [[id, into.id]] : [];
    }),
  );
}

function relabelled(record: Envelope, namesakes: Map<string, string>): Envelope {
  const { kind, data } = record as Envelope<'bit'>;
  if (kind !== 'bit' || !data?.labelIds.some((id) => namesakes.has(id))) return record;
  const labelIds = [...new Set(data.labelIds.map((id) => namesakes.get(id) ?? id))];
  return { ...record, data: { ...data, labelIds } };
}

/** Sets each archived record beside this device's. */
export async function compareRecords(
  db: Reader,
  batch: Envelope[],
  namesakes: Map<string, string>,
): Promise<Compared[]> {
  const records = batch.filter(({ kind, id }) => kind !== 'label' || !namesakes.has(id));
  const compared: Compared[] = [];
  for (const [kind, group] of groupBy(records, (record) => record.kind)) {
    const stored = await db.envelopes(
      kind,
      group.map(({ id }) => id),
    );
    for (const record of group) {
      const archived = relabelled(record, namesakes);
      const own = stored.get(record.id);
      compared.push({ archived, own, step: restoreStep(archived, own) });
    }
  }
  return compared;
}
