import * as Haptics from 'expo-haptics';

export type Feel = 'tap' | 'success' | 'error';

export function vibrate(feel: Feel): Promise<void> {
  if (feel === 'tap') return Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
  const { Success, Error: Failure } = Haptics.NotificationFeedbackType;
  return Haptics.notificationAsync(feel === 'success' ? Success : Failure);
}
