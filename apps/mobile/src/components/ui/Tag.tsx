import type { LabelColor } from '@notebook/domain/records/label';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE, useStyles, type Theme, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

/** With large text a long label wraps. */
const LINES_MAX = 2;

interface TagProps {
  label: string;
  color?: LabelColor;
  tone?: Tone;
  icon?: IconName;
  testID?: string;
}

export const Tag = memo(function Tag({ label, color, tone = 'accent', icon, testID }: TagProps) {
  const { labels, tones } = useStyles(makeTints);
  const tint = color ? labels[color] : tones[tone];
  // Without an icon the text is its own outline: a list draws many of these.
  const text = (
    <AppText
      variant="tag"
      numberOfLines={LINES_MAX}
      testID={testID}
      style={[styles.label, tint.ink, !icon && [styles.outline, tint.line]]}
    >
      {label}
    </AppText>
  );
  if (!icon) return text;
  return (
    <View style={[styles.outline, styles.withIcon, tint.line]}>
      <Icon name={icon} size={13} color={tint.ink.color} />
      {text}
    </View>
  );
});

function tintStyles<Name extends string>(tints: Record<Name, { text: string; line: string }>) {
  const sheet = ({ text, line }: (typeof tints)[Name]) =>
    StyleSheet.create({ ink: { color: text }, line: { borderColor: line } });
  const names = Object.keys(tints) as Name[];
  const sheets = Object.fromEntries(names.map((name) => [name, sheet(tints[name])]));
  return sheets as Record<Name, ReturnType<typeof sheet>>;
}

const makeTints = ({ labels, tones }: Theme) => ({
  labels: tintStyles(labels),
  tones: tintStyles(tones),
});

const styles = StyleSheet.create({
  outline: {
    flexShrink: 1,
    paddingVertical: 1,
    paddingHorizontal: 7,
    borderRadius: CORNER.card,
    borderWidth: 1,
  },
  withIcon: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  label: { flexShrink: 1 },
});
