import type { Label } from '@notebook/domain/records/label';
import { JSON_LIST } from './driver';
import type { Reader } from './reader';

export interface CountedLabel extends Label {
  /** Bits that have it, those in Trash aside. */
  count: number;
}

/** The live labels, most used first. */
export async function readLabels(db: Reader): Promise<CountedLabel[]> {
  const rows = await db.sql<{ data: string; count: number }>(
    `SELECT data, ifnull(count, 0) AS count FROM records LEFT JOIN label_counts USING (id)
     WHERE kind = 'label' AND NOT deleted`,
  );
  return rows
    .map(({ data, count }) => ({ ...(JSON.parse(data) as Label), count }))
    .sort((a, b) => b.count - a.count || a.name.localeCompare(b.name));
}

/** The labels that every one of the bits has, and those that only some have. */
export async function readSharedLabels(db: Reader, bitIds: string[]) {
  const rows = await db.sql<{ id: string; count: number }>(
    `SELECT label.value AS id, count(*) AS count FROM bit_rows b, json_each(b.label_ids) label
     WHERE b.n IN (SELECT n FROM records WHERE kind = 'bit' AND id IN ${JSON_LIST})
     GROUP BY label.value`,
    [JSON.stringify(bitIds)],
  );
  return {
    onAll: rows.filter(({ count }) => count === bitIds.length).map(({ id }) => id),
    onSome: rows.filter(({ count }) => count < bitIds.length).map(({ id }) => id),
  };
}
