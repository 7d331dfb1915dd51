import { createAnalyser, withFoundLaughs } from '../analyser';
import { samplesOfMs } from '../pcm';
import { applause, booing, joined, laughter, oneJoke, quietRoom, speech } from './madeSound';

function analyse(samples, chunk = samples.length) {
  const analyser = createAnalyser();
  for (let at = 0; at < samples.length; at += chunk)
    analyser.push(samples.subarray(at, at + chunk));
  return analyser.finish();
}

test.each([1, 0.05])('a laugh is marked where it starts and ends, at a gain of %d', (gain) => {
  const { laughs, durationMs } = analyse(oneJoke().map((sample) => sample * gain));
  expect(durationMs).toBe(15_000);
  expect(laughs).toHaveLength(1);
  expect(Math.abs(laughs[0].atMs - 8_000)).toBeLessThan(300);
  expect(Math.abs(laughs[0].durationMs - 3_000)).toBeLessThan(500);
});

test.each([
  ['digital silence', () => new Float32Array(samplesOfMs(5_000))],
  ['a quiet room', () => quietRoom(5)],
  ['speech', () => speech(15)],
  ['applause', () => applause(5)],
  ['a held note', () => booing(3)],
  ['a burst too short for a laugh', () => laughter(0.3)],
])('%s gets no mark', (_, make) => {
  expect(analyse(joined(quietRoom(1), make(), quietRoom(1))).laughs).toEqual([]);
});

test('how the stream is cut into chunks makes no difference', () => {
  expect(analyse(oneJoke(), 317)).toEqual(analyse(oneJoke()));
});

test('a mark made during the analysis stays, and is not made twice', () => {
  const laugh = (atMs) => ({ atMs, durationMs: 2_000, strength: 0.5 });
  expect(withFoundLaughs([laugh(9_000)], [laugh(1_000), laugh(8_000)])).toEqual([
    laugh(1_000),
    laugh(9_000),
  ]);
});
