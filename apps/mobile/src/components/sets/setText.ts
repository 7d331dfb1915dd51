import type { Paper } from '@notebook/domain/sets/paper';
import { lengthText } from '@notebook/domain/sets/paper';
import {
  fillOf,
  hasOtherActive,
  isBit,
  type ResolvedEntry,
  type TimedEntry,
} from '@notebook/domain/sets/timeline';
import { clockText } from '@notebook/domain/time/clockText';
import type { IconName } from '@/components/ui/Icon';
import { i18n } from '@/i18n';
import type { ResolvedSet } from '@/services/sets/readSet';
import type { Tone } from '@/theme';

const t = i18n.getFixedT(null, 'sets');

export interface Totals {
  totalSec: number;
  targetSec: number;
}

/** An entry of the running order, or one of the bench, which has no place on the clock. */
export type AnyEntry = ResolvedEntry & Partial<Omit<TimedEntry, keyof ResolvedEntry>>;

export const FILL_LOOKS = {
  long: { icon: 'warning', tone: 'bad' },
  exact: { icon: 'checkmark-circle', tone: 'good' },
  short: { icon: 'hourglass-outline', tone: 'second' },
} as const;

/** "0:30 long", "1:10 to fill" or "On target". */
export const stateText = (totals: Totals) =>
  t(`state.${fillOf(totals)}`, { clock: clockText(Math.abs(totals.totalSec - totals.targetSec)) });

export const totalsWords = (totals: Totals) => ({
  total: clockText(totals.totalSec),
  target: clockText(totals.targetSec),
  state: stateText(totals),
});

export const bitName = (title: string) => title || i18n.t('untitledBit');

interface EntryNote {
  label: string;
  tone: Tone;
  icon?: IconName;
}

function roleText({ opener, closer }: AnyEntry): string {
  if (opener) return t('entry.opener');
  return closer ? t('entry.closer') : '';
}

/** What the comic should know about an entry before going on with it. */
export function notesOf(entry: AnyEntry): EntryNote[] {
  const role = roleText(entry);
  const notes: EntryNote[] = role ? [{ label: role, tone: 'accent', icon: 'flag' }] : [];
  if (!isBit(entry)) return notes;
  const caution = (label: string) => notes.push({ label, tone: 'caution', icon: 'warning' });
  const { setup, status, active } = entry.bit;
  if (setup && entry.setupProblem) {
    const key = entry.setupProblem === 'later' ? 'entry.setupLater' : 'entry.setupMissing';
    caution(
      setup.title === null ? t('entry.setupDeleted') : t(key, { title: bitName(setup.title) }),
    );
  }
  if (entry.versionGone) caution(t('entry.versionGone'));
  if (status === 'retired') caution(t('entry.retired'));
  if (entry.repeated) notes.push({ label: t('entry.repeated'), tone: 'neutral', icon: 'copy' });
  if (hasOtherActive(entry)) {
    notes.push({ label: t('entry.otherActive', { name: active.name }), tone: 'neutral' });
  }
  return notes;
}

/** A version that still goes by its letter needs the word before it. */
export function versionText(entry: ResolvedEntry): string {
  if (!isBit(entry)) return t('entry.notABit');
  const { name } = entry.version;
  return name === '' || name.length > 2 ? name : t('entry.version', { name });
}

export function paperOf(set: ResolvedSet): Paper {
  const total = lengthText({ seconds: set.totalSec, estimated: set.estimated });
  return {
    name: set.name,
    language: i18n.language,
    summary: t('paper.summary', { ...totalsWords(set), total }),
    columns: { start: t('paper.start'), entry: t('paper.entry'), length: t('paper.length') },
    entries: set.entries.map((entry) => ({
      ...entry,
      label: bitName(entry.label),
      title: bitName(entry.title),
      note: [versionText(entry), roleText(entry)].filter(Boolean).join(' · '),
    })),
  };
}
