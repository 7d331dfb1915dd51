import { isTimeUp, planShow, type ShowPlan } from '@notebook/domain/stage/showPlan';
import { clockText } from '@notebook/domain/time/clockText';
import { i18n } from '@/i18n';
import type { Reader } from '../db/reader';
import type { DeviceSettings } from '../device/deviceSettings';
import { readResolvedSet } from '../sets/readSet';
import { lastEditedSets, lengthAgainstTarget } from './glance';

const SETS_MAX = 12;
const TIMER_MINUTES = [3, 5, 10, 15, 20, 30, 45, 60];
/** The link to the watch refuses about 65 kB. */
const SETS_MAX_BYTES = 55_000;
const LABEL_MAX_CHARS = 40;

const shortened = (text: string) => [...text].slice(0, LABEL_MAX_CHARS).join('');

/** In words and times, so that the watch only shows it. PhoneLink.swift reads the same fields. */
const finished = (plan: ShowPlan, setId: string, detail: string) => ({
  id: setId || `timer-${plan.targetSec}`,
  setId,
  title: shortened(plan.title) || i18n.t('outside:timer'),
  detail,
  targetSec: plan.targetSec,
  cues: plan.cues.map((cue) => ({
    atSec: cue.atSec,
    isTimeUp: isTimeUp(cue),
    text: isTimeUp(cue)
      ? i18n.t('stage:cue.timeUp')
      : i18n.t('stage:cue.left', { clock: clockText(cue.remainingSec) }),
  })),
  lines: plan.lines.map(({ label, startSec }, index) => ({
    id: String(index),
    label: shortened(label),
    start: clockText(startSec),
  })),
});

export type WatchPlan = ReturnType<typeof finished>;

/** The sets edited last, then plain timers. With the app lock on, only the timers. */
export async function readWatchPlans(
  db: Reader,
  { lockEnabled, cueSec }: Pick<DeviceSettings, 'lockEnabled' | 'cueSec'>,
): Promise<WatchPlan[]> {
  const plans: WatchPlan[] = [];
  for (const { id } of lockEnabled ? [] : (await lastEditedSets(db)).slice(0, SETS_MAX)) {
    const set = await readResolvedSet(db, id);
    if (!set) continue;
    const plan = finished(planShow(set, set.targetSec, cueSec), id, lengthAgainstTarget(set));
    const bytes = new TextEncoder().encode(JSON.stringify([...plans, plan])).length;
    if (bytes <= SETS_MAX_BYTES) plans.push(plan);
  }
  const timers = TIMER_MINUTES.map((minutes) =>
    finished(planShow(null, minutes * 60, cueSec), '', clockText(minutes * 60)),
  );
  return [...plans, ...timers];
}
