import { leadInTo } from '@notebook/domain/recordings/markers';
import type { Laugh, Recording } from '@notebook/domain/records/recording';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/common/Screen';
import { TranscriptPanel } from '@/components/transcripts/TranscriptPanel';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { LaughSection } from './LaughSection';
import type { Engine } from './playback';
import { PlayerHeader } from './PlayerHeader';
import { recordingFigures, recordingName } from './recordingText';
import { TransportBar } from './TransportBar';
import { TrimSection } from './TrimSection';
import { useTransport } from './useTransport';
import { useTrim } from './useTrim';
import { Waveform } from './Waveform';

export interface PlayerProps {
  recording: Recording;
  /** Null when the file is on another device. */
  uri: string | null;
  /** Where it opens. */
  atMs?: number;
}

export function Player({
  recording,
  uri,
  atMs,
  engine,
  picture,
}: PlayerProps & { engine: Engine; picture?: ReactNode }) {
  const { t } = useTranslation('recordings');
  const { durationMs } = recording;
  const { positionMs, playing, failed } = engine;
  const trimming = useTrim(recording);
  const { part } = trimming;
  const { seek, playFrom, toggle } = useTransport(engine, part, durationMs, atMs);
  const playable = uri !== null && !failed;
  const hear = useCallback(
    (laugh: Laugh) => playable && playFrom(leadInTo(laugh, part)),
    [playable, playFrom, part],
  );
  const playLine = useCallback(
    (fromMs: number) => playable && playFrom(fromMs),
    [playable, playFrom],
  );

  return (
    <Screen
      scroll
      header={<PlayerHeader recording={recording} />}
      footer={
        playable && (
          <TransportBar {...{ playing, positionMs, durationMs }} onToggle={toggle} onSeek={seek} />
        )
      }
      testID="player"
    >
      <View>
        <AppText variant="detailTitle" testID="recording-name">
          {recordingName(recording)}
        </AppText>
        <AppText variant="figures" tone="accent">
          {recordingFigures(recording)}
        </AppText>
      </View>
      {uri === null && <Notice tone="caution" message={t('player.elsewhere')} />}
      {uri !== null && failed && (
        <Notice tone="bad" message={t('player.failed')} testID="player-failed" />
      )}
      {playable && picture}
      <Waveform
        {...{ recording, part, positionMs }}
        onSeek={seek}
        onLaugh={hear}
        onTrim={trimming.move}
      />
      <LaughSection {...{ recording, part, positionMs }} hasFile={uri !== null} onLaugh={hear} />
      <TranscriptPanel
        {...{ recording, positionMs }}
        hasFile={uri !== null}
        onPlayFrom={playLine}
      />
      <TrimSection {...{ recording, positionMs }} {...trimming} hasFile={uri !== null} />
    </Screen>
  );
}
