import { StyleSheet } from 'react-native';
import { CORNER, SPACE, TARGET_PT } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Press } from './Press';

/** The box alone, for a row that is itself the checkbox. */
export function CheckMark({ checked }: { checked: boolean }) {
  return (
    <Icon
      name={checked ? 'checkbox' : 'square-outline'}
      size={24}
      tone={checked ? 'accent' : 'quiet'}
    />
  );
}

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  testID?: string;
}

export function Checkbox({ label, checked, onChange, testID }: CheckboxProps) {
  return (
    <Press
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      testID={testID}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <CheckMark checked={checked} />
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
    </Press>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: TARGET_PT,
    borderRadius: CORNER.cell,
  },
  label: { flexShrink: 1 },
});
