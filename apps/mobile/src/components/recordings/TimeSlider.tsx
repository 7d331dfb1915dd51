import { stepSeconds } from '@notebook/domain/recordings/trim';
import { useRef, type ReactNode } from 'react';
import { View, type GestureResponderEvent, type StyleProp, type ViewStyle } from 'react-native';
import { timeText } from './recordingText';

const KEY_SECONDS: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 10,
  PageDown: -10,
  Home: -Infinity,
  End: Infinity,
};
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TimeSliderProps {
  label: string;
  valueMs: number;
  maxMs: number;
  msPerPt: number;
  /** A touch sets the value, as on a track. Otherwise it only takes hold, as on a handle. */
  isTrack?: boolean;
  /** `settled` is false while a drag goes on. The value may lie past either end. */
  onChange: (toMs: number, settled: boolean) => void;
  style: StyleProp<ViewStyle>;
  testID: string;
  children: ReactNode;
}

/** A moment that is moved by dragging, by arrow keys or by a screen reader's swipes. */
export function TimeSlider(props: TimeSliderProps) {
  const { label, valueMs, maxMs, msPerPt, isTrack, onChange, style, testID, children } = props;
  const grip = useRef({ pageX: 0, ms: 0, lastMs: 0 });
  const step = (seconds: number) => onChange(stepSeconds(valueMs, seconds), true);

  function take({ nativeEvent: { pageX, locationX } }: GestureResponderEvent) {
    const ms = isTrack ? locationX * msPerPt : valueMs;
    grip.current = { pageX, ms, lastMs: ms };
    // Keeps Android's scroll view from taking the drag.
    return true;
  }

  function drag({ nativeEvent: { pageX } }: GestureResponderEvent) {
    grip.current.lastMs = grip.current.ms + (pageX - grip.current.pageX) * msPerPt;
    onChange(grip.current.lastMs, false);
  }

  const keys = {
    onKeyDown(event: { key: string; preventDefault(): void }) {
      const seconds = KEY_SECONDS[event.key];
      if (!seconds) return;
      event.preventDefault();
      step(seconds);
    },
  };

  return (
    <View
      {...keys}
      accessible
      role="slider"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={Math.floor(maxMs / 1_000)}
      aria-valuenow={Math.floor(valueMs / 1_000)}
      aria-valuetext={timeText(valueMs)}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        step(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={take}
      onResponderMove={drag}
      onResponderRelease={() => onChange(grip.current.lastMs, true)}
      onResponderTerminate={() => isTrack || onChange(grip.current.lastMs, true)}
      style={[style, DRAGGABLE]}
      testID={testID}
    >
      <View style={INERT}>{children}</View>
    </View>
  );
}

const DRAGGABLE = { touchAction: 'pan-y', userSelect: 'none', cursor: 'pointer' } as ViewStyle;
/** So that a touch is measured from the slider's own edge. */
const INERT = { flex: 1, pointerEvents: 'none' } as const;
