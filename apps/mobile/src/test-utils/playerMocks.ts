// Players that never load. Playback itself is checked in a browser.
const silent = {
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
