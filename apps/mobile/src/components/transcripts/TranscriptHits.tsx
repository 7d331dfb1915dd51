import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { MarkedText } from '@/components/library/MarkedText';
import { recordingName, timeText } from '@/components/recordings/recordingText';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ReadingRow } from '@/components/ui/ReadingRow';
import { dateText } from '@/i18n/dates';
import { TRANSCRIPT_HITS_MAX, type TranscriptHit } from '@/services/db/transcripts';
import { SPACE } from '@/theme';

export const TranscriptHits = memo(function TranscriptHits({ hits }: { hits: TranscriptHit[] }) {
  const { t } = useTranslation('transcripts');
  const navigation = useNavigation();
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <AppText role="heading" aria-level={2} variant="eyebrow" tone="second" style={styles.note}>
        {t('search.title')}
      </AppText>
      {hits.map(({ recording, atMs, excerpt }, index) => (
        <ReadingRow
          key={index}
          testID="transcript-hit"
          leading={<Icon name="play-circle-outline" tone="accent" />}
          onPress={() => navigation.navigate('Recording', { recordingId: recording.id, atMs })}
        >
          <MarkedText variant="preview" numberOfLines={2} {...excerpt} />
          <AppText variant="figures" tone="second">
            {[recordingName(recording), dateText(recording.createdAt), timeText(atMs)].join(' · ')}
          </AppText>
        </ReadingRow>
      ))}
      {hits.length === TRANSCRIPT_HITS_MAX && (
        <AppText variant="help" tone="second" style={styles.note}>
          {t('search.more', { max: TRANSCRIPT_HITS_MAX })}
        </AppText>
      )}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.md, paddingBottom: SPACE.xs },
});
