import fc from 'fast-check';
import { captionAt } from '../captions';
import { laughsPerMinute, leadInTo, nearestLaugh, withLaughAt } from '../markers';
import { packPeaks, PEAKS_MAX_COUNT, unpackPeaks } from '../peaks';
import { keptPart, lengthMs, stepSeconds, TRIM_MIN_MS, trimTo } from '../trim';

const laugh = (atMs) => ({ atMs, durationMs: 900, strength: 0.5 });

test('handles never cross or leave the recording, wherever they are dragged', () => {
  const move = fc.tuple(
    fc.constantFrom('start', 'end'),
    fc.oneof(fc.integer({ min: -9e3, max: 5e4 }), fc.constantFrom(Infinity, -Infinity)),
  );
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 4e4 }), fc.array(move), (durationMs, moves) => {
      let trim = { durationMs, trimStartMs: 0, trimEndMs: null };
      for (const [edge, toMs] of moves) trim = trimTo(trim, edge, toMs);
      expect(keptPart(trim)).toEqual({
        startMs: trim.trimStartMs,
        endMs: trim.trimEndMs ?? durationMs,
      });
      expect(trim.trimStartMs).toBeGreaterThanOrEqual(0);
      expect(lengthMs(keptPart(trim))).toBeGreaterThanOrEqual(Math.min(durationMs, TRIM_MIN_MS));
    }),
    { seed: 1 },
  );
});

test('a key moves to the next whole second', () => {
  expect([stepSeconds(21_400, -1), stepSeconds(21_400, 1), stepSeconds(21_000, -1)]).toEqual([
    21_000, 22_000, 20_000,
  ]);
});

test('only laughs in the trimmed part count, and a jump stays inside it', () => {
  const part = { startMs: 10_000, endMs: 40_000 };
  expect(laughsPerMinute([5_000, 11_000, 30_000, 50_000].map(laugh), part)).toBe(4);
  expect([11_000, 30_000].map((atMs) => leadInTo(laugh(atMs), part))).toEqual([10_000, 27_000]);
});

test('a mark goes in order and only once, and a tap finds the nearest', () => {
  const laughs = withLaughAt(withLaughAt([laugh(9_000)], 4_000.4), 4_500);
  expect(laughs.map(({ atMs }) => atMs)).toEqual([4_000, 9_000]);
  expect(nearestLaugh(laughs, 7_000, 5_000)?.atMs).toBe(9_000);
  expect(nearestLaugh(laughs, 20_000, 5_000)).toBeUndefined();
});

test('captions show every word of a long passage once, and nothing between passages', () => {
  const text = Array.from({ length: 30 }, (_, index) => `w${index}`).join(' ');
  const transcript = [{ startMs: 1_000, endMs: 10_000, text, edited: false }];
  expect([1_000, 5_000, 9_999].map((atMs) => captionAt(transcript, atMs)).join(' ')).toBe(text);
  expect(captionAt(transcript, 10_000)).toBe('');
});

test('an hour of levels packs small and keeps its one loud moment', () => {
  const levels = new Float32Array(180_000);
  levels[90_000] = 0.2;
  const peaks = unpackPeaks(packPeaks(levels));
  expect([peaks.length, peaks.indexOf(1)]).toEqual([PEAKS_MAX_COUNT, PEAKS_MAX_COUNT / 2]);
});
