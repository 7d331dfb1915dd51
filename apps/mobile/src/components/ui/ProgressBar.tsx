import { StyleSheet, View } from 'react-native';
import { CORNER, useTheme, type Tone } from '@/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  tone?: Tone;
}

export function ProgressBar({ label, value, tone = 'accent' }: ProgressBarProps) {
  const { colors, accent, tones } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  const backgroundColor = tone === 'accent' ? accent.fill : tones[tone].text;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.chip }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: CORNER.round, overflow: 'hidden' },
  fill: { flex: 1, borderRadius: CORNER.round },
});
