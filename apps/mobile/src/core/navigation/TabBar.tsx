import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Press } from '@/components/ui/Press';
import { useIsWide } from '@/hooks/useIsWide';
import { AREAS } from '@/i18n';
import { CORNER, SPACE, TARGET_PT, useStyles, type Theme } from '@/theme';
import { TABS } from '../routes';
import { RAIL_WIDTH_PT } from './panes';

/** Five labels have to share a phone's width. */
const LABEL_MAX_SCALE = 1.3;

/** A bar under a tab's first screen on a phone; a rail when wide. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation(AREAS);
  const styles = useStyles(makeStyles);
  const wide = useIsWide();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const current = state.routes[state.index]!;
  const rootName = TABS[state.index]!.routes[0].name;
  const atRoot = (getFocusedRouteNameFromRoute(current) ?? rootName) === rootName;
  if (!wide && !atRoot) return null;

  function open(name: string) {
    if (name !== current.name) return navigation.navigate(name);
    // Lists scroll to their top on this event.
    navigation.emit({ type: 'tabPress', target: current.key, canPreventDefault: true });
    if (!atRoot) navigation.navigate(rootName);
  }

  return (
    <View
      // Its height as a rail must not be taken for its height as a bar.
      key={String(wide)}
      onLayout={wide ? undefined : ({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      role="navigation"
      style={
        wide
          ? [styles.rail, { paddingTop: insets.top + SPACE.md }]
          : [styles.bar, { paddingBottom: Math.max(insets.bottom, SPACE.xs) }]
      }
    >
      <View
        role="tablist"
        aria-label={t('tabs.label')}
        aria-orientation={wide ? 'vertical' : 'horizontal'}
        style={wide ? styles.column : styles.row}
      >
        {TABS.map(({ name, icon, activeIcon, routes: [root] }) => {
          const active = name === current.name;
          return (
            <Press
              key={name}
              role="tab"
              aria-selected={active}
              aria-label={t(root.title)}
              testID={`tab-${root.name.toLowerCase()}`}
              onPress={() => open(name)}
              outerStyle={!wide && styles.share}
              style={[styles.tab, wide && styles.railTab, wide && active && styles.railActive]}
            >
              <Icon
                name={active ? activeIcon : icon}
                size={22}
                tone={active ? 'accent' : 'quiet'}
              />
              <AppText
                variant="tabLabel"
                tone={active ? 'main' : 'quiet'}
                numberOfLines={1}
                maxFontSizeMultiplier={LABEL_MAX_SCALE}
              >
                {t(root.title)}
              </AppText>
            </Press>
          );
        })}
      </View>
    </View>
  );
}

const makeStyles = ({ colors, accent }: Theme) =>
  StyleSheet.create({
    // Over the stack, whose root leaves room for it, so that nothing moves when it hides.
    bar: {
      position: 'absolute',
      start: 0,
      end: 0,
      bottom: 0,
      paddingTop: SPACE.xs,
      paddingHorizontal: SPACE.sm,
      borderTopWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.listPage,
    },
    rail: {
      width: RAIL_WIDTH_PT,
      paddingHorizontal: SPACE.xs,
      borderEndWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.page,
    },
    row: { flexDirection: 'row' },
    column: { gap: SPACE.xs },
    // By content, so that a long label borrows from a short one.
    share: { flexGrow: 1, minWidth: TARGET_PT },
    tab: {
      alignItems: 'center',
      gap: SPACE.xs,
      minHeight: TARGET_PT,
      paddingVertical: SPACE.xs,
      borderRadius: CORNER.card,
    },
    railTab: { paddingVertical: SPACE.md, borderWidth: 1, borderColor: 'transparent' },
    railActive: { backgroundColor: accent.highlight, borderColor: accent.line },
  });
