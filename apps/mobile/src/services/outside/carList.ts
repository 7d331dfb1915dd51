import { keptPart } from '@notebook/domain/recordings/trim';
import { i18n } from '@/i18n';
import { readRecordingRows, type RecordingRow } from '../db/recordingRows';
import type { Services } from '../services';

/** Cars show no longer a list. */
const ROWS_MAX = 100;

/** The latest recordings that this phone holds. CarScene.swift and CarService.kt read it. */
export async function readCarList(
  { notebook, media }: Pick<Services, 'notebook' | 'media'>,
  lockEnabled: boolean,
  describe: (row: RecordingRow) => { title: string; detail: string },
) {
  const rows = lockEnabled ? [] : await notebook.read((db) => readRecordingRows(db));
  const held = new Set(await media.list());
  return {
    title: i18n.t('outside:recordings'),
    emptyText: i18n.t(lockEnabled ? 'outside:locked' : 'recordings:emptyTitle'),
    recordings: rows
      .filter(({ file }) => held.has(file))
      .slice(0, ROWS_MAX)
      .map((row) => ({
        id: row.id,
        path: `media/${row.file}`,
        ...describe(row),
        ...keptPart(row),
      })),
  };
}
