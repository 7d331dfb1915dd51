import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TARGET_PT, useStyles, type Theme } from '@/theme';
import { FLAT } from './flat';
import { Press, type PressProps } from './Press';

interface ReadingRowProps extends Omit<PressProps, 'lip' | 'style' | 'outerStyle'> {
  leading?: ReactNode;
  /** Stands outside the pressed area, so it may be a control. */
  trailing?: ReactNode;
  selected?: boolean;
}

/** A row of a long list. It runs edge to edge and brings its own side gutter. */
export function ReadingRow({ leading, trailing, selected, children, ...rest }: ReadingRowProps) {
  const styles = useStyles(makeStyles);
  // Long lists pay for each view, so a row with nothing in front has one fewer.
  const content = leading ? (
    <>
      {leading}
      <View style={styles.text}>{children}</View>
    </>
  ) : (
    children
  );
  const surface = [styles.content, leading ? styles.beside : styles.stacked];
  return (
    <View style={[styles.row, selected && styles.selected]}>
      {rest.onPress ? (
        <Press {...FLAT} {...rest} outerStyle={styles.grow} style={surface}>
          {content}
        </Press>
      ) : (
        <View testID={rest.testID} style={[styles.grow, surface]}>
          {content}
        </View>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
      {selected && <View style={styles.marker} />}
    </View>
  );
}

const makeStyles = ({ colors, accent }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      borderBottomWidth: 1,
      borderBottomColor: colors.separator,
    },
    selected: { backgroundColor: accent.highlight },
    marker: { position: 'absolute', top: 0, bottom: 0, width: 3, backgroundColor: accent.text },
    grow: { flex: 1 },
    beside: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
    stacked: { justifyContent: 'center', gap: SPACE.xs },
    content: {
      minHeight: TARGET_PT,
      paddingVertical: SPACE.md,
      paddingHorizontal: SPACE.gutter,
    },
    text: { flex: 1, gap: SPACE.xs },
    trailing: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACE.md },
  });
