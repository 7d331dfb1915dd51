import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useIsTextLarge } from '@/hooks/useTextScale';
import { CORNER, SPACE, TARGET_PT, useTheme, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  accent: 'information-circle',
  good: 'checkmark-circle',
  caution: 'warning',
  bad: 'alert-circle',
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void; testID?: string };
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Notice({
  message,
  tone = 'accent',
  icon = TONE_ICONS[tone],
  action,
  onDismiss,
  style,
  testID,
}: NoticeProps) {
  const { t } = useTranslation();
  const tint = useTheme().tones[tone];
  const isTextLarge = useIsTextLarge();
  const button = action && (
    <Button
      variant="quiet"
      tone="main"
      compact
      {...action}
      style={isTextLarge ? styles.under : styles.action}
    />
  );
  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      testID={testID}
      style={[styles.strip, { backgroundColor: tint.highlight, borderColor: tint.line }, style]}
    >
      {!isTextLarge && <Icon name={icon} size={18} color={tint.text} />}
      <View style={styles.text}>
        <AppText style={styles.message}>{message}</AppText>
        {isTextLarge && button}
      </View>
      {!isTextLarge && button}
      {onDismiss && <IconButton icon="close" label={t('dismiss')} onPress={onDismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TARGET_PT,
    paddingStart: SPACE.md,
    borderRadius: CORNER.field,
    borderWidth: 1,
  },
  text: { flex: 1 },
  message: { padding: SPACE.sm },
  under: { alignSelf: 'flex-start' },
  action: { maxWidth: '45%' },
});
