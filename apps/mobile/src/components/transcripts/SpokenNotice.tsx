import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { useRecordingOfBitQuery } from '@/stores/transcriptsApi';
import { SPACE } from '@/theme';

/** The way from a bit that was spoken to its sound. */
export function SpokenNotice({ bitId }: { bitId: string }) {
  const { t } = useTranslation('transcripts');
  const navigation = useNavigation();
  const { currentData: recording } = useRecordingOfBitQuery(bitId);
  if (!recording) return null;
  const { id: recordingId, hasWords } = recording;
  return (
    <Notice
      icon="mic-outline"
      tone={hasWords ? 'neutral' : 'caution'}
      testID="bit-spoken"
      message={t(hasWords ? 'capture.heard' : 'capture.notTranscribed')}
      action={{
        label: t('capture.play'),
        testID: 'bit-recording',
        onPress: () => navigation.navigate('Recording', { recordingId }),
      }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACE.gutter, marginBottom: SPACE.xs },
});
