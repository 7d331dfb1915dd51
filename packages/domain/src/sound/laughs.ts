import type { Laugh } from '../records/recording';
import { FRAME_MS, SILENCE_DB, type Bands } from './bands';

/** Longer than any vowel, and about the shortest laugh that a room gives. */
const WINDOW_FRAMES = 36;
const HOP_FRAMES = 4;
/** The room's quietest and loudest moments are taken from this many hops: 20 seconds. */
const ROOM_HOPS = 200;

const OVER_QUIET_MIN_DB = 8;
const UNDER_LOUD_MAX_DB = 30;
/** Speech dips and changes colour with each syllable. A crowd does neither. */
const WAVER_MAX_DB = 3.9;
/** Mid over low. Voices, boos and oohs are darker. */
const OPENNESS_MIN_DB = -1.5;
/** High over mid. Applause is brighter. */
const BRIGHTNESS_MAX_DB = -2.5;
/** Thin applause is no brighter than a laugh, but its claps stand out of the wash. */
const CRACKLE_MAX = 3;
/** What a laugh may miss the four limits above by, as it swells and dies away. */
const SLACK = { waverDb: 0.5, opennessDb: 3, brightnessDb: 1, crackle: 0.3 };
/** A held note, such as a boo, is nearer to a pure tone than any laugh is throughout. */
const CRACKLE_MIN = 2.6;
/** One lucky window is not a laugh. */
const CLEAR_WINDOWS_MIN = 2;

const ONSET_UNDER_DB = 6;
/** A laugh that catches its breath for this long is still one laugh. */
const GAP_MAX_MS = 400;
/** Anything as steady for longer is the room: a fan, or a bar full of talk. */
const LENGTH_MAX_MS = 18_000;
const FULL_STRENGTH = { ms: 4_000, overQuietDb: 30 };

const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;

/** The standard deviation about a straight line, so that dying away does not count. */
function waverOf(values: number[]): number {
  const middle = (values.length - 1) / 2;
  const level = mean(values);
  const slope =
    mean(values.map((value, at) => value * (at - middle))) / ((values.length ** 2 - 1) / 12);
  return Math.sqrt(mean(values.map((value, at) => (value - level - slope * (at - middle)) ** 2)));
}

function judge(window: Bands[], room: number[]) {
  const mids = window.map(({ mid }) => mid);
  const openings = window.map(({ low, mid }) => mid - low);
  const brightnesses = window.map(({ mid, high }) => high - mid);
  const level = mean(mids);
  const openness = mean(openings);
  const brightness = mean(brightnesses);
  if (openness < OPENNESS_MIN_DB - SLACK.opennessDb) return null;
  if (brightness > BRIGHTNESS_MAX_DB + SLACK.brightnessDb) return null;
  const crackle = mean(window.map((bands) => bands.crackle));
  if (crackle > CRACKLE_MAX + SLACK.crackle) return null;
  const overQuiet = level - Math.min(...room);
  if (overQuiet < OVER_QUIET_MIN_DB || Math.max(...room) - level > UNDER_LOUD_MAX_DB) return null;
  const waver = mean([mids, openings, brightnesses].map(waverOf));
  if (waver > WAVER_MAX_DB + SLACK.waverDb) return null;
  const clear =
    waver <= WAVER_MAX_DB &&
    openness >= OPENNESS_MIN_DB &&
    brightness <= BRIGHTNESS_MAX_DB &&
    crackle >= CRACKLE_MIN &&
    crackle <= CRACKLE_MAX;
  return { overQuiet, clear };
}

/** How many frames of a laugh's first window are still the pause before it. */
function leadInOf(window: Bands[]): number {
  const level = mean(window.slice(WINDOW_FRAMES / 2).map(({ mid }) => mid));
  return window.findIndex(({ mid }) => mid >= level - ONSET_UNDER_DB);
}

interface Run {
  startMs: number;
  endMs: number;
  overQuiet: number;
  clearWindows: number;
}

function laughOf({ startMs, endMs, overQuiet, clearWindows }: Run): Laugh[] {
  const durationMs = endMs - startMs;
  if (clearWindows < CLEAR_WINDOWS_MIN || durationMs > LENGTH_MAX_MS) return [];
  const shares = [durationMs / FULL_STRENGTH.ms, overQuiet / FULL_STRENGTH.overQuietDb];
  const strength = Math.round(100 * mean(shares.map((share) => Math.min(1, share)))) / 100;
  return [{ atMs: startMs, durationMs, strength }];
}

/** Takes frame after frame, and holds only the last few. */
export function createLaughDetector() {
  const laughs: Laugh[] = [];
  const window: Bands[] = [];
  const room: number[] = [];
  let frames = 0;
  let run: Run | null = null;

  function listenToRoom() {
    const hop = window.slice(-HOP_FRAMES).map(({ mid }) => mid);
    // A microphone that is not open yet says nothing of the room.
    if (Math.min(...hop) > SILENCE_DB + 1) room.push(mean(hop));
    if (room.length > ROOM_HOPS) room.shift();
  }

  function push(bands: Bands) {
    window.push(bands);
    if (window.length > WINDOW_FRAMES) window.shift();
    if (++frames % HOP_FRAMES !== 0) return;
    listenToRoom();
    const verdict = frames >= WINDOW_FRAMES && judge(window, room);
    if (!verdict) return;
    const startMs = (frames - WINDOW_FRAMES) * FRAME_MS;
    if (!run || startMs - run.endMs > GAP_MAX_MS) {
      if (run) laughs.push(...laughOf(run));
      run = { startMs, endMs: 0, overQuiet: 0, clearWindows: 0 };
    }
    run.endMs = frames * FRAME_MS;
    run.overQuiet = Math.max(run.overQuiet, verdict.overQuiet);
    if (verdict.clear && run.clearWindows++ === 0) {
      run.startMs = startMs + leadInOf(window) * FRAME_MS;
    }
  }

  return { push, finish: (): Laugh[] => [...laughs, ...(run ? laughOf(run) : [])] };
}
