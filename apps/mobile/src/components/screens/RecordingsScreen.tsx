import { useFocusEffect } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/common/EmptyState';
import { PushedHeader } from '@/components/common/PushedHeader';
import { QueryError } from '@/components/common/QueryError';
import { Screen } from '@/components/common/Screen';
import { RecordControl } from '@/components/recordings/RecordControl';
import { RecordingCard } from '@/components/recordings/RecordingCard';
import { UnsavedTakes } from '@/components/recordings/UnsavedTakes';
import { Skeleton } from '@/components/ui/Skeleton';
import { useServices } from '@/hooks/useServices';
import { useRunningKind } from '@/hooks/useStage';
import { useRecordingRowsQuery } from '@/stores/recordingsApi';
import { READING_WIDTH_PT, SPACE } from '@/theme';

export function RecordingsScreen() {
  const { t } = useTranslation('recordings');
  const { recorder, stage } = useServices();
  const onStage = useRunningKind() !== null;
  const { data: rows, error, refetch } = useRecordingRowsQuery(undefined);
  // Leaving stops and saves, so that the microphone is never on with nothing to show it.
  useFocusEffect(
    useCallback(() => () => void (stage.session() || recorder.stop()), [stage, recorder]),
  );

  function content() {
    if (error) return <QueryError error={error} onRetry={refetch} />;
    if (!rows) return <Skeleton />;
    if (rows.length === 0)
      return <EmptyState icon="mic-outline" title={t('emptyTitle')} body={t('emptyBody')} />;
    return (
      <FlashList
        data={rows}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <View style={styles.card}>
            <RecordingCard row={item} />
          </View>
        )}
      />
    );
  }

  const footer = !onStage && (
    <View style={styles.footer}>
      <UnsavedTakes />
      <RecordControl source="capture" />
    </View>
  );
  return (
    <Screen ground="list" header={<PushedHeader title={t('title')} />} footer={footer}>
      {content()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: READING_WIDTH_PT,
    paddingHorizontal: SPACE.gutter,
    paddingTop: 10,
  },
  footer: { gap: SPACE.sm },
});
