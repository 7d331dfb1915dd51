import { LABEL_COLORS, type LabelColor } from '@notebook/domain/records/label';
import { overlay, translucent } from './color';
import {
  ACCENT_INKS,
  LABEL_INKS,
  NEUTRALS,
  type AccentInks,
  type AccentName,
  type Neutrals,
  type Scheme,
} from './palette';
import { typeScale, type BitFont } from './typography';

export interface Look {
  scheme: Scheme;
  accentName: AccentName;
  bitFont: BitFont;
}

/** One colour as text, as a thin line, and as a ground for that text. */
export interface Tint {
  text: string;
  line: string;
  highlight: string;
}

export type Tone = 'neutral' | 'accent' | 'good' | 'caution' | 'bad';

export interface Theme extends Look {
  colors: Neutrals;
  accent: AccentInks & Tint;
  tones: Record<Tone, Tint>;
  labels: Record<LabelColor, Tint>;
  type: ReturnType<typeof typeScale>;
}

function buildTheme(look: Look): Theme {
  const { scheme } = look;
  const colors = NEUTRALS[scheme];
  const tint = (text: string, base = text, strength = scheme === 'dark' ? 0.16 : 0.1): Tint => ({
    text,
    line: translucent(base, 0.45),
    highlight: overlay(base, colors.card, strength),
  });
  const inks = ACCENT_INKS[look.accentName][scheme];
  const accent = { ...inks, ...tint(inks.text, inks.fill, 0.16) };
  return {
    ...look,
    colors,
    accent,
    tones: {
      neutral: { text: colors.textSecond, line: colors.outline, highlight: colors.chip },
      accent,
      good: tint(colors.good),
      caution: tint(colors.caution),
      bad: tint(colors.bad),
    },
    labels: Object.fromEntries(
      LABEL_COLORS.map((name) => [name, tint(LABEL_INKS[name][scheme])]),
    ) as Theme['labels'],
    type: typeScale(look.bitFont),
  };
}

const themes = new Map<string, Theme>();

/** The same look gives the same object, so style sheets can be kept by theme. */
export function themeFor({ scheme, accentName, bitFont }: Look): Theme {
  const key = `${scheme} ${accentName} ${bitFont}`;
  const theme = themes.get(key) ?? buildTheme({ scheme, accentName, bitFont });
  themes.set(key, theme);
  return theme;
}
