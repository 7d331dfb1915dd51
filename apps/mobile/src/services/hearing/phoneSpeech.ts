import { SAMPLE_RATE_HZ, wavOf } from '@notebook/domain/sound/pcm';
import type { Heard } from '@notebook/domain/transcripts/lines';
import { spreadOverSpeech } from '@notebook/domain/transcripts/spread';
import { File } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import {
  ExpoSpeechRecognitionModule as Speech,
  type ExpoSpeechRecognitionOptions,
  type ExpoSpeechRecognitionResult,
} from 'expo-speech-recognition';
import { scratchFolder } from '../media/openMediaStore';
import { errorOfCode, HearingError, type Recognise } from './hearing';

/** Far longer than any piece lasts. An engine that is silent this long has hung. */
const PIECE_LIMIT_MS = 180_000;

export async function askPermission() {
  if (!(await Speech.requestPermissionsAsync()).granted) throw new HearingError('denied');
}

/** Of the given languages the device's own, or else another region's form of it. */
export function ownLanguage(languages: string[]): string | undefined {
  const [{ languageTag, languageCode }] = getLocales();
  const forms = languages.filter((language) => language.split('-')[0] === languageCode);
  return [languageTag, 'en-US'].find((tag) => forms.includes(tag)) ?? forms[0];
}

/** Android 13 times no words. */
function heardOf(results: ExpoSpeechRecognitionResult[], samples: Float32Array): Heard[] {
  if (results.some(({ segments }) => segments.length === 0)) {
    return spreadOverSpeech(results.map(({ transcript }) => transcript).join(' '), samples);
  }
  return results
    .flatMap(({ segments }) => segments)
    .map(({ startTimeMillis, endTimeMillis, segment }) => ({
      startMs: startTimeMillis,
      endMs: endTimeMillis,
      text: segment,
    }));
}

function listen(options: ExpoSpeechRecognitionOptions, signal: AbortSignal) {
  return new Promise<ExpoSpeechRecognitionResult[]>((resolve, reject) => {
    const finals: ExpoSpeechRecognitionResult[] = [];
    let failure: HearingError | null = null;
    function end() {
      clearTimeout(limit);
      signal.removeEventListener('abort', abort);
      subscriptions.forEach((subscription) => subscription.remove());
      if (failure) reject(failure);
      else resolve(finals);
    }
    const abort = () => Speech.abort();
    const limit = setTimeout(() => {
      failure = new HearingError('engine', 'no answer');
      end();
      abort();
    }, PIECE_LIMIT_MS);
    const subscriptions = [
      Speech.addListener('result', ({ isFinal, results: [best] }) => {
        if (isFinal && best?.transcript.trim()) finals.push(best);
      }),
      Speech.addListener('error', ({ error, message }) => {
        failure ??= errorOfCode(error, message);
      }),
      Speech.addListener('end', end),
    ];
    signal.addEventListener('abort', abort);
    Speech.start(options);
  });
}

/** The caller has checked that the options keep the sound where the user allows it. */
export const recogniser =
  (options: ExpoSpeechRecognitionOptions): Recognise =>
  async (samples, signal) => {
    const folder = scratchFolder();
    try {
      const piece = new File(folder, 'piece.wav');
      piece.write(wavOf(samples));
      const audioSource = { uri: piece.uri, sampleRate: SAMPLE_RATE_HZ, audioChannels: 1 };
      const results = await listen(
        { ...options, audioSource, continuous: true, addsPunctuation: true, maxAlternatives: 1 },
        signal,
      );
      return heardOf(results, samples);
    } finally {
      folder.delete();
    }
  };
