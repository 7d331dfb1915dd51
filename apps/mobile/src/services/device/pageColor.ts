import { setBackgroundColorAsync } from 'expo-system-ui';
import type { Theme } from '@/theme';

/** Colours what lies behind the app, which shows while rotating and between screens. */
export function paintPage({ colors }: Theme): void {
  void setBackgroundColorAsync(colors.page);
}
