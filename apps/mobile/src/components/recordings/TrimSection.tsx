import { isTrimmed, lengthMs } from '@notebook/domain/recordings/trim';
import type { Recording, RecordingKind } from '@notebook/domain/records/recording';
import { dayOf } from '@notebook/domain/time/day';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { MenuSheet } from '@/components/common/MenuSheet';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useToast } from '@/hooks/useToast';
import type { ClipRequest } from '@/services/recording/exportClip';
import { SPACE } from '@/theme';
import { PlayerSection } from './PlayerSection';
import { mediaFailureCause, recordingName, timeText } from './recordingText';
import type { useTrim } from './useTrim';

const HAS_PHOTO_LIBRARY = Platform.OS !== 'web';

interface TrimSectionProps extends ReturnType<typeof useTrim> {
  recording: Recording;
  positionMs: number;
  hasFile: boolean;
}

export function TrimSection({
  recording,
  positionMs,
  hasFile,
  trim,
  part,
  move,
  reset,
}: TrimSectionProps) {
  const { t } = useTranslation('recordings');
  const toast = useToast();
  const [choosing, setChoosing] = useState(false);
  const [progress, setProgress] = useState<number | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const kept = t('trim.kept', {
    start: timeText(part.startMs),
    end: timeText(part.endMs),
    length: timeText(lengthMs(part)),
  });
  const figures = isTrimmed(trim) ? kept : t('trim.whole');

  async function send(as: RecordingKind, to: ClipRequest['to'] = 'share') {
    setFailure(null);
    setProgress(0);
    try {
      const { exportClip } = await import('@/services/recording/exportClip');
      await exportClip({
        recording: { ...recording, ...trim },
        as,
        to,
        name: `${recordingName(recording)} ${dayOf(recording.createdAt)}`,
        onProgress: (fraction) => setProgress(Math.round(fraction * 100) / 100),
      });
      if (to === 'library') toast({ message: t('export.saved') });
    } catch (error) {
      setFailure(t('export.failed', { cause: mediaFailureCause(error) }));
    }
    setProgress(null);
  }

  return (
    <PlayerSection
      title={t('trim.title')}
      figures={figures}
      testID="trim-kept"
      action={
        isTrimmed(trim) && (
          <Button
            compact
            variant="quiet"
            label={t('trim.reset')}
            testID="trim-reset"
            onPress={reset}
          />
        )
      }
    >
      <View style={styles.buttons}>
        {(['start', 'end'] as const).map((edge) => (
          <Button
            key={edge}
            compact
            variant="neutral"
            label={t(`trim.${edge}Here`)}
            disabled={!hasFile}
            testID={`trim-${edge}-here`}
            onPress={() => move(edge, positionMs)}
            style={styles.button}
          />
        ))}
        <Button
          compact
          variant="filled"
          icon="share-outline"
          label={t('export.title')}
          busy={progress !== null}
          disabled={!hasFile}
          testID="recording-export"
          onPress={() => (recording.kind === 'audio' ? void send('audio') : setChoosing(true))}
          style={styles.button}
        />
      </View>
      {progress !== null && <ProgressBar label={t('export.working')} value={progress} />}
      {failure && <Notice tone="bad" message={failure} onDismiss={() => setFailure(null)} />}
      <MenuSheet
        open={choosing}
        onClose={() => setChoosing(false)}
        title={t('export.title')}
        subtitle={figures}
        items={[
          {
            label: t('export.video'),
            icon: 'videocam-outline',
            testID: 'export-video',
            onPress: () => void send('video'),
          },
          {
            label: t('export.audio'),
            icon: 'mic-outline',
            testID: 'export-audio',
            onPress: () => void send('audio'),
          },
          HAS_PHOTO_LIBRARY && {
            label: t('export.library'),
            icon: 'images-outline',
            onPress: () => void send('video', 'library'),
          },
        ]}
      />
    </PlayerSection>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 1 },
});
