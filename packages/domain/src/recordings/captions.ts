import type { TranscriptSegment } from '../records/recording';

/** About two lines over a phone's video. */
const CAPTION_MAX_WORDS = 12;

/** What is being said. A long passage is shown in equal parts, spread over its time. */
export function captionAt(transcript: TranscriptSegment[], atMs: number): string {
  const segment = transcript.findLast(({ startMs, endMs }) => startMs <= atMs && atMs < endMs);
  if (!segment) return '';
  const words = segment.text.trim().split(/\s+/);
  const parts = Math.ceil(words.length / CAPTION_MAX_WORDS);
  const part = Math.floor(((atMs - segment.startMs) / (segment.endMs - segment.startMs)) * parts);
  const edge = (index: number) => Math.round((index * words.length) / parts);
  return words.slice(edge(part), edge(part + 1)).join(' ');
}
