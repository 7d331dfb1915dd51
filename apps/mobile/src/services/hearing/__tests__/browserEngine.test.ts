import { openSpeechEngine } from '../speechEngine.web';

/** Gives the `processLocally` of each recognition that is started. */
function browserWith(state, { knowsLocal = true } = {}) {
  const started = [];
  class SpeechRecognition {
    static available = async () => state;
    start() {
      started.push(this.processLocally);
      this.onend();
    }
  }
  if (knowsLocal) SpeechRecognition.prototype.processLocally = false;
  class AudioContext {
    createBufferSource = () => ({ context: this, connect: (output) => output });
    createBuffer = () => ({ copyToChannel() {} });
    createMediaStreamDestination = () => ({ stream: { getAudioTracks: () => [{}] } });
    close() {}
  }
  Object.assign(globalThis, { SpeechRecognition, AudioContext });
  const value = { language: 'en-GB', userActivation: { hasBeenActive: true } };
  Object.defineProperty(globalThis, 'navigator', { value, configurable: true });
  return started;
}

async function hear(allowCloud) {
  const recognise = await openSpeechEngine({ allowCloud, mayFetchLanguage: false });
  await recognise(new Float32Array(16_000), new AbortController().signal);
}

test('a browser that can recognise speech keeps it, even with the cloud allowed', async () => {
  const started = browserWith('available');
  await hear(false);
  await hear(true);
  expect(started).toEqual([true, true]);
});

test.each([
  ['unavailable', 'notOnDevice'],
  ['downloadable', 'languageMissing'],
  ['downloading', 'languageMissing'],
])('with the language %s, no sound is given until the cloud is allowed', async (state, reason) => {
  const started = browserWith(state);
  await expect(hear(false)).rejects.toMatchObject({ reason });
  expect(started).toEqual([]);
  await hear(true);
  expect(started).toEqual([false]);
});

test('an engine that would ignore the on-device flag is never started', async () => {
  const started = browserWith('available', { knowsLocal: false });
  await expect(hear(true)).rejects.toMatchObject({ reason: 'unsupported' });
  expect(started).toEqual([]);
});
