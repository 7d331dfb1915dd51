import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { PAGE_TEXT_SCALE, useStyles, type TextVariant, type Theme } from '@/theme';
import { inksOf, type Ink } from './ink';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Ink;
}

export function AppText({ variant = 'body', tone = 'main', style, ...rest }: AppTextProps) {
  const { variants, inks } = useStyles(makeStyles);
  const styles = [variants[variant], inks[tone], style];
  const share = (rest.maxFontSizeMultiplier ?? Infinity) / PAGE_TEXT_SCALE;
  return <Text {...rest} style={share < 1 ? [styles, shrunk(styles, share)] : styles} />;
}

/** Browsers know nothing of `maxFontSizeMultiplier`. */
function shrunk(style: TextProps['style'], share: number): TextStyle {
  const { fontSize = 0, lineHeight = 0 } = StyleSheet.flatten(style);
  return { fontSize: fontSize * share, lineHeight: lineHeight * share };
}

const makeStyles = (theme: Theme) => ({
  variants: StyleSheet.create({ ...theme.type }),
  inks: StyleSheet.create<Record<string, TextStyle>>(
    Object.fromEntries(Object.entries(inksOf(theme)).map(([ink, color]) => [ink, { color }])),
  ),
});
