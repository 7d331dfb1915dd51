import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

export interface TopWindowProps {
  label: string;
  /** Escape, Android's Back, or VoiceOver's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

/** Draws above everything while staying in its place in the React tree, contexts included. */
export function TopWindow({ label, onDismiss, children }: TopWindowProps) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(label), [label]);
  // iOS presents one Modal at a time, so a confirmation could not open over a sheet.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
        <View style={StyleSheet.absoluteFill} onAccessibilityEscape={onDismiss}>
          {children}
        </View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
