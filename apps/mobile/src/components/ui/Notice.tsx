import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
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
  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      testID={testID}
      style={[styles.strip, { backgroundColor: tint.highlight, borderColor: tint.line }, style]}
    >
      <Icon name={icon} size={18} color={tint.text} />
      <AppText style={styles.message}>{message}</AppText>
      {action && <Button variant="quiet" tone="main" compact {...action} style={styles.action} />}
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
  message: { flex: 1, padding: SPACE.sm },
  action: { maxWidth: '45%' },
});
