import { newRecording } from '@notebook/domain/records/recording';
import type { Notebook } from '../db/notebook';
import { createShow } from '../shows/createShow';
import { snapshotOfSet } from '../shows/snapshotOfSet';

/** A file from the watch. Its name says all about it, so it needs no message that could be lost. */
export interface Delivery {
  name: string;
  copyToMedia(mediaName: string): Promise<void>;
  remove(): void;
}

/** Length, id, start and set, as Show.swift names it. A `.show` file stands for one not recorded. */
const NAME_PATTERN = /^(\d{1,10})\.([\w-]{1,128})\.(\d{1,14})\.([\w-]{0,128})\.(aac|show)$/;

/** Logs the show, with any recording. The file is removed last, so a failure loses nothing. */
export async function receiveDelivery(notebook: Notebook, delivery: Delivery): Promise<void> {
  const [, length, id, start, setId, ending] = NAME_PATTERN.exec(delivery.name) ?? [];
  if (!id) return;
  // An envelope outlasts deletion, so a late second copy brings nothing back.
  const known = await notebook.read((db) => db.envelopes('show', [id]));
  if (!known.has(id)) {
    const file = ending === 'aac' ? `${id}.aac` : undefined;
    const durationMs = Number(length);
    const startedAt = Number(start);
    if (file) await delivery.copyToMedia(file);
    await notebook.write(async (tx) => {
      if (file) {
        const fields = { id, file, durationMs, createdAt: startedAt };
        tx.put('recording', newRecording({ ...fields, kind: 'audio', source: 'show' }));
      }
      await createShow(tx, {
        id,
        startedAt,
        setId: setId || null,
        snapshot: setId ? await snapshotOfSet(tx, setId) : [],
        stageSec: durationMs / 1_000,
        recordingIds: file ? [id] : [],
      });
    });
  }
  delivery.remove();
}
