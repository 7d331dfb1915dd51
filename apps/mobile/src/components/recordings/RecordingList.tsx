import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueryError } from '@/components/common/QueryError';
import { AppText } from '@/components/ui/AppText';
import { useRecordingRowsQuery } from '@/stores/recordingsApi';
import { SPACE } from '@/theme';
import { RecordingCard } from './RecordingCard';
import { UnsavedTakes } from './UnsavedTakes';

/** The recordings of a show or a practice, in the order they were made. Nothing if it has none. */
export function RecordingList({ ids }: { ids: string[] }) {
  const { t } = useTranslation('recordings');
  const {
    currentData: rows = [],
    error,
    refetch,
  } = useRecordingRowsQuery(ids, { skip: ids.length === 0 });
  if (error) return <QueryError error={error} onRetry={refetch} />;
  return (
    <>
      {rows.length > 0 && (
        <View style={styles.list}>
          <AppText role="heading" aria-level={2} variant="eyebrow" tone="second">
            {t('title')}
          </AppText>
          {[...rows].reverse().map((row) => (
            <RecordingCard key={row.id} row={row} />
          ))}
        </View>
      )}
      <UnsavedTakes ids={ids} />
    </>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.sm } });
