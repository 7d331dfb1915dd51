import { clockText } from '@notebook/domain/time/clockText';
import { i18n } from '@/i18n';
import type { Reader } from '../db/reader';
import { readResolvedSet } from '../sets/readSet';
import { appLink } from './links';

/** As many as the largest widget shows. */
const LINES_MAX = 12;

/** What the current set's widget draws. NotebookWidgets.swift reads the same fields. */
export interface Glance {
  title: string;
  detail: string;
  lines: string[];
  link: string;
}

export const glanceWithoutSet = (reason: 'locked' | 'noSet'): Glance => ({
  title: i18n.t('outside:currentSet'),
  detail: i18n.t(`outside:${reason}`),
  lines: [],
  link: appLink('sets'),
});

export const lastEditedSets = async (db: Reader) =>
  (await db.all('set')).sort((a, b) => b.updatedAt - a.updatedAt);

export const lengthAgainstTarget = (set: { totalSec: number; targetSec: number }) =>
  i18n.t('outside:length', { total: clockText(set.totalSec), target: clockText(set.targetSec) });

export async function readGlance(db: Reader, lockEnabled: boolean): Promise<Glance> {
  if (lockEnabled) return glanceWithoutSet('locked');
  const [latest] = await lastEditedSets(db);
  const set = latest && (await readResolvedSet(db, latest.id));
  if (!set) return glanceWithoutSet('noSet');
  return {
    title: set.name,
    detail: lengthAgainstTarget(set),
    lines: set.entries.slice(0, LINES_MAX).map(({ label }) => label),
    link: appLink(`sets/${set.id}`),
  };
}
