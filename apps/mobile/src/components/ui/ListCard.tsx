import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE, useStyles, useTheme, type Theme } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Press, type PressProps } from './Press';

interface ListCardProps extends Omit<PressProps, 'lip' | 'style'> {
  title: string;
  figures?: string;
  preview?: string;
  leading?: ReactNode;
  /** Replaces the arrow. Not for a control: one button cannot hold another. */
  trailing?: ReactNode;
  selected?: boolean;
}

export function ListCard({
  title,
  figures,
  preview,
  leading,
  trailing = <Icon name="chevron-forward" size={18} tone="accent" />,
  selected,
  children,
  ...rest
}: ListCardProps) {
  const styles = useStyles(makeStyles);
  const { accent } = useTheme();
  return (
    <Press
      aria-current={selected}
      {...rest}
      lip={accent.lip}
      style={[styles.card, selected && styles.selected]}
    >
      {leading}
      <View style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {title}
        </AppText>
        {!!figures && (
          <AppText variant="figures" tone="accent">
            {figures}
          </AppText>
        )}
        {!!preview && (
          <AppText variant="preview" tone="second" numberOfLines={1}>
            {preview}
          </AppText>
        )}
        {children}
      </View>
      {trailing}
    </Press>
  );
}

const makeStyles = ({ colors, accent }: Theme) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.md,
      minHeight: 68,
      paddingVertical: SPACE.md,
      paddingHorizontal: 14,
      borderRadius: CORNER.card,
      borderWidth: 1,
      borderColor: accent.lip,
      backgroundColor: colors.card,
    },
    selected: { backgroundColor: accent.highlight },
    text: { flex: 1, gap: 3 },
  });
