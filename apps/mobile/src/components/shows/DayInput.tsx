import DateTimePicker from '@react-native-community/datetimepicker';
import { dayOf, noonOf } from '@notebook/domain/time/day';
import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT_PT, useTheme } from '@/theme';

export interface DayInputProps {
  label: string;
  /** As "2027-03-04". */
  value: string;
  onChange: (day: string) => void;
  testID?: string;
}

/** The platform's own date picker. This file is the one for iOS. */
export function DayInput({ label, value, onChange, testID }: DayInputProps) {
  const { accent, scheme } = useTheme();
  return (
    <View style={styles.box}>
      <DateTimePicker
        mode="date"
        display="compact"
        value={new Date(noonOf(value))}
        accessibilityLabel={label}
        accentColor={accent.text}
        themeVariant={scheme}
        testID={testID}
        onValueChange={(_event, date) => onChange(dayOf(date.getTime()))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: CONTROL_HEIGHT_PT, alignItems: 'flex-start', justifyContent: 'center' },
});
