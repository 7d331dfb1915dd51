import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { createAnalyser } from '@notebook/domain/sound/analyser';
import { SAMPLE_RATE_HZ } from '@notebook/domain/sound/pcm';
import { stop } from '../lib/run.mjs';
import { seededRandom, spliceShow, type Clip, type Part } from './splice';
import { tally } from './tally';

const SHOWS = 24;
const FIVE_MINUTES_MS = 300_000;
const USAGE = 'Usage: npm run score:laughs -- FOLDER (with speech/, laugh/ and not-laugh/ in it)';

function decode(file: string): Float32Array {
  const format = ['-ac', '1', '-ar', String(SAMPLE_RATE_HZ), '-f', 'f32le', '-'];
  try {
    const bytes = execFileSync('ffmpeg', ['-v', 'error', '-i', file, ...format], {
      maxBuffer: Infinity,
    });
    return new Float32Array(Uint8Array.from(bytes).buffer);
  } catch (error) {
    return stop(`ffmpeg must be installed and able to read ${file}: ${String(error)}`);
  }
}

function readClips(folder: string): Clip[] {
  return (existsSync(folder) ? readdirSync(folder) : [])
    .filter((name) => /^[^.].*\.(wav|flac|mp3|m4a|aac|ogg|opus|webm|aiff?)$/i.test(name))
    .sort()
    .map((name) => ({ name, samples: decode(path.join(folder, name)) }))
    .filter(({ samples }) => samples.length > 0);
}

const folder = path.resolve(process.env.INIT_CWD ?? '.', process.argv[2] ?? stop(USAGE));
const clips = {
  speech: readClips(path.join(folder, 'speech')),
  laugh: readClips(path.join(folder, 'laugh')),
  'not-laugh': readClips(path.join(folder, 'not-laugh')),
};
for (const kind of ['speech', 'laugh'] as const) {
  if (clips[kind].length === 0) stop(`No sound in ${path.join(folder, kind)}.\n${USAGE}`);
}

const played: Part[] = [];
const found: Part[] = [];
const falselyMarked: Part[] = [];
for (let seed = 0; seed < SHOWS; seed++) {
  const { sound, parts } = spliceShow(clips, seededRandom(seed));
  const analyser = createAnalyser();
  analyser.push(sound);
  const result = tally(parts, analyser.finish().laughs);
  played.push(...parts);
  found.push(...result.found);
  falselyMarked.push(...result.falselyMarked);
}

const ofKind = (parts: Part[], kind: Part['kind']) => parts.filter((part) => part.kind === kind);
const labelOf = ({ kind, name }: Part) =>
  kind === 'speech' || kind === 'silence' ? kind : `${kind}/${name}`;

console.log(`${SHOWS} spliced shows of five minutes`);
for (const label of [...new Set(played.map(labelOf))].sort()) {
  const count = (parts: Part[]) => parts.filter((part) => labelOf(part) === label).length;
  const hits = label.startsWith('laugh/') ? `, ${count(found)} found` : '';
  console.log(`  ${label}: ${count(played)} played${hits}, ${count(falselyMarked)} false marks`);
}

const laughs = ofKind(played, 'laugh').length;
const marks = found.length + falselyMarked.length;
const speechMs = ofKind(played, 'speech').reduce((sum, p) => sum + p.endMs - p.startMs, 0);
const falseRate = (ofKind(falselyMarked, 'speech').length * FIVE_MINUTES_MS) / speechMs;
const share = (part: number, whole: number) => (part / (whole || 1)).toFixed(2);
console.log(`Precision ${share(found.length, marks)}, recall ${share(found.length, laughs)}`);
console.log('F1 counts every false mark; the rate counts those in speech.');
console.log(
  `F1 ${share(2 * found.length, laughs + marks)}, false marks per 5 min ${falseRate.toFixed(1)}`,
);
