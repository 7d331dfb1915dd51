import { fillOf } from '@notebook/domain/sets/timeline';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SPACE } from '@/theme';
import { FILL_LOOKS, stateText, type Totals } from './setText';

interface SetStateProps {
  totals: Totals;
  small?: boolean;
  testID?: string;
}

/** Long, short or on target, in words and with an icon. */
export function SetState({ totals, small, testID }: SetStateProps) {
  const { icon, tone } = FILL_LOOKS[fillOf(totals)];
  return (
    <View style={styles.row}>
      <Icon name={icon} size={small ? 13 : 16} tone={tone} />
      <AppText variant={small ? 'tag' : 'time'} tone={tone} testID={testID} style={styles.text}>
        {stateText(totals)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  text: { flexShrink: 1 },
});
