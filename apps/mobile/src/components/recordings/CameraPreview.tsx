import { CameraView } from 'expo-camera';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { Viewfinder } from '@/services/recording/take';

export interface CameraPreviewProps {
  viewfinder: Viewfinder;
}

/** The phone stands facing the comic, who reads the clocks, so the front camera films. */
export function CameraPreview({ viewfinder }: CameraPreviewProps) {
  const camera = useRef<CameraView>(null);
  if (!('onReady' in viewfinder)) return null;
  return (
    <CameraView
      ref={camera}
      mode="video"
      facing="front"
      videoQuality="720p"
      onCameraReady={() => camera.current && viewfinder.onReady(camera.current)}
      onMountError={viewfinder.onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
