import { BODY_MAX_CHARS } from '@notebook/domain/limits';
import { i18n } from '@/i18n';
import type { Transaction } from '../db/transaction';
import { createBit } from '../material/createBit';

/**
 * Gives a spoken capture its one bit, with whatever words there are so far. Words that come later
 * go into the bit only while nothing has been written there.
 */
export async function keepSpokenBit(tx: Transaction, recordingId: string): Promise<void> {
  const recording = await tx.get('recording', recordingId);
  if (recording?.source !== 'capture' || recording.deleted) return;
  const words = recording.transcript.map(({ text }) => text).join(' ');
  const body = words.slice(0, BODY_MAX_CHARS);
  const wordlessTitle = i18n.t('transcripts:capture.wordless');

  if (recording.bitId === null) {
    const id = `spoken-${recordingId}`;
    // It is there already if an edit from another device has undone the link.
    if (!(await tx.envelopes('bit', [id])).has(id)) {
      createBit(tx, { id, title: body ? '' : wordlessTitle }, { id: `${id}-1`, body });
    }
    return tx.patch('recording', [recordingId], { bitId: id });
  }

  const bit = await tx.get('bit', recording.bitId);
  const version = bit && (await tx.get('version', bit.activeVersionId));
  if (!bit || version?.body !== '' || body === '') return;
  tx.put('version', { ...version, body });
  tx.put('bit', { ...bit, title: bit.title === wordlessTitle ? '' : bit.title, updatedAt: tx.now });
}
