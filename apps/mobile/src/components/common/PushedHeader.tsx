import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useIsTextLarge } from '@/hooks/useTextScale';
import { SPACE, TARGET_PT } from '@/theme';

interface PushedHeaderProps {
  title?: string;
  /** The screen's heading for screen readers, where it shows none. */
  spokenTitle?: string;
  /** In place of going back. */
  onBack?: () => void;
  /** Icon buttons at the end. */
  children?: ReactNode;
}

export function PushedHeader({ title, spokenTitle, onBack, children }: PushedHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const heading = !!title && (
    <AppText
      role="heading"
      aria-level={1}
      variant="barTitle"
      numberOfLines={2}
      style={isTextLarge ? styles.ownLine : styles.title}
    >
      {title}
    </AppText>
  );
  return (
    <View style={[styles.header, isTextLarge && !!title && styles.wraps]}>
      <View style={styles.side}>
        <IconButton
          icon="chevron-back"
          variant="chip"
          label={t('back')}
          testID="back"
          onPress={onBack ?? navigation.goBack}
        />
      </View>
      {!title && (
        <View
          role="heading"
          aria-level={1}
          aria-label={spokenTitle ?? t('appName')}
          style={styles.unseen}
        />
      )}
      {!isTextLarge && heading}
      <View
        style={[
          styles.side,
          styles.end,
          !children && styles.vacant,
          !title && [styles.wraps, styles.shrinks],
        ]}
      >
        {children}
      </View>
      {isTextLarge && heading}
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
  // With large text, the title or worded buttons take a second line.
  wraps: { flexWrap: 'wrap', rowGap: 0 },
  shrinks: { flexShrink: 1 },
  title: { flexShrink: 1, textAlign: 'center' },
  unseen: { position: 'absolute', width: 1, height: 1 },
  ownLine: { width: '100%', paddingHorizontal: SPACE.xs },
});
