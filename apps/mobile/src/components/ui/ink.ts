import type { Theme } from '@/theme';

/** The colours that text and icons may take. */
export const inksOf = ({ colors, accent }: Theme) => ({
  main: colors.text,
  second: colors.textSecond,
  quiet: colors.textQuiet,
  accent: accent.text,
  onAccent: accent.onFill,
  good: colors.good,
  caution: colors.caution,
  bad: colors.bad,
  onBad: colors.onBad,
});

export type Ink = keyof ReturnType<typeof inksOf>;
