import { sameTextKey } from '@notebook/domain/importing/review';
import type { ImportSession } from '@notebook/domain/records/importSession';
import type { Notebook } from './notebook';
import type { Reader } from './reader';

/** The import that the Library offers to undo. Empty once dismissed. */
export const IMPORT_BANNER_KEY = 'importBanner';
const VERSIONS_PER_STEP = 1_000;

export type ImportSummary = Omit<ImportSession, 'bitIds'> & { count: number };

async function readSummaries(db: Reader, where = '', params: string[] = []) {
  const rows = await db.sql<{ fields: string; count: number }>(
    `SELECT json_remove(data, '$.bitIds') AS fields, json_array_length(data, '$.bitIds') AS count
     FROM records WHERE kind = 'import' AND NOT deleted ${where}`,
    params,
  );
  return rows.map(({ fields, count }): ImportSummary => ({ ...JSON.parse(fields), count }));
}

export const readImports = async (db: Reader) =>
  (await readSummaries(db)).sort((a, b) => b.createdAt - a.createdAt);

export async function readBannerImport(db: Reader): Promise<ImportSummary | null> {
  const id = await db.meta(IMPORT_BANNER_KEY);
  const [summary] = id ? await readSummaries(db, 'AND id = ?', [id]) : [];
  return summary && !summary.undone ? summary : null;
}

/** Every version of every live bit, as `sameTextKey` has it. Other reads get turns in between. */
export async function readLibraryTexts(notebook: Notebook): Promise<Set<string>> {
  const texts = new Set<string>();
  for (let after: number | undefined = 0; after !== undefined;) {
    const from: number = after;
    const rows = await notebook.read((db) =>
      db.sql<{ n: number; body: string }>(
        `SELECT v.n, v.data ->> 'body' AS body FROM records v NOT INDEXED
         CROSS JOIN records b ON b.kind = 'bit' AND b.id = v.data ->> 'bitId'
         WHERE v.n > ? AND v.kind = 'version' AND NOT v.deleted AND NOT b.deleted
         ORDER BY v.n LIMIT ?`,
        [from, VERSIONS_PER_STEP],
      ),
    );
    for (const { body } of rows) if (body) texts.add(sameTextKey(body));
    after = rows.at(-1)?.n;
  }
  return texts;
}
