import type { LabelColor } from '@notebook/domain/records/label';
import { StyleSheet, View } from 'react-native';
import { useIsTextLarge } from '@/hooks/useTextScale';
import { CORNER, SPACE, TARGET_PT, useStyles, useTheme, type Theme } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Press, type PressProps } from './Press';

interface ChipProps extends Omit<PressProps, 'children' | 'lip' | 'style'> {
  label: string;
  /** Given, the chip is a checkbox (or, with `role`, a radio or tab). Left out, a button. */
  selected?: boolean;
  count?: number;
  color?: LabelColor;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Less padding, for a full row on the smallest phones. */
  tight?: boolean;
}

export function Chip({
  label,
  selected,
  count,
  color,
  icon,
  trailingIcon,
  tight,
  role = selected === undefined ? 'button' : 'checkbox',
  outerStyle,
  ...rest
}: ChipProps) {
  const styles = useStyles(makeStyles);
  const { labels } = useTheme();
  const isTextLarge = useIsTextLarge();
  const ink = selected ? 'onAccent' : 'main';
  const mark = icon ?? (selected ? 'checkmark' : undefined);
  return (
    <Press
      role={role}
      aria-checked={role === 'checkbox' || role === 'radio' ? !!selected : undefined}
      aria-selected={role === 'tab' ? !!selected : undefined}
      // With a count it is named by its content, so that the spoken name is the visible text.
      aria-label={count === undefined ? label : undefined}
      {...rest}
      outerStyle={[styles.target, outerStyle]}
      style={[
        styles.chip,
        tight && styles.tight,
        selected && styles.selected,
        rest.disabled && styles.disabled,
      ]}
    >
      {mark && <Icon name={mark} size={16} tone={ink} />}
      {!mark && color && <View style={[styles.dot, { backgroundColor: labels[color].text }]} />}
      <AppText
        variant="control"
        tone={ink}
        numberOfLines={isTextLarge ? undefined : 1}
        style={styles.label}
      >
        {label}
      </AppText>
      {count !== undefined && (
        <AppText variant="tag" tone={selected ? ink : 'second'}>
          {count}
        </AppText>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={16} tone={ink} />}
    </Press>
  );
}

const makeStyles = ({ colors, accent }: Theme) =>
  StyleSheet.create({
    target: { minHeight: TARGET_PT, minWidth: TARGET_PT, maxWidth: 260, justifyContent: 'center' },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      minHeight: 38,
      paddingHorizontal: SPACE.md,
      borderRadius: CORNER.cell,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.chip,
    },
    tight: { paddingHorizontal: SPACE.xs },
    selected: { backgroundColor: accent.fill, borderColor: accent.fill },
    disabled: { opacity: 0.5 },
    dot: { width: 8, height: 8, borderRadius: CORNER.round },
    label: { flexShrink: 1 },
  });
