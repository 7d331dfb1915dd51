import { findLabel, LABEL_MAX_CHARS, labelKey } from '../labels/labelName';
import { UNSPACED_RANGES } from '../text/words';

const TAG_CHARACTERS = '\\p{L}\\p{M}\\p{N}_';
/** A tag starts a word, so "C#", "f#ck" and the end of a web address are text. */
const HASH = `(?<![^\\s(${UNSPACED_RANGES}。，！？])[#＃]`;
/** It starts with a letter, so "#1 fan" is text too. */
const TAG = new RegExp(`${HASH}(\\p{L}[${TAG_CHARACTERS}]*(?:-[${TAG_CHARACTERS}]+)*)`, 'gu');
const TAG_BEING_TYPED = new RegExp(`${HASH}(\\p{L}[${TAG_CHARACTERS}-]*)?$`, 'u');
const NOT_IN_TAG = /[^\p{L}\p{M}\p{N}]+/gu;
const ONLY_A_GAP = /^[\s,]*$/;

/** How a label is typed after `#`: "crowd work" as "crowd-work". */
const hashtagOf = (name: string) => name.replace(NOT_IN_TAG, '-').replace(/^-|-$/g, '');

export const canBeHashtag = (name: string) => /^\p{L}/u.test(hashtagOf(name));

interface Tag {
  name: string;
  start: number;
  end: number;
}

/** Tags that only trail or lead a line leave it. One that is part of a sentence keeps its word. */
function withoutTags(line: string, tags: Tag[]): string {
  const inner = [...tags];
  let to = line.length;
  for (let tag; (tag = inner.at(-1)) && ONLY_A_GAP.test(line.slice(tag.end, to)); inner.pop()) {
    to = tag.start;
  }
  let from = 0;
  for (const tag of inner) {
    const startsSentence = /^(?:\s+\p{Ll}|\S)/u.test(line.slice(tag.end, to));
    if (line.slice(from, tag.start).trim() !== '' || startsSentence) break;
    from = tag.end;
  }
  const hashes = inner.map(({ start }) => start).filter((start) => start >= from);
  const kept = [from - 1, ...hashes]
    .map((hash, at) => line.slice(hash + 1, hashes[at] ?? to))
    .join('');
  return from > 0 ? kept.trim() : kept.trimEnd();
}

interface Captured {
  body: string;
  labelNames: string[];
}

/** Parts captured text into a body and labels. A tag takes the name of the label that it spells. */
export function readCapture(text: string, labels: { name: string }[]): Captured {
  const names = new Set<string>();
  const lines = text.split(/\r\n?|\n/).flatMap((line) => {
    const tags = Array.from(line.matchAll(TAG), ({ 0: whole, 1: name = '', index }) => ({
      name,
      start: index,
      end: index + whole.length,
    })).filter(({ name }) => name.length <= LABEL_MAX_CHARS);
    tags.forEach(({ name }) => names.add(name));
    return tags.length === 0 ? [line] : withoutTags(line, tags) || [];
  });
  const spelling = (name: string) => labelKey(hashtagOf(name));
  const spelled = new Map(labels.map((label) => [spelling(label.name), label]));
  return {
    // Tags alone are still an idea, and a bit with no text would be lost in the list.
    body: lines.join('\n').trim() || [...names].join(' '),
    labelNames: [...names].map(
      (name) => (findLabel(labels, name) ?? spelled.get(spelling(name)))?.name ?? name,
    ),
  };
}

/** The tag that ends at the caret, without its `#`. Null when the caret is not at one. */
export function tagAtCaret(text: string, caret: number): string | null {
  const match = TAG_BEING_TYPED.exec(text.slice(Math.max(0, caret - LABEL_MAX_CHARS - 2), caret));
  return match && (match[1] ?? '');
}

/** Replaces the tag at the caret with a label's. */
export function completeTag(text: string, caret: number, labelName: string): string {
  const before = text.slice(0, caret - (tagAtCaret(text, caret)?.length ?? 0));
  return `${before}${hashtagOf(labelName)} ${text.slice(caret).replace(/^ /, '')}`;
}
