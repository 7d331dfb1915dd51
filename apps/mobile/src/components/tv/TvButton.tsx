import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { View } from 'react-native';
import { Press, type PressProps } from '@/components/ui/Press';
import { CORNER, SPACE, TARGET_PT, useTheme } from '@/theme';
import { TvText, useTvUnit } from './TvText';

const RING_PT = 4;
const UNDERLINED = { textDecorationLine: 'underline' } as const;

interface TvButtonProps extends Omit<PressProps, 'style' | 'lip'> {
  label?: string;
  /** The remote starts here. */
  first?: boolean;
  current?: boolean;
  children?: ReactNode;
}

/** Whatever the remote can rest on. A thick ring shows where it is. */
export function TvButton({ label, first, current, children, ...rest }: TvButtonProps) {
  const { colors, accent } = useTheme();
  const unit = useTvUnit();
  const [focused, setFocused] = useState(false);
  const view = useRef<View>(null);
  useEffect(() => {
    if (first) view.current?.focus();
  }, [first]);
  return (
    <Press
      {...rest}
      ref={view}
      aria-current={current}
      hasTVPreferredFocus={first}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.lg * unit,
        minHeight: TARGET_PT * unit,
        paddingHorizontal: SPACE.lg * unit,
        paddingVertical: SPACE.xs * unit,
        borderRadius: CORNER.cell * unit,
        borderWidth: RING_PT * unit,
        borderColor: focused ? accent.text : 'transparent',
        backgroundColor: focused ? accent.highlight : colors.card,
      }}
    >
      {!!label && (
        <TvText variant="barTitle" tone={current ? 'accent' : 'main'} style={current && UNDERLINED}>
          {label}
        </TvText>
      )}
      {children}
    </Press>
  );
}
