import { captionAt } from '@notebook/domain/recordings/captions';
import { VideoView } from 'expo-video';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { CORNER, SPACE } from '@/theme';
import { Player, type PlayerProps } from './Player';
import { recordingName } from './recordingText';
import { useVideoEngine } from './useVideoEngine';

export function VideoPlayer(props: PlayerProps) {
  const { recording, uri } = props;
  const engine = useVideoEngine({ uri, title: recordingName(recording) });
  const caption = captionAt(recording.transcript, engine.positionMs);
  const picture = (
    <View style={styles.frame}>
      <VideoView
        player={engine.player}
        nativeControls={false}
        playsInline
        contentFit="contain"
        style={styles.video}
      />
      {!!caption && (
        <AppText variant="label" testID="player-caption" style={styles.caption}>
          {caption}
        </AppText>
      )}
    </View>
  );
  return <Player {...props} engine={engine} picture={picture} />;
}

// Video has a black surround and white captions in either theme.
const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: 16 / 9,
    maxHeight: 320,
    borderRadius: CORNER.card,
    overflow: 'hidden',
    backgroundColor: 'black',
  },
  video: { width: '100%', height: '100%' },
  caption: {
    position: 'absolute',
    bottom: SPACE.sm,
    alignSelf: 'center',
    maxWidth: '92%',
    paddingHorizontal: SPACE.sm,
    textAlign: 'center',
    color: 'white',
    backgroundColor: 'rgba(0,0,0,0.8)',
  },
});
