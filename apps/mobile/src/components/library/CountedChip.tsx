import type { ComponentProps } from 'react';
import { Chip } from '@/components/ui/Chip';
import type { CountedLabel } from '@/services/db/labelList';

interface CountedChipProps extends Omit<ComponentProps<typeof Chip>, 'label'> {
  label: CountedLabel;
}

/** A label with the number of its bits. */
export function CountedChip({ label: { name, color, count }, ...rest }: CountedChipProps) {
  // Named by its content, so that the spoken name is always the visible text.
  return <Chip label={name} aria-label={undefined} color={color} count={count} {...rest} />;
}
