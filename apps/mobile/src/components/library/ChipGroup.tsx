import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { SPACE } from '@/theme';

interface ChipGroupProps {
  title?: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

/** Chips that wrap, under a small heading. */
export function ChipGroup({ title, role = 'group', children }: ChipGroupProps) {
  const chips = (
    <View role={title ? role : undefined} aria-label={title} style={styles.chips}>
      {children}
    </View>
  );
  if (!title) return chips;
  return (
    <View style={styles.group}>
      <AppText variant="eyebrow" tone="second">
        {title}
      </AppText>
      {chips}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
