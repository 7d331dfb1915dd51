import { actualTotalSec, isComplete, type Lengths } from '@notebook/domain/stage/practice';
import { clockText } from '@notebook/domain/time/clockText';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PushedHeader } from '@/components/common/PushedHeader';
import { Screen } from '@/components/common/Screen';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { RecordingList } from '@/components/recordings/RecordingList';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useAttempt } from '@/hooks/useAttempt';
import { useConfirm } from '@/hooks/useConfirm';
import { useServices } from '@/hooks/useServices';
import { useUndoable } from '@/hooks/useUndoable';
import { dateText } from '@/i18n/dates';
import { setVersionLengths, type RunResult } from '@/services/stage/practiceRuns';
import { SPACE } from '@/theme';
import { lengthChanges } from './lengthChanges';
import { PacingTag } from './PacingTag';
import { SegmentRow } from './SegmentRow';
import { shownTitle } from './stageText';

export function PracticeResult({ run, lengths }: RunResult) {
  const { t } = useTranslation(['stage', 'common']);
  const navigation = useNavigation();
  const { notebook } = useServices();
  const undoable = useUndoable();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const { segments, targetSec } = run;
  const actualSec = actualTotalSec(segments);
  const told = segments.filter(({ interrupted }) => !interrupted);
  const allChanges = lengthChanges(told, lengths);

  const adopt = (changes: Lengths) =>
    void undoable(t('result.used', { count: Object.keys(changes).length }), () =>
      notebook.undoable((tx) => setVersionLengths(tx, changes)),
    );

  async function remove() {
    const accepted = await confirm({
      title: t('result.deleteTitle'),
      message: t('result.deleteMessage'),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (!accepted) return;
    const { ok } = await attempt(() => notebook.write((tx) => tx.destroy('practice', run.id)));
    if (ok) navigation.goBack();
  }

  return (
    <Screen
      scroll
      header={
        <PushedHeader title={t('result.title')}>
          <IconButton
            icon="trash-outline"
            label={t('result.delete')}
            testID="practice-delete"
            onPress={remove}
          />
        </PushedHeader>
      }
      footer={
        segments.length > 1 && (
          <Button
            variant="main"
            label={t('result.useAll')}
            disabled={Object.keys(allChanges).length === 0}
            testID="practice-use-all"
            onPress={() => adopt(allChanges)}
          />
        )
      }
    >
      <View style={styles.summary}>
        <AppText variant="detailTitle">{shownTitle(run.title)}</AppText>
        <AppText variant="figures" tone="accent">
          {dateText(run.startedAt)}
        </AppText>
        <View testID="practice-total" style={styles.total}>
          <AppText variant="clock">
            {t('practice.ofTarget', { actual: clockText(actualSec), target: clockText(targetSec) })}
          </AppText>
          <PacingTag
            plannedSec={targetSec}
            actualSec={actualSec}
            partial={!isComplete(segments) && t('result.endedEarly')}
          />
        </View>
      </View>
      <RecordingList ids={run.recordingIds} />
      <SettingsGroup>
        {segments.map((segment, index) => (
          <SegmentRow key={index} segment={segment} lengths={lengths} onUse={adopt} />
        ))}
      </SettingsGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.xs },
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.md },
});
