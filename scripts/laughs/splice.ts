import { msOfSamples, samplesOfMs } from '@notebook/domain/sound/pcm';

export interface Clip {
  name: string;
  samples: Float32Array;
}
export type Clips = Record<'speech' | 'laugh' | 'not-laugh', Clip[]>;

export interface Part {
  kind: keyof Clips | 'silence';
  name: string;
  startMs: number;
  endMs: number;
}

const SHOW_SAMPLES = samplesOfMs(300_000);
const VOICE_RMS = 0.05;
const CROWD_UNDER_VOICE_DB = [0, 12] as const;
const ROOM_UNDER_VOICE_DB = [20, 35] as const;
/** What follows a clip of speech. The rest of the time it is a pause. */
const CHANCE = { laugh: 0.6, 'not-laugh': 0.15 };

/** Numbers from 0 to 1 that repeat for a seed. */
export function seededRandom(seed: number) {
  let state = Math.imul(seed + 1, 0x9e3779b1);
  return () => (state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0) / 2 ** 32;
}

function atLevel(samples: Float32Array, underVoiceDb: number) {
  const rms = Math.sqrt(samples.reduce((sum, x) => sum + x * x, 0) / samples.length) || 1;
  const gain = (VOICE_RMS / rms) * 10 ** (-underVoiceDb / 20);
  return samples.map((x) => x * gain);
}

/** Hiss over rumble. */
function roomNoise(length: number, random: () => number) {
  let rumble = 0;
  return new Float32Array(length).map(() => {
    const hiss = random() - 0.5;
    rumble = 0.95 * rumble + hiss;
    return rumble + hiss / 2;
  });
}

/** About five minutes of speech, crowd sounds and pauses over a room's noise. */
export function spliceShow(clips: Clips, random: () => number) {
  const between = ([least, most]: readonly [number, number]) => least + random() * (most - least);
  const placed: { at: number; samples: Float32Array }[] = [];
  const parts: Part[] = [];
  let length = 0;
  function add(kind: Part['kind'], { name, samples }: Clip) {
    placed.push({ at: length, samples });
    const startMs = msOfSamples(length);
    length += samples.length;
    parts.push({ kind, name, startMs, endMs: msOfSamples(length) });
  }
  function addOneOf(kind: keyof Clips, underVoiceDb: number) {
    const clip = clips[kind][Math.floor(random() * clips[kind].length)];
    if (clip) add(kind, { ...clip, samples: atLevel(clip.samples, underVoiceDb) });
  }

  while (length < SHOW_SAMPLES) {
    addOneOf('speech', 0);
    const chance = random();
    if (chance < CHANCE.laugh + CHANCE['not-laugh']) {
      addOneOf(chance < CHANCE.laugh ? 'laugh' : 'not-laugh', between(CROWD_UNDER_VOICE_DB));
    } else {
      const samples = new Float32Array(samplesOfMs(between([200, 4_000])));
      add('silence', { name: 'silence', samples });
    }
  }
  const sound = atLevel(roomNoise(length, random), between(ROOM_UNDER_VOICE_DB));
  for (const { at, samples } of placed) samples.forEach((x, index) => (sound[at + index]! += x));
  return { sound, parts };
}
