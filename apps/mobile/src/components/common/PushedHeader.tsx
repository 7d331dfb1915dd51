import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { SPACE, TARGET_PT } from '@/theme';

interface PushedHeaderProps {
  title?: string;
  /** In place of going back. */
  onBack?: () => void;
  /** Icon buttons at the end. */
  children?: ReactNode;
}

export function PushedHeader({ title, onBack, children }: PushedHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon="chevron-back"
          variant="chip"
          label={t('back')}
          testID="back"
          onPress={onBack ?? navigation.goBack}
        />
      </View>
      {!!title && (
        <AppText
          role="heading"
          aria-level={1}
          variant="barTitle"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={[styles.side, styles.end, !children && styles.vacant, !title && styles.wraps]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.gutter - SPACE.xs,
  },
  side: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', minWidth: TARGET_PT },
  end: { justifyContent: 'flex-end' },
  // As wide as Back, which keeps the title in the middle.
  vacant: { flexBasis: TARGET_PT },
  // With no title to give way, worded buttons at a large text size take a second line.
  wraps: { flexShrink: 1, flexWrap: 'wrap' },
  title: { flexShrink: 1 },
});
