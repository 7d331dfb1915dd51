import { pacingOf } from '@notebook/domain/stage/practice';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui/Tag';

const LOOKS = {
  long: { tone: 'bad', icon: 'arrow-up' },
  short: { tone: 'caution', icon: 'arrow-down' },
  onTime: { tone: 'good', icon: 'checkmark' },
} as const;

interface PacingTagProps {
  plannedSec: number;
  actualSec: number;
  /** Stands in for the verdict when the time is only a part of the whole. */
  partial?: string | false;
}

export function PacingTag({ plannedSec, actualSec, partial }: PacingTagProps) {
  const { t } = useTranslation('stage');
  const pacing = pacingOf(plannedSec, actualSec);
  // A part that has already run over is long, however it would have gone on.
  if (partial && pacing !== 'long') return <Tag tone="neutral" label={partial} />;
  return <Tag {...LOOKS[pacing]} label={t(`result.${pacing}`)} />;
}
