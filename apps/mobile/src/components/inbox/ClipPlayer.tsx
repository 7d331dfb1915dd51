import type { SharedItem } from '@notebook/domain/records/share';
import { VideoView } from 'expo-video';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Engine, EngineProps } from '@/components/recordings/playback';
import { TransportBar } from '@/components/recordings/TransportBar';
import { useAudioEngine } from '@/components/recordings/useAudioEngine';
import { useTransport } from '@/components/recordings/useTransport';
import { useVideoEngine } from '@/components/recordings/useVideoEngine';
import { Notice } from '@/components/ui/Notice';
import { useMediaUri } from '@/hooks/useMediaUri';

type ClipProps = EngineProps & { durationMs: number };

function Controls({ engine, durationMs }: { engine: Engine; durationMs: number }) {
  const { t } = useTranslation('recordings');
  const { seek, toggle } = useTransport(engine, { startMs: 0, endMs: durationMs }, durationMs);
  if (engine.failed) return <Notice tone="bad" message={t('player.failed')} />;
  return <TransportBar {...engine} durationMs={durationMs} onToggle={toggle} onSeek={seek} />;
}

function AudioClip(props: ClipProps) {
  return <Controls engine={useAudioEngine(props)} durationMs={props.durationMs} />;
}

function VideoClip(props: ClipProps) {
  const engine = useVideoEngine(props);
  return (
    <>
      <VideoView player={engine.player} nativeControls={false} playsInline style={styles.video} />
      <Controls engine={engine} durationMs={props.durationMs} />
    </>
  );
}

/** Plays the part of a recording that was shared. */
export function ClipPlayer({ clip }: { clip: Extract<SharedItem, { type: 'recording' }> }) {
  const uri = useMediaUri(clip.file);
  const Clip = clip.kind === 'video' ? VideoClip : AudioClip;
  return uri && <Clip key={uri} uri={uri} title={clip.title} durationMs={clip.durationMs} />;
}

const styles = StyleSheet.create({ video: { width: '100%', aspectRatio: 16 / 9 } });
