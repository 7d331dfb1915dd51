import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { PushedHeader } from '@/components/common/PushedHeader';
import { QueryError } from '@/components/common/QueryError';
import { Screen } from '@/components/common/Screen';
import { AudioPlayer } from '@/components/recordings/AudioPlayer';
import type { PlayerProps } from '@/components/recordings/Player';
import { VideoPlayer } from '@/components/recordings/VideoPlayer';
import { Skeleton } from '@/components/ui/Skeleton';
import { useMediaUri } from '@/hooks/useMediaUri';
import { useRecordingQuery } from '@/stores/recordingsApi';
import type { ScreenProps } from '@/utils/routeParams';

const PLAYERS = { audio: AudioPlayer, video: VideoPlayer };

function WithFile(props: Omit<PlayerProps, 'uri'>) {
  const uri = useMediaUri(props.recording.file);
  const KindOfPlayer = PLAYERS[props.recording.kind];
  if (uri === undefined) return <Screen header={<PushedHeader />} />;
  return <KindOfPlayer key={uri} {...props} uri={uri} />;
}

export function RecordingScreen({ route }: ScreenProps<'Recording'>) {
  const { t } = useTranslation('recordings');
  const { recordingId, atMs } = route.params;
  const { currentData: recording, error, refetch } = useRecordingQuery(recordingId);
  if (recording) return <WithFile key={recordingId} recording={recording} atMs={atMs} />;
  return (
    <Screen header={<PushedHeader />}>
      {!!error && <QueryError error={error} onRetry={refetch} />}
      {!error && recording === undefined && <Skeleton />}
      {!error && recording === null && (
        <EmptyState icon="mic-outline" title={t('goneTitle')} body={t('goneBody')} />
      )}
    </Screen>
  );
}
