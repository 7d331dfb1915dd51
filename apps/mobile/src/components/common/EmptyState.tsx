import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { CORNER, SPACE, useTheme, type Tone } from '@/theme';

interface EmptyAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
  testID?: string;
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  body?: string;
  tone?: Tone;
  action?: EmptyAction;
  secondAction?: EmptyAction;
  children?: ReactNode;
  testID?: string;
}

/** Fills the room that it is given, and scrolls when the keyboard or large text leave too little. */
export function EmptyState({
  icon,
  title,
  body,
  tone = 'accent',
  action,
  secondAction,
  children,
  testID,
}: EmptyStateProps) {
  const tint = useTheme().tones[tone];
  return (
    <ScrollView
      testID={testID}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.centre}
    >
      <View style={[styles.ring, { borderColor: tint.line, backgroundColor: tint.highlight }]}>
        <Icon name={icon} size={32} color={tint.text} />
      </View>
      <AppText role="heading" aria-level={2} variant="sheetTitle" style={styles.text}>
        {title}
      </AppText>
      {!!body && (
        <AppText tone="second" style={styles.text}>
          {body}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
      {secondAction && <Button variant="quiet" {...secondAction} />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.xl,
  },
  ring: {
    width: 84,
    height: 84,
    marginBottom: SPACE.md,
    borderRadius: CORNER.round,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { maxWidth: 320, textAlign: 'center' },
  action: { minWidth: 160, marginTop: SPACE.md },
});
