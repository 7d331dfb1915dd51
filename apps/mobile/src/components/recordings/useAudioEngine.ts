import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useAttempt } from '@/hooks/useAttempt';
import { POSITION_UPDATE_MS, type Engine, type EngineProps } from './playback';

export function useAudioEngine({ uri, title }: EngineProps): Engine {
  const attempt = useAttempt();
  const player = useAudioPlayer(uri, { updateInterval: POSITION_UPDATE_MS });
  const status = useAudioPlayerStatus(player);

  async function play() {
    // The lock screen shows controls only for sound that does not mix with other apps'.
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    });
    player.setActiveForLockScreen(
      true,
      { title },
      { showSeekBackward: true, showSeekForward: true },
    );
    player.play();
  }

  return {
    ready: status.isLoaded,
    failed: !!status.error,
    playing: status.playing,
    positionMs: status.currentTime * 1_000,
    play: () => void attempt(play),
    pause: () => player.pause(),
    seek: (toMs) => void player.seekTo(toMs / 1_000, 0, 0),
  };
}
