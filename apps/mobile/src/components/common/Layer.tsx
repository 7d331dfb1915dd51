import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { useId, useLayoutEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLock } from '@/hooks/useLock';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { SPACE, useTheme } from '@/theme';
import { LayersContext, ToastStack } from './ToastStack';
import { TopWindow, type TopWindowProps } from './TopWindow';

const BLUR_INTENSITY = 20;
/** Darker at the top and the foot, which draws the eye to what has opened. */
const EDGE_SHADE = ['rgba(0,0,0,0.18)', 'transparent', 'rgba(0,0,0,0.18)'] as const;

/** What sheets and dialogs stand on: a backdrop, and the room above the keyboard. */
export function Layer(props: TopWindowProps) {
  const { cover } = useLock();
  // Opened behind the lock, as a link can do, it would come up over it. So it waits.
  const [isWaiting, setWaiting] = useState(cover !== 'open');
  if (isWaiting && cover === 'open') setWaiting(false);
  return isWaiting ? null : <OpenLayer {...props} hidden={cover !== 'open'} />;
}

function OpenLayer({ label, onDismiss, hidden, children }: TopWindowProps & { hidden: boolean }) {
  const id = useId();
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const enter = useRequiredContext(LayersContext, 'FeedbackProvider');
  useLayoutEffect(() => enter(id), [enter, id]);
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);
  return (
    <TopWindow label={label} onDismiss={onDismiss}>
      <GestureHandlerRootView aria-hidden={hidden} style={[styles.fill, hidden && styles.hidden]}>
        <BlurView intensity={BLUR_INTENSITY} tint={scheme} style={StyleSheet.absoluteFill} />
        <LinearGradient colors={EDGE_SHADE} style={StyleSheet.absoluteFill} />
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="backdrop"
          onPress={onDismiss}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
        />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.room, { paddingTop: insets.top + SPACE.md }]}
        >
          <View style={styles.room}>{children}</View>
        </KeyboardAvoidingView>
        <ToastStack layerId={id} />
      </GestureHandlerRootView>
    </TopWindow>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0 },
  room: { flex: 1, pointerEvents: 'box-none' },
});
