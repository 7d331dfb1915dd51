import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { useStyles, type TextVariant, type Theme } from '@/theme';
import { inksOf, type Ink } from './ink';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Ink;
}

export function AppText({ variant = 'body', tone = 'main', style, ...rest }: AppTextProps) {
  const { variants, inks } = useStyles(makeStyles);
  return <Text {...rest} style={[variants[variant], inks[tone], style]} />;
}

const makeStyles = (theme: Theme) => ({
  variants: StyleSheet.create({ ...theme.type }),
  inks: StyleSheet.create<Record<string, TextStyle>>(
    Object.fromEntries(Object.entries(inksOf(theme)).map(([ink, color]) => [ink, { color }])),
  ),
});
