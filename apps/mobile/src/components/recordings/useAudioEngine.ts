import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect, useState } from 'react';
import { useAttempt } from '@/hooks/useAttempt';
import { POSITION_UPDATE_MS, type Engine, type EngineProps } from './playback';

/** The file is on the device, so a player that has not opened it by now never will. */
const OPEN_LIMIT_MS = 8_000;

export function useAudioEngine({ uri, title }: EngineProps): Engine {
  const attempt = useAttempt();
  const player = useAudioPlayer(uri, { updateInterval: POSITION_UPDATE_MS });
  const status = useAudioPlayerStatus(player);

  // The library tells of an error once: perhaps before anything listens, and not in its next status.
  const [failed, setFailed] = useState(false);
  if (status.error && !failed) setFailed(true);
  const [overdue, setOverdue] = useState(false);
  const opening = uri !== null && !status.isLoaded;
  useEffect(() => {
    if (!opening) return;
    const timer = setTimeout(() => setOverdue(!player.isLoaded), OPEN_LIMIT_MS);
    return () => {
      clearTimeout(timer);
      setOverdue(false);
    };
  }, [opening, player]);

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
    failed: failed || overdue,
    playing: status.playing,
    positionMs: status.currentTime * 1_000,
    play: () => void attempt(play),
    pause: () => player.pause(),
    seek: (toMs) => void player.seekTo(toMs / 1_000, 0, 0),
  };
}
