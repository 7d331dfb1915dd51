import { useEvent } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';
import { POSITION_UPDATE_MS, type Engine, type EngineProps } from './playback';

function moveTo(player: VideoPlayer, toMs: number) {
  player.currentTime = toMs / 1_000;
}

export function useVideoEngine({ uri, title }: EngineProps): Engine & { player: VideoPlayer } {
  // A new source would make a new player, so a rename leaves it alone.
  const [source] = useState(uri === null ? null : { uri, metadata: { title } });
  const player = useVideoPlayer(source, (made) => {
    made.showNowPlayingNotification = true;
  });
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const [positionMs, setPositionMs] = useState(0);

  // The library's own time events never stop in a browser, even once the player has gone.
  useEffect(() => {
    const read = () => setPositionMs(player.currentTime * 1_000);
    const timer = (isPlaying ? setInterval : setTimeout)(read, POSITION_UPDATE_MS);
    return () => (isPlaying ? clearInterval : clearTimeout)(timer);
  }, [player, isPlaying]);

  return {
    player,
    ready: status === 'readyToPlay',
    failed: status === 'error',
    playing: isPlaying,
    positionMs,
    play: () => player.play(),
    pause: () => player.pause(),
    seek(toMs) {
      moveTo(player, toMs);
      setPositionMs(toMs);
    },
  };
}
