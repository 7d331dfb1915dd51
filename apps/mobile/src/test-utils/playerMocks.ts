// Players that open their file and never report it. Playback itself is checked in a browser.
const silent = {
  isLoaded: true,
  playing: false,
  status: 'idle',
  currentTime: 0,
  addListener: () => ({ remove() {} }),
};

export const audio = {
  useAudioPlayer: () => silent,
  useAudioPlayerStatus: () => ({ ...silent, isLoaded: false }),
};

export const video = { useVideoPlayer: () => silent, VideoView: () => null };
