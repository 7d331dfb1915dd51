import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as Speech } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { HearingError, type OpenSpeechEngine } from './hearing';
import { askPermission, ownLanguage, recogniser } from './phoneSpeech';

/** Before Android 13 the library uses a server whatever it is told, and listens to the room. */
const FIRST_API_LEVEL = 33;
/** The phone's default service could be anyone's. */
const PLATFORM_SERVICES = ['com.google.android.tts', 'com.google.android.googlequicksearchbox'];

export const openSpeechEngine: OpenSpeechEngine = async ({ allowCloud, mayFetchLanguage }) => {
  if (Number(Platform.Version) < FIRST_API_LEVEL) throw new HearingError('unsupported');
  await askPermission();
  const { locales, installedLocales } = Speech.supportsOnDeviceRecognition()
    ? await Speech.getSupportedLocales({})
    : { locales: [], installedLocales: [] };

  const installed = ownLanguage(installedLocales);
  if (installed) return recogniser({ lang: installed, requiresOnDeviceRecognition: true });

  const offered = ownLanguage(locales);
  if (offered && mayFetchLanguage) {
    const { status } = await Speech.androidTriggerOfflineModelDownload({ locale: offered });
    if (status === 'download_success') {
      return recogniser({ lang: offered, requiresOnDeviceRecognition: true });
    }
  }
  if (!allowCloud) throw new HearingError(offered ? 'languageMissing' : 'notOnDevice');

  const services = Speech.getSpeechRecognitionServices();
  const service = PLATFORM_SERVICES.find((name) => services.includes(name));
  if (!service) throw new HearingError('unsupported');
  const [{ languageTag }] = getLocales();
  return recogniser({ lang: languageTag, androidRecognitionServicePackage: service });
};
