import type { RecordingKind } from '@notebook/domain/records/recording';
import type { Services } from '../services';

/** Records the show or practice that is under way, and links the recording to it. */
export function recordSession(
  { stage, recorder }: Pick<Services, 'stage' | 'recorder'>,
  kind: RecordingKind,
) {
  const script = stage.session()?.script;
  if (!script) return;
  const subject =
    script.kind === 'show'
      ? { name: script.plan.title, bitId: null }
      : { name: script.title, bitId: script.bitId };
  recorder.start({ kind, source: script.kind, ...subject }, stage.attachRecording);
}
