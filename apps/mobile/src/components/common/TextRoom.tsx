import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useIsTextLarge, useTextScale } from '@/hooks/useTextScale';

interface TextRoomProps {
  /** At the usual text size. */
  leastHeight: number | undefined;
  children: ReactNode;
}

/** With large text, bars that stay in view would squeeze out the list between them. So all scroll. */
export function TextRoom({ leastHeight, children }: TextRoomProps) {
  const scale = useTextScale();
  if (!useIsTextLarge() || !leastHeight) return children;
  const height = leastHeight * scale;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1, height }}>
      {children}
    </ScrollView>
  );
}
