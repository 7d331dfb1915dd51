import fc from 'fast-check';
import { parseLength } from '../../time/parseLength';
import { advanceClock, restoreClock, startClock } from '../clock';
import { faceOf } from '../face';
import { parseCue } from '../parseCue';
import { deltaOf, FIRST_STEP, lengthsFrom, moveToStep, pacingOf, segmentsOf } from '../practice';
import { cuesAhead, dueCue, planShow } from '../showPlan';

const HOUR_MS = 3_600_000;
const at = (wallMs, monotonicMs, inFront = true) => ({ wallMs, monotonicMs, inFront });
const after = (first, ...rest) => rest.reduce(advanceClock, startClock(first));

describe('the clock', () => {
  test('ignores the wall clock while the app is in front', () => {
    expect(after(at(HOUR_MS, 0), at(0, 1000), at(9 * HOUR_MS, 2000)).elapsedMs).toBe(2000);
  });

  test('adds the wall-clock gap across a sleep', () => {
    expect(after(at(0, 0), at(1000, 1000, false), at(61_000, 1200)).elapsedMs).toBe(61_000);
  });

  test('keeps the time that it saw pass when the wall clock is set back out of sight', () => {
    expect(after(at(HOUR_MS, 0, false), at(0, 20_000)).elapsedMs).toBe(20_000);
  });

  test('adds the gap after a relaunch, but not a negative one, nor while paused', () => {
    const stored = { elapsedMs: 5000, wallMs: HOUR_MS, paused: false };
    expect(restoreClock(stored, at(HOUR_MS + 7000, 3)).elapsedMs).toBe(12_000);
    expect(restoreClock(stored, at(0, 3)).elapsedMs).toBe(5000);
    expect(restoreClock({ ...stored, paused: true }, at(2 * HOUR_MS, 3)).elapsedMs).toBe(5000);
  });

  test('never runs backwards, whatever the device reports', () => {
    const reading = fc.record({ wallMs: fc.nat(), monotonicMs: fc.nat(), inFront: fc.boolean() });
    const holds = fc.property(fc.array(fc.tuple(reading, fc.boolean())), (events) => {
      let clock = startClock(at(0, 0));
      for (const [now, relaunched] of events) {
        const next = (relaunched ? restoreClock : advanceClock)(clock, now);
        expect(next.elapsedMs).toBeGreaterThanOrEqual(clock.elapsedMs);
        clock = next;
      }
    });
    fc.assert(holds, { seed: 6 });
  });
});

describe('the face', () => {
  test.each([
    [300, 300, { elapsed: '5:00', remaining: '0:00', over: false }],
    [301, 300, { elapsed: '5:01', remaining: '+0:01', over: true }],
    [3600, 7200, { elapsed: '1:00:00', remaining: '1:00:00', over: false }],
  ])('at %i s of %i', (elapsed, target, face) => expect(faceOf(elapsed, target)).toEqual(face));

  test('always adds up to the target', () => {
    for (let second = 1; second < 7200; second += 7) {
      const { elapsed, remaining } = faceOf(second, 7200);
      const [a, b] = [elapsed, remaining].map((text) => parseLength(text, 'seconds').seconds);
      expect(a + b).toBe(7200);
    }
  });
});

describe('cues', () => {
  const { cues } = planShow(null, 300, [0, 600, 60, 300, 60, 120]);

  test('are planned in order, once each, and skipped at or above the target', () => {
    expect(cues.map(({ atSec }) => atSec)).toEqual([180, 240, 300]);
  });

  test('fall due once, and only the latest of those missed', () => {
    expect(dueCue(cues, 0, 179)).toBeUndefined();
    expect(dueCue(cues, 0, 250).remainingSec).toBe(60);
    expect(dueCue(cues, 250, 299)).toBeUndefined();
    expect(cuesAhead(cues, 240_000).map(({ inMs }) => inMs)).toEqual([60_000]);
  });

  test.each([
    ['0', { status: 'ok', seconds: 0 }],
    [' 0:00', { status: 'ok', seconds: 0 }],
    ['2m', { status: 'ok', seconds: 120 }],
    ['3h', { status: 'outOfRange' }],
    ['soon', { status: 'unreadable' }],
  ])('can be typed as "%s"', (text, parsed) => expect(parseCue(text)).toEqual(parsed));
});

describe('practice', () => {
  const steps = [60, 90, 120].map((plannedSec, index) => ({
    bitId: `b${index}`,
    versionId: `v${index}`,
    title: '',
    body: '',
    plannedSec,
  }));

  test('is on time within a tenth, inclusive', () => {
    const verdicts = [53, 54, 66, 67].map((actual) => pacingOf(60, actual));
    expect(verdicts).toEqual(['short', 'onTime', 'onTime', 'long']);
  });

  test('writes a delta with its sign', () => {
    const texts = [100, 80, 90, 155].map((actual) => deltaOf(90, actual).text);
    expect(texts).toEqual(['+10', '−10', '0', '+1:05']);
  });

  test('carries on with a bit that it goes back to, and leaves the rest unreached', () => {
    const back = moveToStep(moveToStep(FIRST_STEP, 1, 30_000), 0, 32_000);
    const segments = segmentsOf(steps, moveToStep(back, 1, 62_000), 70_000);
    expect(segments.map(({ actualSec, interrupted }) => [actualSec, interrupted])).toEqual([
      [60, false],
      [10, true],
      [null, false],
    ]);
  });

  test('offers only times that a version can hold', () => {
    const segments = [0, 70, 7201].map((actualSec, index) => ({ ...steps[index], actualSec }));
    expect(lengthsFrom(segments)).toEqual({ v1: 70 });
  });
});
