import { clockText } from '@notebook/domain/time/clockText';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueryError } from '@/components/common/QueryError';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { dateText } from '@/i18n/dates';
import { useRunRowsQuery } from '@/stores/stageApi';
import { SPACE } from '@/theme';
import { PacingTag } from './PacingTag';

const PAGE_SIZE = 20;

/** The runs of one set or bit. */
export function PastRuns({ subjectId }: { subjectId: string }) {
  const { t } = useTranslation('stage');
  const navigation = useNavigation();
  const { data: runs, error, refetch } = useRunRowsQuery(subjectId);
  const [shown, setShown] = useState(PAGE_SIZE);
  if (error) return <QueryError error={error} onRetry={refetch} />;
  if (!runs) return null;
  return (
    <View style={styles.runs}>
      <AppText role="heading" aria-level={2} variant="eyebrow" tone="second">
        {t('practice.pastRuns')}
      </AppText>
      {runs.length === 0 && <AppText tone="quiet">{t('practice.noRuns')}</AppText>}
      {runs.slice(0, shown).map(({ id, startedAt, actualSec, targetSec, complete }) => (
        <ListCard
          key={id}
          title={dateText(startedAt)}
          figures={t('practice.ofTarget', {
            actual: clockText(actualSec),
            target: clockText(targetSec),
          })}
          testID="practice-run"
          onPress={() => navigation.navigate('PracticeResult', { runId: id })}
        >
          <View style={styles.tag}>
            <PacingTag
              plannedSec={targetSec}
              actualSec={actualSec}
              partial={!complete && t('result.endedEarly')}
            />
          </View>
        </ListCard>
      ))}
      {runs.length > shown && (
        <Button
          variant="quiet"
          label={t('practice.earlier')}
          onPress={() => setShown(shown + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ runs: { gap: SPACE.sm }, tag: { flexDirection: 'row' } });
