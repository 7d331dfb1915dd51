import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Press, type PressProps } from '@/components/ui/Press';
import { useIsTextLarge } from '@/hooks/useTextScale';
import { CONTROL_HEIGHT_PT, CORNER, SPACE, useTheme } from '@/theme';

export interface SettingsRowProps extends Omit<PressProps, 'lip' | 'style' | 'outerStyle'> {
  label: string;
  detail?: string;
  /** The current value, at the end. */
  value?: string;
  icon?: IconName;
  destructive?: boolean;
  /** Replaces the arrow of a row that can be pressed. */
  trailing?: ReactNode;
  /** A control under the label, in a row that is not pressed. */
  children?: ReactNode;
}

export function SettingsRow({
  label,
  detail,
  value,
  icon,
  destructive,
  trailing,
  children,
  ...rest
}: SettingsRowProps) {
  const tint = useTheme().tones[destructive ? 'bad' : 'accent'];
  const arrow = rest.onPress && <Icon name="chevron-forward" size={18} tone="quiet" />;
  const isTextLarge = useIsTextLarge();
  const valueText = !!value && (
    <AppText tone="second" style={!isTextLarge && styles.value}>
      {value}
    </AppText>
  );
  const line = (
    <View style={[styles.line, rest.disabled && styles.disabled]}>
      {icon && !isTextLarge && (
        <View style={[styles.iconChip, { backgroundColor: tint.highlight }]}>
          <Icon name={icon} size={17} color={tint.text} />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="label" tone={destructive ? 'bad' : 'main'}>
          {label}
        </AppText>
        {!!detail && (
          <AppText variant="help" tone="quiet">
            {detail}
          </AppText>
        )}
        {isTextLarge && valueText}
      </View>
      {!isTextLarge && valueText}
      {trailing === undefined ? arrow : trailing}
    </View>
  );
  return rest.onPress ? (
    <Press {...rest} style={styles.row}>
      {line}
    </Press>
  ) : (
    <View testID={rest.testID} style={styles.row}>
      {line}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    gap: SPACE.sm,
    minHeight: CONTROL_HEIGHT_PT,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.lg,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  disabled: { opacity: 0.5 },
  iconChip: {
    width: 30,
    height: 30,
    borderRadius: CORNER.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1 },
  value: { maxWidth: '42%', textAlign: 'right' },
});
