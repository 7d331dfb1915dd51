import type { ComponentProps } from 'react';
import { Chip } from '@/components/ui/Chip';
import type { CountedLabel } from '@/services/db/labelList';

interface CountedChipProps extends Omit<ComponentProps<typeof Chip>, 'label'> {
  label: CountedLabel;
}

/** A label with the number of its bits. */
export function CountedChip({ label: { name, color, count }, ...rest }: CountedChipProps) {
  // Without the space, the text that voice control matches would be "travel2".
  return (
    <Chip
      label={`${name} `}
      aria-label={`${name} ${count}`}
      color={color}
      count={count}
      {...rest}
    />
  );
}
