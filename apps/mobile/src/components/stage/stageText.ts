import { deltaOf } from '@notebook/domain/stage/practice';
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
