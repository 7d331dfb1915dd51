import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useIsNarrow } from '@/hooks/useIsWide';
import {
  CONTROL_HEIGHT_PT,
  CORNER,
  SPACE,
  TARGET_PT,
  useStyles,
  useTheme,
  type Theme,
} from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import type { Ink } from './ink';
import { Press, type PressProps } from './Press';

const INKS = {
  main: 'accent',
  filled: 'onAccent',
  neutral: 'main',
  quiet: 'accent',
  destructive: 'onBad',
} satisfies Record<string, Ink>;

interface ButtonProps extends Omit<PressProps, 'children' | 'lip' | 'style' | 'outerStyle'> {
  label: string;
  variant?: keyof typeof INKS;
  icon?: IconName;
  /** Overrides the label's colour, as for a quiet Delete. */
  tone?: Ink;
  /** 44 high with less padding, for toolbars and rows. */
  compact?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = 'filled',
  icon,
  tone,
  compact,
  busy,
  disabled,
  style,
  ...rest
}: ButtonProps) {
  const styles = useStyles(makeStyles);
  const { accent, colors } = useTheme();
  const isNarrow = useIsNarrow();
  const ink = disabled ? 'quiet' : (tone ?? INKS[variant]);
  const lip = disabled ? colors.lip : accent.lip;
  return (
    <Press
      aria-label={label}
      aria-busy={busy}
      {...rest}
      disabled={disabled || busy}
      lip={variant === 'main' ? lip : undefined}
      outerStyle={[styles.target, style]}
      style={[
        styles.base,
        styles[variant],
        compact && styles.compact,
        disabled && variant !== 'quiet' && styles.disabled,
        busy && styles.busy,
      ]}
    >
      {icon && !isNarrow && <Icon name={icon} size={18} tone={ink} />}
      <AppText
        variant={variant === 'main' ? 'mainButton' : 'control'}
        tone={ink}
        style={styles.label}
      >
        {label}
      </AppText>
    </Press>
  );
}

const makeStyles = ({ colors, accent }: Theme) =>
  StyleSheet.create({
    target: { maxWidth: '100%' },
    base: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      minHeight: CONTROL_HEIGHT_PT,
      paddingHorizontal: SPACE.gutter,
      paddingVertical: SPACE.sm,
      borderRadius: CORNER.card,
    },
    main: {
      minHeight: 54,
      borderRadius: CORNER.button,
      borderWidth: 1.5,
      borderColor: accent.text,
      backgroundColor: colors.card,
    },
    filled: { backgroundColor: accent.fill },
    neutral: { backgroundColor: colors.chip, borderWidth: 1, borderColor: colors.outline },
    quiet: { minHeight: TARGET_PT, paddingHorizontal: SPACE.md },
    destructive: { backgroundColor: colors.bad },
    compact: { minHeight: TARGET_PT, paddingHorizontal: SPACE.md, borderRadius: CORNER.field },
    disabled: { backgroundColor: colors.chip, borderColor: colors.outline },
    busy: { opacity: 0.6 },
    label: { flexShrink: 1, textAlign: 'center' },
  });
