import { getThumbnailAsync } from 'expo-video-thumbnails';
import { useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

export interface VideoFrameProps {
  uri: string;
  atMs: number;
}

export function VideoFrame({ uri, atMs }: VideoFrameProps) {
  const [frame, setFrame] = useState<string>();
  useEffect(() => {
    let wanted = true;
    getThumbnailAsync(uri, { time: atMs, quality: 0.5 }).then(
      (thumbnail) => wanted && setFrame(thumbnail.uri),
      // The icon beneath it shows instead.
      () => undefined,
    );
    return () => void (wanted = false);
  }, [uri, atMs]);
  return frame ? <Image source={{ uri: frame }} style={StyleSheet.absoluteFill} /> : null;
}
