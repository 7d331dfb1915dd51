import { faceOf } from '@notebook/domain/stage/face';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import type { Ink } from '@/components/ui/ink';
import { textSize } from '@/theme';
import { CLOCK_GAP_PT, CLOCK_LINE_HEIGHT, clockLayout, OVER_SCALE } from './clockLayout';

interface BigClockProps {
  caption: string;
  sizePt: number;
  tone: Ink;
  captionTone: Ink;
  testID: string;
  children: ReactNode;
}

function BigClock({ caption, sizePt, tone, captionTone, testID, children }: BigClockProps) {
  return (
    // A timer is read when asked for, not as it changes.
    <View accessible role="timer" style={styles.clock}>
      <AppText
        variant="eyebrow"
        tone={captionTone}
        maxFontSizeMultiplier={1.2}
        style={styles.caption}
      >
        {caption}
      </AppText>
      <AppText
        variant="clock"
        tone={tone}
        // It is already as large as the screen allows.
        allowFontScaling={false}
        testID={testID}
        style={{ fontSize: sizePt, lineHeight: sizePt * CLOCK_LINE_HEIGHT }}
      >
        {children}
      </AppText>
    </View>
  );
}

interface ShowClocksProps {
  elapsedSec: number;
  targetSec: number;
  /** Of the remaining time. */
  tone?: Ink;
  /** One ink for everything, on a ground that a cue has lit. */
  litInk?: Ink;
}

/** Fills the room that it is given. */
export function ShowClocks({ elapsedSec, targetSec, tone = 'main', litInk }: ShowClocksProps) {
  const { t } = useTranslation('stage');
  const window = useWindowDimensions();
  const [room, setRoom] = useState({ width: window.width / 2, height: window.height / 3 });
  const face = faceOf(elapsedSec, targetSec);
  const { sideBySide, remainingPt, elapsedPt } = clockLayout(room, face, t('over'));
  const captionTone = litInk ?? 'second';
  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <View style={[styles.clocks, sideBySide && styles.sideBySide]}>
        <BigClock
          caption={t('remaining')}
          sizePt={remainingPt}
          tone={litInk ?? tone}
          captionTone={captionTone}
          testID="live-remaining"
        >
          {face.remaining}
          {face.over && <Text style={{ fontSize: remainingPt * OVER_SCALE }}> {t('over')}</Text>}
        </BigClock>
        <BigClock
          caption={t('elapsed')}
          sizePt={elapsedPt}
          tone={captionTone}
          captionTone={captionTone}
          testID="live-elapsed"
        >
          {face.elapsed}
        </BigClock>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, minHeight: 80 },
  // Out of the flow, so that their size cannot change the room that it is worked out from.
  clocks: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: CLOCK_GAP_PT,
  },
  sideBySide: { flexDirection: 'row', justifyContent: 'space-evenly' },
  clock: { alignItems: 'center' },
  caption: textSize(16, 22),
});
