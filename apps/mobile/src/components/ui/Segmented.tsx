import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE, TARGET_PT, useStyles, type Theme } from '@/theme';
import { AppText } from './AppText';
import { Press } from './Press';

interface SegmentedProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; count?: number; testID?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<Value>) {
  const styles = useStyles(makeStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Press
            key={option.value}
            role="radio"
            aria-checked={chosen}
            testID={option.testID}
            onPress={() => onChange(option.value)}
            outerStyle={styles.target}
            style={[styles.segment, chosen && styles.thumb]}
          >
            <AppText
              variant={chosen ? 'control' : 'body'}
              tone={chosen ? 'main' : 'second'}
              style={styles.label}
            >
              {option.label}
            </AppText>
            {option.count !== undefined && (
              <AppText variant="tag" tone={chosen ? 'main' : 'second'}>
                {option.count}
              </AppText>
            )}
          </Press>
        );
      })}
    </View>
  );
}

const makeStyles = ({ colors, accent }: Theme) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      borderRadius: CORNER.field,
      backgroundColor: colors.chip,
    },
    target: { flexGrow: 1, flexShrink: 1, minWidth: TARGET_PT, minHeight: TARGET_PT, padding: 3 },
    segment: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: SPACE.xs,
      borderRadius: CORNER.field - 3,
      borderWidth: 1,
      borderColor: 'transparent',
    },
    thumb: { backgroundColor: colors.selectedSegment, borderColor: accent.line },
    label: { flexShrink: 1, textAlign: 'center' },
  });
