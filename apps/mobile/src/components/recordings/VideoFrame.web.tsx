import type { VideoFrameProps } from './VideoFrame';

export function VideoFrame({ uri, atMs }: VideoFrameProps) {
  return <video src={`${uri}#t=${atMs / 1_000}`} preload="metadata" muted style={FILL} />;
}

const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;
