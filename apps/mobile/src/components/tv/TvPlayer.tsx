import { captionAt } from '@notebook/domain/recordings/captions';
import { laughsWithin, leadInTo } from '@notebook/domain/recordings/markers';
import { clamp, keptPart, lengthMs } from '@notebook/domain/recordings/trim';
import type { Recording } from '@notebook/domain/records/recording';
import { VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Engine } from '@/components/recordings/playback';
import { recordingName, timeText } from '@/components/recordings/recordingText';
import { useAudioEngine } from '@/components/recordings/useAudioEngine';
import { useTransport } from '@/components/recordings/useTransport';
import { useVideoEngine } from '@/components/recordings/useVideoEngine';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useMediaUri } from '@/hooks/useMediaUri';
import { SPACE } from '@/theme';
import { TvButton } from './TvButton';
import { TvText, useTvUnit } from './TvText';

const SKIP_SEC = 10;
const MICROPHONE_PT = 120;

interface MediaProps {
  recording: Recording;
  uri: string;
}

function Controls({
  recording,
  engine,
  children,
}: {
  recording: Recording;
  engine: Engine;
  children?: ReactNode;
}) {
  const { t } = useTranslation(['tv', 'recordings']);
  const { positionMs, playing, failed } = engine;
  const part = keptPart(recording);
  const { seek, playFrom, toggle } = useTransport(engine, part, recording.durationMs);
  if (failed) return <TvText tone="bad">{t('recordings:player.failed')}</TvText>;

  const skip = (seconds: number) =>
    seek(clamp(positionMs + seconds * 1_000, part.startMs, part.endMs));
  const leadIns = laughsWithin(recording.laughs, part).map((laugh) => leadInTo(laugh, part));
  const nextLaughMs = leadIns.find((atMs) => atMs > positionMs + 1) ?? leadIns[0];
  const playedMs = clamp(positionMs - part.startMs, 0, lengthMs(part));
  return (
    <>
      <View style={styles.stage}>
        {children}
        <TvText variant="reading" style={styles.caption}>
          {captionAt(recording.transcript, positionMs)}
        </TvText>
      </View>
      <ProgressBar
        label={t('recordings:player.position')}
        value={playedMs / Math.max(1, lengthMs(part))}
      />
      <View style={styles.controls}>
        <TvButton label={t('back', { seconds: SKIP_SEC })} onPress={() => skip(-SKIP_SEC)} />
        <TvButton first label={t(playing ? 'pause' : 'play')} testID="tv-play" onPress={toggle} />
        <TvButton label={t('forward', { seconds: SKIP_SEC })} onPress={() => skip(SKIP_SEC)} />
        {nextLaughMs !== undefined && (
          <TvButton label={t('nextLaugh')} onPress={() => playFrom(nextLaughMs)} />
        )}
        <TvText variant="clock" testID="tv-position" style={styles.clock}>
          {timeText(playedMs)} / {timeText(lengthMs(part))}
        </TvText>
      </View>
    </>
  );
}

function Audio({ recording, uri }: MediaProps) {
  const engine = useAudioEngine({ uri, title: recordingName(recording) });
  const size = MICROPHONE_PT * useTvUnit();
  return (
    <Controls recording={recording} engine={engine}>
      <View style={styles.sound}>
        <Icon name="mic-outline" size={size} tone="accent" />
      </View>
    </Controls>
  );
}

function Video({ recording, uri }: MediaProps) {
  const engine = useVideoEngine({ uri, title: recordingName(recording) });
  return (
    <Controls recording={recording} engine={engine}>
      <View style={styles.picture}>
        <VideoView player={engine.player} nativeControls={false} playsInline style={styles.video} />
      </View>
    </Controls>
  );
}

export function TvPlayer({ recording }: { recording: Recording }) {
  const { t } = useTranslation('recordings');
  const uri = useMediaUri(recording.file);
  const Media = recording.kind === 'video' ? Video : Audio;
  return (
    <>
      <TvText role="heading" variant="detailTitle" numberOfLines={1}>
        {recordingName(recording)}
      </TvText>
      {uri === null && <TvText tone="caution">{t('player.elsewhere')}</TvText>}
      {!!uri && <Media recording={recording} uri={uri} />}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'center', gap: SPACE.sm },
  sound: { alignItems: 'center' },
  picture: { flex: 1 },
  video: { position: 'absolute', width: '100%', height: '100%' },
  caption: { textAlign: 'center' },
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.md },
  clock: { marginStart: 'auto' },
});
