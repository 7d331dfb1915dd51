import { joined, laughter, quietRoom, speech } from '../../sound/__tests__/madeSound';
import { samplesOfMs } from '../../sound/pcm';
import { linesOf } from '../lines';
import { createPieceCutter } from '../pieces';
import { spreadOverSpeech } from '../spread';

test('untimed words go to where someone speaks, and not to the pause or the laugh', () => {
  const sound = joined(quietRoom(5), speech(2), laughter(4), quietRoom(3), speech(2), quietRoom(6));
  const heard = spreadOverSpeech('my gym sent a card they miss my money', sound);
  const lines = linesOf(heard, { startMs: 60_000, endMs: 82_000 });
  expect(lines.map(({ text, startMs }) => [text, Math.round(startMs / 1_000)])).toEqual([
    ['my gym sent a card', 65],
    ['they miss my money', 74],
  ]);
});

test('untimed words in steady sound share the whole piece', () => {
  const heard = spreadOverSpeech('one two', laughter(7));
  expect(heard.map(({ startMs }) => Math.round(startMs / 1_000))).toEqual([0, 4]);
});

test('resumed pieces are cut in a pause, and keep their place', () => {
  const fromMs = 5_000;
  const sound = joined(speech(40), quietRoom(1), speech(20));
  const cutter = createPieceCutter(fromMs);
  const [first, second, ...others] = [...cutter.push(sound), ...cutter.finish()];
  expect([first.startMs, second.startMs, second.endMs, others]).toEqual([
    fromMs,
    first.endMs,
    61_000,
    [],
  ]);
  expect(Math.floor(first.endMs / 1_000)).toBe(40);
  expect(second.samples.subarray(0, 99)).toEqual(
    sound.subarray(samplesOfMs(second.startMs)).subarray(0, 99),
  );
});
