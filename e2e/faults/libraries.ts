import { createHash, randomUUID } from 'node:crypto';
import { blankBit, blankVersion } from '@notebook/domain/records/blank';
import type { Envelope } from '@notebook/domain/records/envelope';
import { nextStamp, type Stamp } from '@notebook/domain/records/stamp';
import { changesFileName } from '@notebook/domain/sync/fileNames';
import { inChunks } from '@/utils/collections';
import { makeCorpus, type Note } from '../../bench/lib/corpus';

const WRITTEN_AT = Date.UTC(2026, 0, 1);
const DISTINCT_NOTES = 500;
const RECORDS_PER_FILE = 1_000;

let corpus: Note[] | undefined;
function notesOf(bits: number): Note[] {
  const notes = (corpus ??= makeCorpus(DISTINCT_NOTES).notes);
  return Array.from({ length: bits }, (_, index) => notes[index % DISTINCT_NOTES]!);
}

/** The records of a library that another device wrote. */
export function library(bits: number, device: string): Envelope[] {
  let stamp: Stamp | null = null;
  const envelope = (kind: Envelope['kind'], data: NonNullable<Envelope['data']>): Envelope => {
    stamp = nextStamp(stamp, WRITTEN_AT, device);
    return { kind, id: data.id, stamp, seen: {}, deleted: false, data };
  };
  return notesOf(bits).flatMap(({ title, body }) => {
    const version = { ...blankVersion(randomUUID(), randomUUID(), WRITTEN_AT), body };
    const bit = { ...blankBit(version.bitId, version.id, WRITTEN_AT), title };
    return [envelope('bit', bit), envelope('version', version)];
  });
}

export const markdown = (bits: number) =>
  notesOf(bits)
    .map(({ title, body }) => `# ${title}\n${body}`)
    .join('\n');

/** The records as a sync folder holds them: each file's name and text. */
export const changeFiles = (records: Envelope[], device: string) =>
  Array.from(inChunks(records, RECORDS_PER_FILE), (chunk) => {
    const text = JSON.stringify({ records: chunk });
    const hash = createHash('sha256').update(text).digest('hex').slice(0, 32);
    return { name: changesFileName(chunk.at(-1)!.stamp, device, hash), text };
  });
