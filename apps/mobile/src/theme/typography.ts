import { Platform, type TextStyle } from 'react-native';
import { PAGE_TEXT_SCALE } from './pageTextScale';

export const BIT_FONTS = ['serif', 'sans', 'mono'] as const;
export type BitFont = (typeof BIT_FONTS)[number];

/** The same faces as CSS stacks, for the rich text editor's page and for print. */
export const CSS_FONTS: Record<BitFont, string> = {
  serif: 'Georgia, "Iowan Old Style", "Noto Serif", "Liberation Serif", serif',
  sans: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, "Liberation Sans", sans-serif',
  mono: 'ui-monospace, Menlo, Consolas, "Liberation Mono", monospace',
};

export const FONTS = Platform.select<Record<BitFont, string>>({
  ios: { serif: 'Georgia', sans: 'System', mono: 'Menlo' },
  android: { serif: 'serif', sans: 'sans-serif', mono: 'monospace' },
  default: CSS_FONTS,
});

/** Every size of text goes through this, so that it follows the browser's font size setting. */
export const textSize = (fontSize: number, lineHeight: number) => ({
  fontSize: fontSize * PAGE_TEXT_SCALE,
  lineHeight: lineHeight * PAGE_TEXT_SCALE,
});

const face = (
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  fontWeight: TextStyle['fontWeight'],
  more?: TextStyle,
): TextStyle => ({ fontFamily, ...textSize(fontSize, lineHeight), fontWeight, ...more });

const capitals = (letterSpacing: number): TextStyle => ({
  letterSpacing,
  textTransform: 'uppercase',
});

/** Serif for what is written, monospace for what is measured, sans for controls. */
export function typeScale(bitFont: BitFont) {
  const { serif, sans, mono } = FONTS;
  const material = FONTS[bitFont];
  return {
    tabTitle: face(serif, 30, 38, '700', { letterSpacing: -0.9 }),
    detailTitle: face(material, 27, 34, '700', { letterSpacing: -0.8 }),
    sheetTitle: face(serif, 24, 30, '700', { letterSpacing: -0.4 }),
    reading: face(material, 19, 28, '400'),
    rowTitle: face(material, 17, 23, '700'),
    preview: face(material, 14, 20, '400', { fontStyle: 'italic' }),
    clock: face(mono, 28, 34, '700', { letterSpacing: -0.5 }),
    time: face(mono, 15, 20, '700'),
    figures: face(mono, 12, 17, '600', capitals(0.4)),
    tag: face(mono, 12, 16, '600'),
    eyebrow: face(sans, 12, 16, '800', capitals(1.2)),
    dialogTitle: face(sans, 18, 24, '800'),
    barTitle: face(sans, 16, 22, '700'),
    /** 16, below which a phone's browser zooms into a field. */
    label: face(sans, 16, 22, '400'),
    control: face(sans, 14, 19, '700'),
    body: face(sans, 14, 21, '400'),
    help: face(sans, 13, 18, '400'),
    mainButton: face(mono, 14, 19, '900', capitals(1.4)),
    tabLabel: face(sans, 12, 16, '700', { letterSpacing: 0.3 }),
  };
}

export type TextVariant = keyof ReturnType<typeof typeScale>;
