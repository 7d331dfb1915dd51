import type { ComponentProps } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/theme';

/** Sizes are written for a screen of this many points, which is what Android TV reports. */
const SCREEN_PT = { width: 960, height: 540 };

/** How many of this window's points stand for one of those. */
export function useTvUnit() {
  const { width, height } = useWindowDimensions();
  return Math.max(1, Math.min(width / SCREEN_PT.width, height / SCREEN_PT.height));
}

/** The app's type, large enough to read from a sofa. */
export function TvText({ variant = 'label', style, ...rest }: ComponentProps<typeof AppText>) {
  const unit = useTvUnit();
  const { fontSize = 0, lineHeight = 0 } = useTheme().type[variant];
  const size = { fontSize: fontSize * unit, lineHeight: lineHeight * unit };
  return <AppText {...rest} variant={variant} style={[size, style]} />;
}
