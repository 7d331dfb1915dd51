import { requireNativeModule } from 'expo';
import { ExpoSpeechRecognitionModule as Speech } from 'expo-speech-recognition';
import { HearingError, type OpenSpeechEngine } from './hearing';
import { askPermission, ownLanguage, recogniser } from './phoneSpeech';

interface SpeechSupport {
  recognisesOnDevice(language: string): boolean;
}

/** iOS. The library drops its on-device flag when the language lacks support, so that is checked. */
export const openSpeechEngine: OpenSpeechEngine = async ({ allowCloud }) => {
  await askPermission();
  const lang = ownLanguage((await Speech.getSupportedLocales({})).locales);
  if (!lang) throw new HearingError('unsupported');
  const support = requireNativeModule<SpeechSupport>('SpeechSupport');
  return (samples, signal) => {
    // Asked for each piece, since the system can remove a language at any time.
    const onDevice = support.recognisesOnDevice(lang);
    if (!onDevice && !allowCloud) return Promise.reject(new HearingError('notOnDevice'));
    return recogniser({ lang, requiresOnDeviceRecognition: onDevice })(samples, signal);
  };
};
