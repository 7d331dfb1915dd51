import type { Timeline } from '@notebook/domain/sets/timeline';
import { clockText } from '@notebook/domain/time/clockText';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LengthField } from '@/components/common/LengthField';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useIsTextLarge } from '@/hooks/useTextScale';
import { SPACE, textSize, useStyles, type Theme } from '@/theme';
import { SetState } from './SetState';
import { totalsWords } from './setText';
import { TimeBar } from './TimeBar';

interface SetSummaryProps {
  timeline: Timeline;
  /** Kept apart from `timeline`, so that a drag never changes this header's height. */
  closerStartBySec: number | null;
  onTarget: (seconds: number) => void;
}

export function SetSummary({ timeline, closerStartBySec, onTarget }: SetSummaryProps) {
  const { t } = useTranslation('sets');
  const styles = useStyles(makeStyles);
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.summary}>
      <View style={isTextLarge ? styles.stack : styles.row}>
        <View style={[styles.total, !isTextLarge && styles.grows]}>
          <AppText variant="eyebrow" tone="second">
            {t('summary.total')}
          </AppText>
          <View style={styles.clockLine}>
            <AppText variant="clock" testID="set-total" style={styles.clock}>
              {clockText(timeline.totalSec)}
            </AppText>
            {timeline.estimated && (
              <AppText
                variant="help"
                tone="quiet"
                numberOfLines={isTextLarge ? undefined : 1}
                style={styles.shrinks}
              >
                {t('summary.estimated')}
              </AppText>
            )}
          </View>
          <SetState totals={timeline} testID="set-state" />
        </View>
        <LengthField
          label={t('summary.target')}
          hint={t('summary.targetHint')}
          bareUnit="minutes"
          value={timeline.targetSec}
          onCommit={onTarget}
          testID="set-target"
          outerStyle={!isTextLarge && styles.target}
        />
      </View>
      <TimeBar timeline={timeline} />
      {closerStartBySec !== null && (
        <View style={styles.closer}>
          <Icon name="flag" size={13} tone="accent" />
          <AppText variant="help" tone="second" testID="set-closer" style={styles.shrinks}>
            {closerStartBySec < 0
              ? t('summary.closerTooLong')
              : t('summary.closerBy', { clock: clockText(closerStartBySec) })}
          </AppText>
        </View>
      )}
    </View>
  );
}

/** The same figures in less room, for the sheets that cover the header. */
export function ShortSummary({ timeline, testID }: { timeline: Timeline; testID: string }) {
  const { t } = useTranslation('sets');
  const styles = useStyles(makeStyles);
  return (
    <View>
      <View style={styles.shortLine}>
        <AppText variant="time" testID={testID}>
          {t('summary.ofTarget', totalsWords(timeline))}
        </AppText>
        <SetState totals={timeline} />
      </View>
      <TimeBar timeline={timeline} />
    </View>
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    summary: {
      gap: SPACE.xs,
      paddingHorizontal: SPACE.gutter,
      paddingBottom: SPACE.sm,
      borderBottomWidth: 1,
      borderBottomColor: colors.outline,
    },
    row: { flexDirection: 'row', gap: SPACE.md },
    stack: { gap: SPACE.sm },
    total: { gap: 5 },
    grows: { flex: 1 },
    clockLine: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.sm },
    clock: textSize(40, 48),
    target: { width: 128 },
    closer: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
    shrinks: { flexShrink: 1 },
    shortLine: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  });
