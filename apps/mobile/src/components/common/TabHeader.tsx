import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useIsLow } from '@/hooks/useIsWide';
import { SPACE, TARGET_PT } from '@/theme';

interface TabHeaderProps {
  title: string;
  /** A figures line under the title: text, or a node of your own. */
  subtitle?: ReactNode;
  /** Icon buttons at the end. */
  children?: ReactNode;
}

export function TabHeader({ title, subtitle, children }: TabHeaderProps) {
  const low = useIsLow();
  return (
    <View style={[styles.header, low && styles.low]}>
      <View style={styles.row}>
        <AppText role="heading" aria-level={1} variant="tabTitle" style={styles.title}>
          {title}
        </AppText>
        <View style={styles.buttons}>{children}</View>
      </View>
      {typeof subtitle === 'string' ? (
        <AppText variant="figures" tone="accent">
          {subtitle}
        </AppText>
      ) : (
        subtitle
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACE.sm, paddingBottom: SPACE.md, paddingHorizontal: SPACE.gutter },
  low: { paddingTop: 0, paddingBottom: 2 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    minHeight: TARGET_PT,
    marginEnd: -SPACE.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  buttons: { flexDirection: 'row', alignItems: 'center', marginStart: 'auto' },
});
