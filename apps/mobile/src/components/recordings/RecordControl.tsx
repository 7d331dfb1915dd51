import { RECORDING_KINDS, type RecordingSource } from '@notebook/domain/records/recording';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { useRecorder, useRecorderState } from '@/hooks/useRecorder';
import { useServices } from '@/hooks/useServices';
import { CORNER, SPACE } from '@/theme';
import { CameraPreview } from './CameraPreview';
import { RollingClock } from './RollingClock';
import { TroubleNotice } from './TroubleNotice';

/** One tap records audio or video. On a phone, video lasts only while this is on the screen. */
export function RecordControl({ source }: { source: RecordingSource }) {
  const { t } = useTranslation('recordings');
  const { recorder } = useServices();
  const { start } = useRecorder(source);
  const { phase, take, viewfinder, trouble } = useRecorderState();

  return (
    <View style={styles.control}>
      {trouble && <TroubleNotice trouble={trouble} onDismiss={recorder.dismissTrouble} />}
      {take ? (
        <View style={[styles.row, styles.wraps]}>
          {viewfinder && (
            <View role="img" aria-label={t('record.viewfinder')} style={styles.viewfinder}>
              <CameraPreview viewfinder={viewfinder} />
            </View>
          )}
          {phase === 'starting' ? (
            <AppText tone="second" style={styles.state}>
              {t('record.starting')}
            </AppText>
          ) : (
            <>
              <Icon name="radio-button-on" tone="bad" />
              <View style={styles.state}>
                <RollingClock since={take.createdAt} />
              </View>
            </>
          )}
          <Button
            variant="neutral"
            icon="stop"
            label={t('record.stop')}
            aria-label={t('record.stopLabel')}
            busy={phase === 'stopping'}
            testID="record-stop"
            onPress={recorder.stop}
          />
        </View>
      ) : (
        <View style={styles.row}>
          {RECORDING_KINDS.map((kind) => (
            <Button
              key={kind}
              compact
              variant="neutral"
              icon={kind === 'audio' ? 'mic-outline' : 'videocam-outline'}
              label={t(`record.${kind}`)}
              testID={`record-${kind}`}
              onPress={() => start(kind)}
              style={styles.grows}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  wraps: { flexWrap: 'wrap' },
  state: { flexGrow: 1, flexShrink: 1 },
  grows: { flex: 1 },
  viewfinder: { width: 72, height: 72, borderRadius: CORNER.cell, overflow: 'hidden' },
});
