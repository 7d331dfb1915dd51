import * as Haptics from 'expo-haptics';

export type Feel = 'tap' | 'success' | 'error' | 'cue' | 'timeUp';

/** Heavy knocks, to be felt through a pocket: a few slow ones, or a long roll. */
const KNOCKS = { cue: { count: 3, gapMs: 220 }, timeUp: { count: 16, gapMs: 90 } };

async function knock({ count, gapMs }: (typeof KNOCKS)['cue']) {
  for (let given = 0; given < count; given++) {
    if (given > 0) await new Promise((resolve) => setTimeout(resolve, gapMs));
    await Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy);
  }
}

export function vibrate(feel: Feel): Promise<void> {
  if (feel === 'cue' || feel === 'timeUp') return knock(KNOCKS[feel]);
  if (feel === 'tap') return Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
  const { Success, Error: Failure } = Haptics.NotificationFeedbackType;
  return Haptics.notificationAsync(feel === 'success' ? Success : Failure);
}
