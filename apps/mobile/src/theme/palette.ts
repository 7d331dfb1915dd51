import type { LabelColor } from '@notebook/domain/records/label';

export type Scheme = 'light' | 'dark';

export const ACCENTS = ['gold', 'brick', 'teal', 'blue', 'rose'] as const;
export type AccentName = (typeof ACCENTS)[number];

export interface Neutrals {
  page: string;
  /** The page behind long lists. */
  listPage: string;
  card: string;
  /** A reading panel set into a card or sheet. */
  inset: string;
  outline: string;
  separator: string;
  chip: string;
  selectedSegment: string;
  lip: string;
  text: string;
  textSecond: string;
  textQuiet: string;
  good: string;
  caution: string;
  bad: string;
  /** Text on a `bad` fill. */
  onBad: string;
  hover: string;
  backdrop: string;
  skeleton: string;
}

export const NEUTRALS: Record<Scheme, Neutrals> = {
  light: {
    page: '#F4EFE3',
    listPage: '#FFFDF7',
    card: '#FFFFFF',
    inset: '#FAF7EE',
    outline: '#E5DCC4',
    separator: '#EEE6D2',
    chip: '#EEE6D2',
    selectedSegment: '#FFFDF7',
    lip: '#E3D9C0',
    text: '#2D2418',
    textSecond: '#665840',
    textQuiet: '#72644B',
    good: '#2A5F54',
    caution: '#8F4A10',
    bad: '#AC3636',
    onBad: '#FFFFFF',
    hover: 'rgba(45,36,24,0.05)',
    backdrop: 'rgba(0,0,0,0.4)',
    skeleton: 'rgba(45,36,24,0.08)',
  },
  dark: {
    page: '#0E0D10',
    listPage: '#14121C',
    card: '#1A1A24',
    inset: '#0A090D',
    outline: '#31313A',
    separator: '#25242D',
    chip: '#25242D',
    selectedSegment: '#403F47',
    lip: '#050408',
    text: '#FFFFFF',
    textSecond: '#C0BFC4',
    textQuiet: '#A6A5AB',
    good: '#5CBDA8',
    caution: '#F4A261',
    bad: '#EC8585',
    onBad: '#2B0A0A',
    hover: 'rgba(255,255,255,0.06)',
    backdrop: 'rgba(0,0,0,0.6)',
    skeleton: 'rgba(255,255,255,0.07)',
  },
};

export interface AccentInks {
  fill: string;
  onFill: string;
  /** The accent as text, icon or rim. */
  text: string;
  lip: string;
}

export const ACCENT_INKS: Record<AccentName, Record<Scheme, AccentInks>> = {
  gold: {
    light: { fill: '#C58B1B', onFill: '#2E1C00', text: '#855600', lip: '#96660A' },
    dark: { fill: '#FFD166', onFill: '#3A2400', text: '#FFD166', lip: '#C08F21' },
  },
  brick: {
    light: { fill: '#E08562', onFill: '#351004', text: '#9C3F1B', lip: '#A9522F' },
    dark: { fill: '#FFA482', onFill: '#351004', text: '#FFA482', lip: '#BF6644' },
  },
  teal: {
    light: { fill: '#4FAE9C', onFill: '#04261F', text: '#17665A', lip: '#2B7D6E' },
    dark: { fill: '#6FDCC6', onFill: '#04261F', text: '#6FDCC6', lip: '#349884' },
  },
  blue: {
    light: { fill: '#72A3DF', onFill: '#081E3B', text: '#275A9B', lip: '#416FAA' },
    dark: { fill: '#96C3FF', onFill: '#081E3B', text: '#96C3FF', lip: '#5482C0' },
  },
  rose: {
    light: { fill: '#DE85A4', onFill: '#38091B', text: '#9E305A', lip: '#AA4F70' },
    dark: { fill: '#FFA3C4', onFill: '#38091B', text: '#FFA3C4', lip: '#BE5F82' },
  },
};

export const LABEL_INKS: Record<LabelColor, Record<Scheme, string>> = {
  gold: { light: '#7D5400', dark: '#FFD166' },
  red: { light: '#A83232', dark: '#F59393' },
  orange: { light: '#96450B', dark: '#F7AE74' },
  green: { light: '#39661F', dark: '#9BD37E' },
  teal: { light: '#14645F', dark: '#6FD6CB' },
  blue: { light: '#275A9B', dark: '#96C3FF' },
  violet: { light: '#6A43A6', dark: '#C8AEF7' },
  grey: { light: '#5C5850', dark: '#BDBBC2' },
};
