import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/theme';

/** The figures and tags under a row's title. They wrap when the line is full. */
export function FactsLine({ children }: { children: ReactNode }) {
  return <View style={styles.facts}>{children}</View>;
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
    minHeight: 20,
  },
});
