export { translucent } from './color';
export { PAGE_TEXT_SCALE } from './pageTextScale';
export { ACCENTS, type AccentName, type Scheme } from './palette';
export * from './scales';
export { themeFor, type Theme, type Tint, type Tone } from './theme';
export { ThemeProvider, useStyles, useTheme } from './ThemeProvider';
export {
  BIT_FONTS,
  CSS_FONTS,
  FONTS,
  textSize,
  type BitFont,
  type TextVariant,
} from './typography';
