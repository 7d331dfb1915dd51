import { clockText } from '@notebook/domain/time/clockText';
import { noonOf } from '@notebook/domain/time/day';
import { i18n } from '@/i18n';
import { dateText } from '@/i18n/dates';
import type { ShowRow } from '@/services/db/showRows';

const t = i18n.getFixedT(null, 'shows');

export const dayText = (day: string) => dateText(noonOf(day));

export const joined = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

export const showName = ({ venueName, setName }: Pick<ShowRow, 'venueName' | 'setName'>) =>
  venueName || setName || t('show.title');

export const showFigures = ({ date, stageSec, stars }: ShowRow) =>
  joined(
    dayText(date),
    stageSec !== null && clockText(stageSec),
    t('show.bitCount', { count: stars.length }),
  );
