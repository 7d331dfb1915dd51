import { Player, type PlayerProps } from './Player';
import { recordingName } from './recordingText';
import { useAudioEngine } from './useAudioEngine';

export function AudioPlayer(props: PlayerProps) {
  const engine = useAudioEngine({ uri: props.uri, title: recordingName(props.recording) });
  return <Player {...props} engine={engine} />;
}
