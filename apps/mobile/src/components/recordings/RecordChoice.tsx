import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Segmented } from '@/components/ui/Segmented';
import { useRecorder } from '@/hooks/useRecorder';
import { RECORD_CHOICES } from '@/services/device/deviceSettings';
import { SPACE } from '@/theme';

/** What Start will record. */
export function RecordChoice({ source }: { source: 'show' | 'practice' }) {
  const { t } = useTranslation('recordings');
  const { choice, choose } = useRecorder(source);
  return (
    <View style={styles.choice}>
      <AppText variant="eyebrow" tone="second">
        {t('record.choice')}
      </AppText>
      <Segmented
        label={t('record.choice')}
        options={RECORD_CHOICES.map((value) => ({
          value,
          label: t(`kind.${value}`),
          testID: `record-choice-${value}`,
        }))}
        value={choice}
        onChange={choose}
      />
    </View>
  );
}

const styles = StyleSheet.create({ choice: { gap: SPACE.sm } });
