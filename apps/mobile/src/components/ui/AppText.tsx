import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { PAGE_TEXT_SCALE, useStyles, type TextVariant, type Theme } from '@/theme';
import { inksOf, type Ink } from './ink';

/** What is large already grows less, as in the phones' own apps, so that a word fits a line. */
const MAX_SCALES: Partial<Record<TextVariant, number>> = {
  tabTitle: 1.5,
  detailTitle: 1.6,
  sheetTitle: 1.6,
  clock: 1.5,
};

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Ink;
}

export function AppText({ variant = 'body', tone = 'main', style, ...rest }: AppTextProps) {
  const { variants, inks } = useStyles(makeStyles);
  const styles = [variants[variant], inks[tone], style];
  const maxScale = rest.maxFontSizeMultiplier ?? MAX_SCALES[variant];
  const share = maxScale && rest.allowFontScaling !== false ? maxScale / PAGE_TEXT_SCALE : 1;
  return (
    <Text
      {...rest}
      maxFontSizeMultiplier={maxScale}
      style={share < 1 ? [styles, shrunk(styles, share)] : styles}
    />
  );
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
