import { clockText } from '@notebook/domain/time/clockText';
import { lengthOf } from '@notebook/domain/time/length';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { useWordsPerMinute } from '@/hooks/useBitSession';
import type { VersionDetails } from '@/services/editing/openBit';

interface LengthFiguresProps {
  version: VersionDetails;
  words: number;
  testID?: string;
}

/** A version's length, set or estimated, above its count of spoken words. */
export function LengthFigures({ version, words, testID }: LengthFiguresProps) {
  const { t } = useTranslation('editor');
  const { seconds, estimated } = lengthOf({ ...version, words }, useWordsPerMinute());
  return (
    <>
      <AppText variant="figures" tone="accent" testID={testID}>
        {t(estimated ? 'length.estimated' : 'length.set', { clock: clockText(seconds) })}
      </AppText>
      <AppText variant="figures" tone="quiet">
        {t('length.words', { count: words })}
      </AppText>
    </>
  );
}
