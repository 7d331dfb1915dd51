import { deltaOf, type Step } from '@notebook/domain/stage/practice';
import { clockText } from '@notebook/domain/time/clockText';
import { i18n } from '@/i18n';

export const cueText = (remainingSec: number) =>
  remainingSec > 0
    ? i18n.t('stage:cue.left', { clock: clockText(remainingSec) })
    : i18n.t('stage:cue.timeUp');

export function deltaText(plannedSec: number, actualSec: number): string {
  const { text, inSeconds } = deltaOf(plannedSec, actualSec);
  return inSeconds ? i18n.t('stage:result.seconds', { delta: text }) : text;
}

export const shownTitle = (title: string) => title || i18n.t('untitledBit');

/** An untitled bit goes by its opening line, which need not be read twice. */
export function wordsUnderTitle({ title, body }: Step): string {
  const [first = '', ...rest] = body.trim().split('\n');
  return first.trim() === title ? rest.join('\n').trim() : body;
}
