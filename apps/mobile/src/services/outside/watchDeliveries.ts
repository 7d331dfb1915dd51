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

/** Length, id, start and set, as PhoneLink.swift names it. */
const NAME_PATTERN = /^(\d{1,10})\.([\w-]{1,128})\.(\d{1,14})\.([\w-]{0,128})\.aac$/;

/** Logs the show with its recording. The file is removed last, so a failure loses nothing. */
export async function receiveDelivery(notebook: Notebook, delivery: Delivery): Promise<void> {
  const [, length, id, start, setId] = NAME_PATTERN.exec(delivery.name) ?? [];
  if (!id) return;
  // An envelope outlasts deletion, so a late second copy brings nothing back.
  const known = await notebook.read((db) => db.envelopes('recording', [id]));
  if (!known.has(id)) {
    const file = `${id}.aac`;
    const durationMs = Number(length);
    const startedAt = Number(start);
    await delivery.copyToMedia(file);
    await notebook.write(async (tx) => {
      tx.put(
        'recording',
        newRecording({ id, kind: 'audio', source: 'show', file, durationMs, createdAt: startedAt }),
      );
      await createShow(tx, {
        id,
        startedAt,
        setId: setId || null,
        snapshot: setId ? await snapshotOfSet(tx, setId) : [],
        stageSec: durationMs / 1_000,
        recordingIds: [id],
      });
    });
  }
  delivery.remove();
}
