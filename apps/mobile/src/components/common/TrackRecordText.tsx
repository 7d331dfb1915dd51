import { meanText, type TrackRecord } from '@notebook/domain/ratings/trackRecord';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';

interface TrackRecordTextProps {
  record: TrackRecord | undefined;
  /** Draws nothing until there are ratings, as in a list row. */
  hideEmpty?: boolean;
  testID?: string;
}

export function TrackRecordText({ record, hideEmpty, testID }: TrackRecordTextProps) {
  const { t } = useTranslation();
  if (!record || record.mean === null) {
    return hideEmpty ? null : (
      <AppText variant="tag" tone="quiet" testID={testID}>
        {t('trackRecord.none')}
      </AppText>
    );
  }
  const figures = { mean: meanText(record.mean), count: record.count };
  return (
    <View accessible role="img" aria-label={t('trackRecord.spoken', figures)} style={styles.row}>
      <Icon name="star" size={12} tone="accent" />
      <AppText variant="tag" tone="accent" testID={testID}>
        {t('trackRecord.short', figures)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 3 } });
