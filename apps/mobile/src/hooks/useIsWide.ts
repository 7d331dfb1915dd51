import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { onWindowChange, textScale } from './useTextScale';

/** A tablet held upright. */
const WIDE_FROM_PT = 768;
/** A phone on its side is wide enough, but too low for a rail and two panes. */
const TALL_FROM_PT = 480;
const DESKTOP_FROM_PT = 1_000;
const ROOMY_FROM_PT = 360;

function isWide() {
  const { width, height } = Dimensions.get('window');
  return width >= WIDE_FROM_PT && (height >= TALL_FROM_PT || width >= DESKTOP_FROM_PT);
}

export const useIsWide = () => useSyncExternalStore(onWindowChange, isWide);

function isLow() {
  const { width, height } = Dimensions.get('window');
  return (height < TALL_FROM_PT && width > height) || height / textScale() < ROOMY_FROM_PT;
}

/** A phone on its side, a zoomed browser or very large text: every bar takes a row from the list. */
export const useIsLow = () => useSyncExternalStore(onWindowChange, isLow);

const isNarrow = () => Dimensions.get('window').width / textScale() < ROOMY_FROM_PT;

/** The smallest phones, and any phone with large text: a line holds few words. */
export const useIsNarrow = () => useSyncExternalStore(onWindowChange, isNarrow);
