import { requireOptionalNativeModule } from 'expo';
import {
  AudioModule,
  AudioQuality,
  IOSOutputFormat,
  requestNotificationPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type RecordingOptions,
} from 'expo-audio';
import { Camera as CameraPermissions } from 'expo-camera';
import { AppState, Platform } from 'react-native';
import { collectSpool } from './spool';
import {
  BlockedError,
  type Camera,
  type Equipment,
  type Obstacles,
  type Rolling,
  type Take,
  type Viewfinder,
} from './take';

const WATCH_MS = 1_000;
const CAMERA_WAIT_MS = 10_000;

/** A bare AAC stream plays up to wherever it was cut off. An unfinished M4A does not play at all. */
const SOUND: RecordingOptions = {
  extension: '.aac',
  directory: 'document',
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: 96_000,
  android: { outputFormat: 'aac_adts', audioEncoder: 'aac' },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
  web: {},
};

/** Only iOS has the module. Recording matters more than cues, so a refusal does not stop it. */
const allowHaptics = () =>
  requireOptionalNativeModule<{ allow(): Promise<void> }>('RecordingHaptics')
    ?.allow()
    .catch(() => undefined);

async function askPermission({ kind }: Take) {
  const obstacles: Obstacles = {};
  if (!(await requestRecordingPermissionsAsync()).granted) obstacles.microphone = 'denied';
  if (kind === 'video' && !(await CameraPermissions.requestCameraPermissionsAsync()).granted) {
    obstacles.camera = 'denied';
  }
  if (Object.keys(obstacles).length > 0) throw new BlockedError(obstacles);
}

async function recordSound(): Promise<Rolling> {
  const isAndroid = Platform.OS === 'android';
  await setAudioModeAsync({
    allowsRecording: true,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
    // Android records under a locked screen only while it may show a notification.
    allowsBackgroundRecording: !isAndroid || (await requestNotificationPermissionsAsync()).granted,
  });
  const recorder = new AudioModule.AudioRecorder({
    ...SOUND,
    ...SOUND[isAndroid ? 'android' : 'ios'],
  });
  try {
    await recorder.prepareToRecordAsync(SOUND);
    await allowHaptics();
    recorder.record();
    if (!recorder.isRecording) throw new BlockedError({ microphone: 'busy' });
  } catch (error) {
    recorder.release();
    throw error;
  }

  let stop = () => {};
  const stopped = new Promise<void>((resolve, reject) => {
    stop = resolve;
    recorder.addListener('recordingStatusUpdate', ({ isFinished, hasError, error }) => {
      if (hasError) reject(new Error(error ?? undefined));
      else if (isFinished) resolve();
    });
  });
  // A call pauses it, and the system does not always resume it.
  const watch = setInterval(() => {
    if (recorder.isRecording || AppState.currentState !== 'active') return;
    try {
      recorder.record();
      if (!recorder.isRecording) stop();
    } catch {
      stop();
    }
  }, WATCH_MS);
  const ended = stopped.finally(async () => {
    clearInterval(watch);
    await recorder.stop().finally(() => recorder.release());
  });
  return { ended, stop };
}

async function film(show: (viewfinder: Viewfinder) => void): Promise<Rolling> {
  let timer: ReturnType<typeof setTimeout>;
  const camera = await new Promise<Camera>((onReady, reject) => {
    const onError = () => reject(new BlockedError({ camera: 'missing' }));
    timer = setTimeout(onError, CAMERA_WAIT_MS);
    show({ onReady, onError });
  }).finally(() => clearTimeout(timer));
  await allowHaptics();
  return { ended: camera.recordAsync(), stop: () => camera.stopRecording() };
}

export const equipment: Equipment = {
  async start(take, _media, show) {
    await askPermission(take);
    return take.kind === 'audio' ? recordSound() : film(show);
  },
  collect: collectSpool,
};
