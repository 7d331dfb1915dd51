import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Press } from '@/components/ui/Press';
import { useIsTextLarge } from '@/hooks/useTextScale';
import type { BitOutline, BitSession } from '@/services/editing/bitSession';
import { CORNER, SPACE, TARGET_PT, useStyles, type Theme } from '@/theme';

interface VersionBarProps {
  session: BitSession;
  bit: BitOutline;
  onMenu: () => void;
}

/** The versions stand like index tabs on the page below them. */
export function VersionBar({ session, bit, onMenu }: VersionBarProps) {
  const { t } = useTranslation('editor');
  const styles = useStyles(makeStyles);
  const isTextLarge = useIsTextLarge();
  const strip = useRef<ScrollView>(null);
  const { activeVersionId } = bit.details;
  const isShownActive = bit.shown.id === activeVersionId;
  return (
    <View style={[styles.bar, isTextLarge && styles.wraps]}>
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        style={styles.strip}
      >
        <View role="tablist" aria-label={t('versions.label')} style={styles.tabs}>
          {bit.versions.map(({ id, name }) => {
            const isShown = id === bit.shown.id;
            const isActive = id === activeVersionId;
            return (
              <Press
                key={id}
                role="tab"
                aria-selected={isShown}
                aria-label={t(isActive ? 'versions.spokenActive' : 'versions.spoken', { name })}
                testID="version-option"
                onPress={() => session.showVersion(id)}
                onLayout={({ nativeEvent: { layout } }) => {
                  if (isShown)
                    strip.current?.scrollTo({ x: layout.x - TARGET_PT, animated: false });
                }}
                style={[styles.tab, isShown && styles.shownTab]}
              >
                <AppText
                  variant="control"
                  tone={isShown ? 'main' : 'second'}
                  numberOfLines={1}
                  style={styles.name}
                >
                  {name}
                </AppText>
                {isActive && <Icon name="checkmark-circle" size={15} tone="accent" />}
              </Press>
            );
          })}
        </View>
      </ScrollView>
      <Press
        aria-label={t('versions.new')}
        testID="version-new"
        onPress={session.newVersion}
        outerStyle={bit.versions.length === 1 && styles.strip}
        style={styles.add}
      >
        <Icon name="add" tone="accent" />
        {bit.versions.length === 1 && (
          <AppText variant="control" tone="accent" numberOfLines={1} style={styles.strip}>
            {t('versions.newShort')}
          </AppText>
        )}
      </Press>
      <Button
        variant="quiet"
        compact
        label={t(isShownActive ? 'versions.active' : 'versions.activate')}
        disabled={isShownActive}
        testID="version-activate"
        onPress={() => session.editBit({ activeVersionId: bit.shown.id })}
        style={styles.atEnd}
      />
      <IconButton
        icon="layers-outline"
        label={t('versions.menu')}
        testID="version-menu"
        onPress={onMenu}
      />
    </View>
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    // One point lower, so that the shown tab opens into the page's top line.
    bar: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      marginBottom: -1,
      paddingStart: SPACE.gutter,
      paddingEnd: SPACE.gutter - SPACE.xs,
      zIndex: 1,
    },
    // Upwards, so that the tabs stay on the page's top line.
    wraps: { flexWrap: 'wrap-reverse', alignItems: 'flex-start' },
    strip: { flexGrow: 0, flexShrink: 1 },
    tabs: { flexDirection: 'row', gap: SPACE.xs },
    tab: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 5,
      minHeight: TARGET_PT,
      minWidth: TARGET_PT + SPACE.xs,
      paddingHorizontal: SPACE.md,
      borderTopLeftRadius: CORNER.cell,
      borderTopRightRadius: CORNER.cell,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.chip,
    },
    shownTab: { backgroundColor: colors.listPage, borderBottomWidth: 0, paddingBottom: 1 },
    add: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 2,
      minHeight: TARGET_PT,
      paddingHorizontal: SPACE.md,
      borderRadius: CORNER.cell,
    },
    name: { maxWidth: 120 },
    atEnd: { marginStart: 'auto' },
  });
