import { SAMPLE_RATE_HZ } from '../pcm';

const ROOM_LEVEL = 0.002;
const SYLLABLE_SEC = 0.22;
const VOWELS_HZ = [700, 300, 500, 850, 400];

function createRandom(seed: number) {
  return () => (seed = (seed * 48_271) % 2_147_483_647) / 1_073_741_823.5 - 1;
}

function createResonator(widthHz: number) {
  const radius = Math.exp((-Math.PI * widthHz) / SAMPLE_RATE_HZ);
  let [last, before] = [0, 0];
  return (input: number, centreHz: number) => {
    const pull = 2 * radius * Math.cos((2 * Math.PI * centreHz) / SAMPLE_RATE_HZ);
    [last, before] = [input * (1 - radius) + pull * last - radius ** 2 * before, last];
    return last;
  };
}

function sound(seconds: number, sampleAt: (sec: number, index: number) => number) {
  const room = createRandom(7);
  return Float32Array.from(
    { length: Math.round(seconds * SAMPLE_RATE_HZ) },
    (_, index) => sampleAt(index / SAMPLE_RATE_HZ, index) + ROOM_LEVEL * room(),
  );
}

export const quietRoom = (seconds: number) => sound(seconds, () => 0);

/** A buzz through a vowel that changes, swells and dips with each syllable. */
export function speech(seconds: number) {
  const mouth = createResonator(150);
  return sound(seconds, (sec, index) => {
    const syllable = sec / SYLLABLE_SEC;
    const vowelHz = VOWELS_HZ[Math.floor(syllable) % VOWELS_HZ.length]!;
    return mouth(index % 128 === 0 ? 4 : 0, vowelHz) * Math.sin(Math.PI * syllable) ** 2;
  });
}

/** Many open voices at once: a wash around 1 kHz that dies away. */
export function laughter(seconds: number) {
  const random = createRandom(11);
  const mouths = createResonator(400);
  return sound(seconds, (sec) => 0.3 * mouths(random(), 1_050) * (1 - (0.6 * sec) / seconds));
}

/** About forty short, bright claps a second. */
export function applause(seconds: number) {
  const random = createRandom(13);
  const hands = createResonator(1_500);
  let clap = 0;
  return sound(seconds, () => {
    clap = random() > 0.995 ? 1 : clap * 0.99;
    return 0.5 * hands(clap * random(), 2_200);
  });
}

/** Two voices that hold one open note. */
export function booing(seconds: number) {
  const voice = (hz: number, sec: number) => Math.sin(2 * Math.PI * hz * sec);
  return sound(seconds, (sec) => 0.05 * (voice(880, sec) + voice(1_130, sec)));
}

export function joined(...parts: Float32Array[]) {
  const whole = new Float32Array(parts.reduce((sum, { length }) => sum + length, 0));
  parts.reduce((at, part) => (whole.set(part, at), at + part.length), 0);
  return whole;
}

/** Fifteen seconds, with a laugh from the eighth to the eleventh. */
export const oneJoke = () =>
  joined(quietRoom(1), speech(6.6), quietRoom(0.4), laughter(3), quietRoom(1), speech(3));
