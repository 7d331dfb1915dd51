import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { QueryError } from '@/components/common/QueryError';
import { useEntryWritingQuery } from '@/stores/setsApi';
import { SPACE } from '@/theme';
import { passagesOf } from './passages';
import { TvButton } from './TvButton';
import { TvText } from './TvText';

interface TvReaderProps {
  title: string;
  versionId: string;
}

/** A remote scrolls by moving between things, so each passage is one. */
export function TvReader({ title, versionId }: TvReaderProps) {
  const { t } = useTranslation('tv');
  const { currentData: version, error, refetch } = useEntryWritingQuery(versionId);
  if (error) return <QueryError error={error} onRetry={refetch} />;
  return (
    <>
      <TvText role="heading" variant="detailTitle" numberOfLines={2}>
        {title}
      </TvText>
      <ScrollView contentContainerStyle={styles.passages}>
        {version !== undefined &&
          passagesOf(version?.body.trim() || t('noWords')).map((passage, index) => (
            <TvButton
              key={index}
              role="article"
              tabIndex={0}
              first={index === 0}
              testID="tv-passage"
            >
              <TvText variant="reading" style={styles.text}>
                {passage}
              </TvText>
            </TvButton>
          ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({ passages: { gap: SPACE.sm }, text: { flex: 1 } });
