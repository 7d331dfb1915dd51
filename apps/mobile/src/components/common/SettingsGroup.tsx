import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { CORNER, SPACE, useStyles, type Theme } from '@/theme';

interface SettingsGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card of rows with separators between them. */
export function SettingsGroup({ title, footnote, children }: SettingsGroupProps) {
  const styles = useStyles(makeStyles);
  return (
    <View style={styles.group}>
      {!!title && (
        <AppText role="heading" aria-level={2} variant="eyebrow" tone="second" style={styles.inset}>
          {title}
        </AppText>
      )}
      <View style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={styles.separator} />}
            {row}
          </Fragment>
        ))}
      </View>
      {!!footnote && (
        <AppText variant="help" tone="quiet" style={styles.inset}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    group: { gap: SPACE.sm },
    inset: { paddingHorizontal: SPACE.xs },
    card: {
      borderRadius: CORNER.card,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.card,
      overflow: 'hidden',
    },
    separator: { height: 1, marginStart: SPACE.lg, backgroundColor: colors.separator },
  });
