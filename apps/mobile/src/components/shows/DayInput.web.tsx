import { useState } from 'react';
import { CONTROL_HEIGHT_PT, CORNER, SPACE, useTheme } from '@/theme';
import type { DayInputProps } from './DayInput';

/** A year that is still being typed reads as 0002 or 0020, and must not be saved. */
const FIRST_DAY = '1900-01-01';
const LAST_DAY = '2999-12-31';

export function DayInput({ label, value, onChange, testID }: DayInputProps) {
  const { colors, accent, type, scheme } = useTheme();
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <input
      type="date"
      required
      min={FIRST_DAY}
      max={LAST_DAY}
      aria-label={label}
      data-testid={testID}
      value={typed ?? value}
      onChange={({ target }) => {
        setTyped(target.value);
        if (target.validity.valid) onChange(target.value);
      }}
      onBlur={() => setTyped(null)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: CONTROL_HEIGHT_PT,
        paddingInline: SPACE.md,
        border: `1px solid ${colors.outline}`,
        borderRadius: CORNER.field,
        outlineColor: accent.text,
        background: colors.card,
        color: colors.text,
        colorScheme: scheme,
        fontFamily: type.label.fontFamily,
        fontSize: type.label.fontSize,
      }}
    />
  );
}
