import { dataClosing, dataOpening } from '@notebook/domain/archive/format';
import { mediaOf } from '@notebook/domain/records/kinds';
import { dayOf } from '@notebook/domain/time/day';
import { visitEveryRecord } from '../db/everyRecord';
import type { Append } from '../media/mediaStore';
import type { Services } from '../services';
import type { OnProgress, PackZip } from './zip';

/** The part of the progress bar that the records take. Media takes the rest. */
const RECORDS_SHARE = 0.6;

interface ExportOptions {
  appVersion: string;
  packZip: PackZip;
  onProgress: OnProgress;
}

interface ExportedArchive {
  uri: string;
  name: string;
  /** Files that records name and this device does not hold, such as those yet to sync. */
  absentMedia: number;
}

export async function exportArchive(
  { notebook, media, now }: Pick<Services, 'notebook' | 'media' | 'now'>,
  { appVersion, packZip, onProgress }: ExportOptions,
): Promise<ExportedArchive> {
  const date = new Date(now());
  const name = `comedy-set-notebook-${dayOf(date.getTime())}.zip`;
  const named = new Set<string>();
  const held: string[] = [];

  async function writeData(append: Append) {
    const encoder = new TextEncoder();
    const write = (text: string) => append(encoder.encode(text));
    await write(dataOpening(appVersion, date.toISOString()));
    let separator = '\n';
    // One read, so that no edit lands between two pages.
    await notebook.read((db) =>
      visitEveryRecord(db, async (page, done) => {
        if (page.length === 0) return;
        for (const { kind, data } of page) {
          for (const file of data ? mediaOf(kind, data) : []) named.add(file);
        }
        await write(separator + page.map((record) => JSON.stringify(record)).join(',\n'));
        separator = ',\n';
        onProgress(done * RECORDS_SHARE);
      }),
    );
    for (const file of named) if ((await media.size(file)) !== null) held.push(file);
    await write(dataClosing(held));
    return held;
  }

  const uri = await packZip(name, {
    writeData,
    onMediaProgress: (done) => onProgress(RECORDS_SHARE + done * (1 - RECORDS_SHARE)),
  });
  return { uri, name, absentMedia: named.size - held.length };
}
