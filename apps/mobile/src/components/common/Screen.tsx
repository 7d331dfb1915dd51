import { createContext, useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { READING_WIDTH_PT, SPACE, useTheme } from '@/theme';
import { TextRoom } from './TextRoom';

/** True where the tab bar lies under the screen and so already clears the home bar. */
export const AboveTabBarContext = createContext(false);

interface ScreenProps {
  /** `list` is the lighter page behind long lists. */
  ground?: 'page' | 'list';
  /** Stays in view above the content. */
  header?: ReactNode;
  /** Stays in view below it, above the keyboard. */
  footer?: ReactNode;
  /** Scrolls the content in a padded column, as for a form. Leave off around a FlashList. */
  scroll?: boolean;
  /** For a screen with many bars: see TextRoom. Its own scrollers need `nestedScrollEnabled`. */
  leastHeight?: number;
  children?: ReactNode;
  testID?: string;
}

export function Screen(props: ScreenProps) {
  const { ground, header, footer, scroll, leastHeight, children, testID } = props;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const aboveTabBar = useContext(AboveTabBarContext);
  return (
    <KeyboardAvoidingView
      // Android too: drawn edge to edge, its window does not shrink for the keyboard.
      behavior="padding"
      // The keyboard covers the home bar, so the room kept for that is given back.
      keyboardVerticalOffset={aboveTabBar ? 0 : -insets.bottom}
      testID={testID}
      style={[styles.fill, { backgroundColor: ground === 'list' ? colors.listPage : colors.page }]}
    >
      <View
        style={[
          styles.fill,
          {
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
            paddingBottom: aboveTabBar ? 0 : insets.bottom,
          },
        ]}
      >
        {scroll ? (
          <>
            <View style={styles.readingWidth}>{header}</View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.readingWidth, styles.column]}
            >
              {children}
            </ScrollView>
          </>
        ) : (
          <TextRoom leastHeight={leastHeight}>
            {header}
            <View style={styles.fill}>{children}</View>
          </TextRoom>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  readingWidth: { width: '100%', maxWidth: READING_WIDTH_PT, alignSelf: 'center' },
  column: {
    flexGrow: 1,
    gap: SPACE.xl,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.xxl,
  },
  footer: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.sm, gap: SPACE.sm },
});
