import { useEffect, useRef } from 'react';
import type { CameraPreviewProps } from './CameraPreview';

export function CameraPreview({ viewfinder }: CameraPreviewProps) {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (video.current && 'stream' in viewfinder) video.current.srcObject = viewfinder.stream;
  }, [viewfinder]);
  return <video ref={video} autoPlay muted playsInline style={FILL} />;
}

const FILL = { width: '100%', height: '100%', objectFit: 'cover' } as const;
