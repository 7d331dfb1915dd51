import type { PlanLine } from '@notebook/domain/stage/showPlan';
import { clockText } from '@notebook/domain/time/clockText';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Press } from '@/components/ui/Press';
import { CORNER, SPACE, TARGET_PT, textSize, useStyles, type Theme } from '@/theme';
import { shownTitle } from './stageText';

/** Below this height, as on a phone on its side, the collapsed list gets one line. */
const TALL_FROM_PT = 560;

interface StageSetListProps {
  lines: PlanLine[];
  expanded: boolean;
  onExpand: (expanded: boolean) => void;
}

export const StageSetList = memo(function StageSetList(props: StageSetListProps) {
  const { lines, expanded, onExpand } = props;
  const { t } = useTranslation('stage');
  const styles = useStyles(makeStyles);
  const tall = useWindowDimensions().height >= TALL_FROM_PT;
  return (
    <View style={[styles.panel, expanded && styles.open]}>
      <Press
        aria-expanded={expanded}
        testID="live-set-list"
        onPress={() => onExpand(!expanded)}
        style={styles.handle}
      >
        <View style={styles.grows}>
          <AppText variant="eyebrow" tone="accent">
            {t('live.setList')}
          </AppText>
          {!expanded && (
            <AppText variant="detailTitle" numberOfLines={tall ? 3 : 1} maxFontSizeMultiplier={1.3}>
              {lines.map(({ label }) => shownTitle(label)).join(' · ')}
            </AppText>
          )}
        </View>
        <Icon name={expanded ? 'chevron-down' : 'chevron-up'} size={24} tone="accent" />
      </Press>
      {expanded && (
        <ScrollView role="list" aria-label={t('live.setList')} tabIndex={0}>
          {lines.map(({ id, label, startSec }) => (
            <View key={id} role="listitem" testID="live-line" style={styles.line}>
              <AppText
                variant="detailTitle"
                maxFontSizeMultiplier={1.2}
                style={[styles.grows, styles.label]}
              >
                {shownTitle(label)}
              </AppText>
              <AppText variant="time" tone="second">
                {clockText(startSec)}
              </AppText>
            </View>
          ))}
        </ScrollView>
      )}
    </View>
  );
});

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    panel: { borderRadius: CORNER.card, backgroundColor: colors.card, overflow: 'hidden' },
    // The clocks keep whatever a short list does not need.
    open: { flexShrink: 1, maxHeight: '56%' },
    handle: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.md,
      minHeight: TARGET_PT,
      paddingVertical: SPACE.sm,
      paddingHorizontal: SPACE.lg,
    },
    grows: { flex: 1 },
    line: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.md,
      paddingVertical: SPACE.sm,
      paddingHorizontal: SPACE.lg,
      borderTopWidth: 1,
      borderTopColor: colors.separator,
    },
    label: textSize(36, 44),
  });
