import type { Recording, TranscriptSegment } from '@notebook/domain/records/recording';
import { createAnalyser, withFoundLaughs } from '@notebook/domain/sound/analyser';
import { derivedState } from '@notebook/domain/sync/derivedState';
import { withEditsKept } from '@notebook/domain/transcripts/lines';
import { DEVICE_KEY } from '../db/notebook';
import type { Transaction } from '../db/transaction';
import { stopIfAborted } from './hearing';
import { PROGRESS_PREFIX, type HearingServices, type Task } from './runner';
import { keepSpokenBit } from './spokenBit';

const STEPS = { analysed: 1, transcribed: 2 };

/** Applies a result to the record as it is now, which the user may have changed meanwhile. */
async function storeResult(
  tx: Transaction,
  id: string,
  step: keyof typeof STEPS,
  resultFor: (recording: Recording) => Partial<Recording> | false,
) {
  const before = (await tx.envelopes('recording', [id])).get(id);
  const result = before?.data && resultFor(before.data);
  if (!before?.data || !result) return;
  const data = { ...before.data, ...result };
  const state = derivedState(before, data, STEPS[step], (await tx.meta(DEVICE_KEY)) ?? '');
  if (state) tx.receive(state, { unsent: true });
  else tx.put('recording', { ...data, deleted: before.deleted });
}

async function analyse(services: HearingServices, { id, file }: Recording, { signal }: Task) {
  const { decode } = await services.loadHearing();
  const analyser = createAnalyser();
  await decode(file, (samples) => {
    stopIfAborted(signal);
    analyser.push(samples);
  });
  const { peaks, laughs, durationMs } = analyser.finish();
  await services.notebook.write((tx) =>
    storeResult(
      tx,
      id,
      'analysed',
      (now) =>
        now.peaks === null && {
          peaks,
          laughs: withFoundLaughs(now.laughs, laughs),
          durationMs: now.durationMs || durationMs,
        },
    ),
  );
}

interface Progress {
  doneMs: number;
  lines: TranscriptSegment[];
}

async function transcribe(services: HearingServices, { id, file }: Recording, task: Task) {
  const { notebook, drafts } = services;
  const { transcriber } = await services.loadHearing();
  const key = PROGRESS_PREFIX + id;
  const earlier = JSON.parse(drafts.get(key) ?? '{"doneMs":0,"lines":[]}') as Progress;
  const { signal, allowCloud, mayFetchLanguage } = task;
  task.onProgress(earlier.doneMs);
  const rest = await transcriber.transcribe(file, {
    signal,
    allowCloud,
    mayFetchLanguage,
    fromMs: earlier.doneMs,
    onProgress(lines, doneMs) {
      drafts.set(key, JSON.stringify({ doneMs, lines: [...earlier.lines, ...lines] }));
      task.onProgress(doneMs);
    },
  });
  await notebook.write(async (tx) => {
    await storeResult(
      tx,
      id,
      'transcribed',
      (now) =>
        now.transcriptState !== 'done' && {
          transcriptState: 'done',
          transcript: withEditsKept(now.transcript, [...earlier.lines, ...rest]),
        },
    );
    await keepSpokenBit(tx, id);
  });
}

const JOBS = { analyse, transcribe };

export async function run(job: keyof typeof JOBS, services: HearingServices, task: Task) {
  const { notebook } = services;
  const recording = await notebook.read((db) => db.get('recording', task.id));
  if (!recording || (job === 'analyse' && recording.peaks !== null)) return;
  if (job === 'transcribe' && recording.transcriptState === 'done') return;
  try {
    await JOBS[job](services, recording, task);
  } catch (error) {
    if (!task.signal.aborted) await notebook.write((tx) => keepSpokenBit(tx, task.id));
    throw error;
  }
}
