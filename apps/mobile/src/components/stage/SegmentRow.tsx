import type { Segment } from '@notebook/domain/records/practiceRun';
import type { Lengths } from '@notebook/domain/stage/practice';
import { clockText } from '@notebook/domain/time/clockText';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Tag } from '@/components/ui/Tag';
import type { RunResult } from '@/services/stage/practiceRuns';
import { SPACE, TARGET_PT } from '@/theme';
import { lengthChanges } from './lengthChanges';
import { PacingTag } from './PacingTag';
import { deltaText, shownTitle } from './stageText';

interface SegmentRowProps {
  segment: Segment;
  lengths: RunResult['lengths'];
  onUse: (changes: Lengths) => void;
}

export function SegmentRow({ segment, lengths, onUse }: SegmentRowProps) {
  const { t } = useTranslation('stage');
  const { plannedSec, actualSec, versionId, interrupted } = segment;
  const title = shownTitle(segment.title);
  const planned = clockText(plannedSec);
  const clock = clockText(actualSec ?? 0);
  const changes = lengthChanges([segment], lengths);
  const inUse = actualSec !== null && versionId !== null && lengths[versionId] === actualSec;
  return (
    <View testID="practice-segment" style={styles.segment}>
      <View style={styles.line}>
        <AppText variant="rowTitle" style={styles.grows}>
          {title}
        </AppText>
        {actualSec === null ? (
          <Tag tone="neutral" label={t('result.notReached')} />
        ) : (
          <>
            <AppText variant="time" testID="practice-delta">
              {deltaText(plannedSec, actualSec)}
            </AppText>
            <PacingTag
              {...{ plannedSec, actualSec }}
              partial={interrupted && t('result.interrupted')}
            />
          </>
        )}
      </View>
      <AppText variant="figures" tone="second">
        {actualSec === null
          ? t('result.planned', { planned })
          : t('result.times', { planned, actual: clock })}
      </AppText>
      {Object.keys(changes).length > 0 && (
        <Button
          variant="quiet"
          label={t('result.useOne', { clock })}
          aria-label={t('result.useOneFor', { clock, title })}
          testID="practice-use"
          onPress={() => onUse(changes)}
          style={styles.use}
        />
      )}
      {inUse && (
        <View style={styles.inUse}>
          <AppText tone="quiet">{t('result.inUse', { clock })}</AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { gap: SPACE.xs, paddingVertical: SPACE.md, paddingHorizontal: SPACE.lg },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  grows: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  use: { alignSelf: 'flex-start', marginStart: -SPACE.md, marginBottom: -SPACE.sm },
  inUse: { justifyContent: 'center', minHeight: TARGET_PT, marginBottom: -SPACE.sm },
});
