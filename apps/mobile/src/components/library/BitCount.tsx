import { clockText } from '@notebook/domain/time/clockText';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import type { BitPage } from '@/services/db/bitList';

interface BitCountProps {
  page: BitPage | undefined;
  testID: string;
}

/** "41 ready, 38:20". It keeps its line while loading, so that nothing jumps. */
export function BitCount({ page, testID }: BitCountProps) {
  const { t } = useTranslation('library');
  return (
    <AppText variant="figures" tone="accent" aria-live="polite" testID={`${testID}-line`}>
      {page ? (
        <>
          <Text testID={testID}>
            {t(`count.${page.filter.status ?? 'all'}`, { count: page.count })}
          </Text>
          {page.count > 0 && t('count.total', { clock: clockText(page.totalSeconds) })}
        </>
      ) : (
        '\u00a0'
      )}
    </AppText>
  );
}
