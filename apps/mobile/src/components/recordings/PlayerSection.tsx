import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { SPACE } from '@/theme';

interface PlayerSectionProps {
  title: string;
  figures: string;
  /** Names the figures. */
  testID: string;
  action?: ReactNode;
  children: ReactNode;
}

export function PlayerSection({ title, figures, testID, action, children }: PlayerSectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.head}>
        <View style={styles.words}>
          <AppText role="heading" aria-level={2} variant="eyebrow" tone="second">
            {title}
          </AppText>
          <AppText variant="time" testID={testID}>
            {figures}
          </AppText>
        </View>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  words: { flexGrow: 1, flexShrink: 1, gap: 2, minHeight: 44, justifyContent: 'center' },
});
