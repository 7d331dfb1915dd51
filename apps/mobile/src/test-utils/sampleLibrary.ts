import { CHARS_PER_POINT } from '@notebook/domain/drawing/strokes';
import { blankBit, blankVersion } from '@notebook/domain/records/blank';
import { KINDS, mediaOf, type Kind } from '@notebook/domain/records/kinds';
import { PACE_ID } from '@notebook/domain/records/pace';
import { newRecording } from '@notebook/domain/records/recording';
import type { Draft } from '@/services/db/transaction';
import type { Services } from '@/services/services';

const AT = Date.UTC(2027, 0, 5, 20);
const GYM = 'My gym sent a card. It says they miss me. We have never met.';
const CAFE = 'The café wrote "Zoë" on my cup ☕\nI am a Dave. {[\\]}, apparently, is extra.';

/** One of everything. A test fails while a kind is missing; `npm run fixtures` stores it. */
export const SAMPLE: { [K in Kind]?: Draft<K>[] } = {
  label: [{ id: 'health', name: 'Health', color: 'green' }],
  pace: [{ id: PACE_ID, wordsPerMinute: 170 }],
  bit: [
    { ...blankBit('gym', 'gym-a', AT), title: 'Gym card', labelIds: ['health'], status: 'ready' },
    { ...blankBit('cafe', 'cafe-a', AT + 1), callbackToBitId: 'gym', notes: 'Hold the cup up.' },
    { ...blankBit('hack', 'hack-a', AT + 2), deleted: true },
  ],
  version: [
    {
      ...blankVersion('gym-a', 'gym', AT),
      body: GYM,
      targetSec: 60,
      formats: [{ start: 3, end: 6, style: 'bold' }],
      spans: [
        {
          id: 'punch',
          start: 42,
          end: 60,
          detached: false,
          activeAlternateId: 'met',
          alternates: [
            { id: 'met', text: 'We have never met.' },
            { id: 'aim', text: 'So does my trainer, at dodgeball.' },
          ],
        },
      ],
    },
    { ...blankVersion('gym-b', 'gym', AT), name: 'B', body: 'My gym and I are on a break.' },
    { ...blankVersion('cafe-a', 'cafe', AT), body: CAFE },
    { ...blankVersion('hack-a', 'hack', AT), body: 'Airline food has stopped returning my calls.' },
  ],
  import: [
    {
      id: 'batch',
      source: 'files',
      fileNames: ['old notebook.txt'],
      bitIds: ['cafe'],
      labelIds: [],
      undone: false,
      createdAt: AT,
    },
  ],
  drawing: [{ id: 'gym-a', bitId: 'gym', strokes: ['A'.repeat(CHARS_PER_POINT * 2)] }],
  set: [
    {
      id: 'five',
      name: 'Tight five',
      targetSec: 300,
      entries: [
        { type: 'bit', id: 'first', bitId: 'gym', versionId: 'gym-a' },
        { type: 'slot', id: 'second', name: 'Crowd work', seconds: 45 },
      ],
      bench: [{ type: 'bit', id: 'spare', bitId: 'cafe', versionId: 'cafe-a' }],
      openerEntryId: 'first',
      closerEntryId: null,
      venueId: 'cellar',
      createdAt: AT,
      updatedAt: AT,
    },
  ],
  venue: [{ id: 'cellar', name: 'The Damp Cellar', city: 'Leeds', notes: 'Low ceiling.' }],
  booker: [{ id: 'door', name: 'The door', contact: 'Knock twice', venueIds: ['cellar'] }],
  show: [
    {
      id: 'tuesday',
      date: '2027-01-05',
      venueId: 'cellar',
      setId: 'five',
      setName: 'Tight five',
      stageSec: 290,
      notes: 'Warm room.',
      snapshot: [
        {
          id: 'told',
          bitId: 'gym',
          versionId: 'gym-a',
          title: 'Gym card',
          versionName: 'A',
          body: GYM,
          seconds: 60,
          stars: 4,
          alternates: [{ id: 'met', text: 'We have never met.', stars: 5 }],
          skipped: false,
          added: false,
        },
      ],
      recordingIds: ['take'],
      createdAt: AT,
    },
  ],
  recording: [
    newRecording({
      id: 'take',
      kind: 'audio',
      file: 'take.m4a',
      durationMs: 30_000,
      source: 'show',
      createdAt: AT,
      laughs: [{ atMs: 9_000, durationMs: 1_500, strength: 0.75 }],
      transcriptState: 'done',
      transcript: [{ startMs: 0, endMs: 4_000, text: 'my gym sent a card', edited: false }],
    }),
  ],
  practice: [
    {
      id: 'run',
      setId: 'five',
      bitId: null,
      title: 'Tight five',
      targetSec: 300,
      startedAt: AT,
      segments: [
        {
          bitId: 'gym',
          versionId: 'gym-a',
          title: 'Gym card',
          plannedSec: 60,
          actualSec: 70,
          interrupted: false,
        },
      ],
      recordingIds: [],
    },
  ],
  share: [
    {
      id: 'pitch',
      direction: 'out',
      person: 'The host',
      item: { type: 'bit', title: 'Gym card', body: GYM, seconds: 60, targetSec: 60 },
      itemId: 'gym',
      versionId: 'gym-a',
      pitch: 'open',
      queued: false,
      stopped: false,
      unread: false,
      invitation: null,
      createdAt: AT,
    },
  ],
  comment: [
    {
      id: 'note',
      shareId: 'pitch',
      authorName: 'The host',
      text: 'Pause before the last line.',
      at: AT,
      own: false,
      queued: false,
      unread: true,
    },
  ],
};

/** Stands for the sound of a recording: every byte value, and different for each name. */
export const sampleBytes = (name: string) =>
  Uint8Array.from({ length: 1_024 }, (_, index) => index + name.charCodeAt(index % name.length));

export async function fillWithSample({ notebook, media }: Pick<Services, 'notebook' | 'media'>) {
  const records = KINDS.flatMap((kind) => (SAMPLE[kind] ?? []).map((record) => ({ kind, record })));
  for (const name of records.flatMap(({ kind, record }) => mediaOf(kind, record))) {
    await media.write(name, (append) => append(sampleBytes(name)));
  }
  await notebook.write((tx) => records.forEach(({ kind, record }) => tx.put(kind, record)));
}
