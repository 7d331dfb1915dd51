import type { Timeline } from '@notebook/domain/sets/timeline';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '@/theme';

const HEIGHT_PT = 20;
const BAR_PT = 10;
/** The bar is drawn this many units wide, and stretched to fit. */
const UNITS = 1_000;
const GAP_UNITS = 5;

/** One segment an entry, and a mark at the target. The text beside it says the same in words. */
export function TimeBar({ timeline: { entries, totalSec, targetSec } }: { timeline: Timeline }) {
  const { colors, accent } = useTheme();
  const unitsPerSec = UNITS / Math.max(totalSec, targetSec);
  const targetAt = targetSec * unitsPerSec;

  /** Two paths draw any number of entries: what is within the target, and what is over. */
  const outline = (from: number, to: number) =>
    entries
      .map(({ startSec, seconds }) => {
        const width = seconds * unitsPerSec;
        const start = startSec * unitsPerSec;
        const left = Math.max(from, start);
        const right = Math.min(to, start + width - Math.min(GAP_UNITS, width / 3));
        return right > left ? `M${left} 0H${right}V1H${left}Z` : '';
      })
      .join('');

  return (
    <View aria-hidden testID="set-bar" style={styles.bar}>
      <View style={styles.track}>
        <Svg width="100%" height={BAR_PT} viewBox={`0 0 ${UNITS} 1`} preserveAspectRatio="none">
          <Rect width={UNITS} height={1} fill={colors.chip} />
          <Path d={outline(0, targetAt)} fill={accent.fill} />
          <Path d={outline(targetAt, UNITS)} fill={colors.bad} />
        </Svg>
      </View>
      <View
        style={[
          styles.mark,
          { left: `${(targetAt / UNITS) * 100}%`, backgroundColor: colors.text },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: HEIGHT_PT, justifyContent: 'center' },
  track: { borderRadius: 3, overflow: 'hidden' },
  mark: { position: 'absolute', top: 0, width: 2, height: HEIGHT_PT, marginLeft: -1 },
});
