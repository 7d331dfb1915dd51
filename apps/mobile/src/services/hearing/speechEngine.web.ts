import { SAMPLE_RATE_HZ } from '@notebook/domain/sound/pcm';
import type { Heard } from '@notebook/domain/transcripts/lines';
import {
  errorOfCode,
  HearingError,
  stopIfAborted,
  type OpenSpeechEngine,
  type Recognise,
} from './hearing';

/** Browsers time no words. This is about how long after a word its text arrives. */
const RESULT_LAG_MS = 600;
/** How long the engine may take over its last words. */
const ENDING_LIMIT_MS = 30_000;

/** The Web Speech API with on-device recognition, which TypeScript's library leaves out. */
interface Recognition {
  lang: string;
  continuous: boolean;
  interimResults: boolean;
  processLocally: boolean;
  onstart(): void;
  onresult(event: { results: SpeechRecognitionResultList }): void;
  onerror(event: { error: string; message: string }): void;
  onend(): void;
  start(track?: MediaStreamTrack): void;
  stop(): void;
  abort(): void;
}
interface Wanted {
  langs: string[];
  processLocally: boolean;
}
interface RecognitionClass {
  new (): Recognition;
  available?(wanted: Wanted): Promise<'available' | 'downloadable' | 'downloading' | 'unavailable'>;
  install(wanted: Wanted): Promise<boolean>;
}

/** A page may start no sound, even unheard, before the user has touched it. */
async function firstTouch(signal: AbortSignal) {
  if (navigator.userActivation.hasBeenActive) return;
  await new Promise((resolve) => {
    for (const type of ['click', 'keyup']) addEventListener(type, resolve, { once: true });
    signal.addEventListener('abort', resolve);
  });
  stopIfAborted(signal);
}

/** Plays a piece, unheard and at its own speed, into a track that the engine listens to. */
function listen(recognition: Recognition, source: AudioBufferSourceNode, signal: AbortSignal) {
  const { context } = source;
  const output = source.connect((context as AudioContext).createMediaStreamDestination());
  return new Promise<Heard[]>((resolve, reject) => {
    const heard: Heard[] = [];
    let startedSec: number | undefined;
    let failure: HearingError | null = null;
    let limit: ReturnType<typeof setTimeout> | undefined;
    const abort = () => recognition.abort();
    recognition.onstart = () => {
      startedSec = context.currentTime;
      source.start();
    };
    source.onended = () => {
      recognition.stop();
      limit = setTimeout(() => {
        failure = new HearingError('engine', 'no answer');
        recognition.onend();
        abort();
      }, ENDING_LIMIT_MS);
    };
    recognition.onresult = ({ results }) => {
      const atMs = (context.currentTime - (startedSec ?? 0)) * 1_000 - RESULT_LAG_MS;
      heard.splice(results.length);
      Array.from(results).forEach((result, index) => {
        const text = result[0]?.transcript ?? '';
        const earlier = heard[index];
        if (earlier?.text === text) return;
        heard[index] = { startMs: earlier?.startMs ?? atMs, endMs: atMs, text };
      });
    };
    recognition.onerror = ({ error, message }) => (failure ??= errorOfCode(error, message));
    recognition.onend = () => {
      source.onended = null;
      clearTimeout(limit);
      signal.removeEventListener('abort', abort);
      if (failure) reject(failure);
      else resolve(heard);
    };
    signal.addEventListener('abort', abort);
    recognition.start((output as MediaStreamAudioDestinationNode).stream.getAudioTracks()[0]);
  });
}

const recogniser =
  (Engine: RecognitionClass, lang: string, processLocally: boolean): Recognise =>
  async (samples, signal) => {
    await firstTouch(signal);
    const context = new AudioContext();
    try {
      const source = context.createBufferSource();
      const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE_HZ);
      buffer.copyToChannel(samples, 0);
      source.buffer = buffer;
      const options = { lang, processLocally, continuous: true, interimResults: true };
      return await listen(Object.assign(new Engine(), options), source, signal);
    } finally {
      void context.close();
    }
  };

export const openSpeechEngine: OpenSpeechEngine = async ({ allowCloud, mayFetchLanguage }) => {
  const Engine = (globalThis as { SpeechRecognition?: RecognitionClass }).SpeechRecognition;
  // An older engine would ignore `processLocally`, and take the microphone in place of the track.
  if (!Engine?.available || !('processLocally' in Engine.prototype)) {
    throw new HearingError('unsupported');
  }
  const lang = navigator.language;
  const wanted = { langs: [lang], processLocally: true };
  const state = await Engine.available(wanted);
  const offered = state !== 'unavailable';
  const onDevice =
    state === 'available' ||
    (offered && mayFetchLanguage && (await Engine.install(wanted).catch(() => false)));
  if (!onDevice && !allowCloud) throw new HearingError(offered ? 'languageMissing' : 'notOnDevice');
  return recogniser(Engine, lang, onDevice);
};
