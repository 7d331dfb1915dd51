import type { LabelColor } from '@notebook/domain/records/label';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE, useTheme, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface TagProps {
  label: string;
  color?: LabelColor;
  tone?: Tone;
  icon?: IconName;
  testID?: string;
}

export function Tag({ label, color, tone = 'accent', icon, testID }: TagProps) {
  const { labels, tones } = useTheme();
  const tint = color ? labels[color] : tones[tone];
  return (
    <View style={[styles.tag, { borderColor: tint.line }]}>
      {icon && <Icon name={icon} size={13} color={tint.text} />}
      <AppText
        variant="tag"
        numberOfLines={1}
        testID={testID}
        style={[styles.label, { color: tint.text }]}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACE.xs,
    paddingVertical: 1,
    paddingHorizontal: 7,
    borderRadius: CORNER.round,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
