import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER, TARGET_PT, useStyles, type Theme } from '@/theme';
import { Icon, type IconName } from './Icon';
import type { Ink } from './ink';
import { Press, type PressProps } from './Press';

const DISC_PT = 36;
const INKS = {
  plain: 'second',
  chip: 'main',
  outlined: 'accent',
  filled: 'onAccent',
} satisfies Record<string, Ink>;

interface IconButtonProps extends Omit<PressProps, 'children' | 'lip' | 'style'> {
  icon: IconName;
  /** What it does, for screen readers and voice control. */
  label: string;
  variant?: keyof typeof INKS;
  tone?: Ink;
}

export const IconButton = memo(function IconButton({
  icon,
  label,
  variant = 'plain',
  tone,
  outerStyle,
  ...rest
}: IconButtonProps) {
  const styles = useStyles(makeStyles);
  return (
    <Press
      aria-label={label}
      {...rest}
      outerStyle={[styles.target, outerStyle]}
      style={[styles.disc, styles[variant], rest.disabled && styles.disabled]}
    >
      <Icon name={icon} tone={tone ?? INKS[variant]} />
    </Press>
  );
});

const makeStyles = ({ colors, accent }: Theme) =>
  StyleSheet.create({
    target: { width: TARGET_PT, height: TARGET_PT, alignItems: 'center', justifyContent: 'center' },
    disc: {
      width: DISC_PT,
      height: DISC_PT,
      borderRadius: CORNER.round,
      alignItems: 'center',
      justifyContent: 'center',
    },
    plain: {},
    chip: { backgroundColor: colors.chip, borderWidth: 1, borderColor: colors.outline },
    outlined: { backgroundColor: colors.card, borderWidth: 1.5, borderColor: accent.text },
    filled: { backgroundColor: accent.fill },
    disabled: { opacity: 0.35 },
  });
