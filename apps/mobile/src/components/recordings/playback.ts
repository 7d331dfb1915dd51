/** What the audio and the video player have in common. */
export interface Engine {
  /** It can seek. */
  ready: boolean;
  failed: boolean;
  playing: boolean;
  positionMs: number;
  play(): void;
  pause(): void;
  seek(toMs: number): void;
}

export interface EngineProps {
  /** Null when the file is on another device. */
  uri: string | null;
  /** For the lock screen. */
  title: string;
}

export const POSITION_UPDATE_MS = 100;
