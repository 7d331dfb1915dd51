import { TARGET_MAX_SEC } from '@notebook/domain/limits';
import type { FitRefusal } from '@notebook/domain/sets/fit';
import type { ResolvedEntry, Timeline } from '@notebook/domain/sets/timeline';
import { clockText } from '@notebook/domain/time/clockText';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '@/components/common/Sheet';
import { isNarrowed } from '@/components/library/filters';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Segmented } from '@/components/ui/Segmented';
import { Skeleton } from '@/components/ui/Skeleton';
import { failureCause } from '@/hooks/useAttempt';
import type { BitFilter } from '@/services/db/bitList';
import type { FitProposal } from '@/services/sets/proposeFit';
import { useFitProposalQuery } from '@/stores/setsApi';
import { SPACE } from '@/theme';
import { EntryFacts } from './EntryFacts';
import { ShortSummary } from './SetSummary';
import { bitName } from './setText';

/** The slots that clubs hand out. */
const USUAL_MINUTES = [3, 5, 7, 10, 15, 20];
const STEP_SEC = 60;

interface FitSheetProps {
  setId: string;
  targetSec: number;
  filter: BitFilter;
  onApply: (proposal: FitProposal) => void;
  onClose: () => void;
}

/** The target is chosen here too, under the thumb: a new slot takes three taps and no keyboard. */
export function FitSheet({ setId, filter, onApply, onClose, ...set }: FitSheetProps) {
  const { t } = useTranslation('sets');
  const [chosenSec, setTargetSec] = useState<number>();
  const targetSec = chosenSec ?? set.targetSec;
  const { data: proposal, error, isFetching } = useFitProposalQuery({ setId, targetSec, filter });
  const onlyTarget = !!proposal?.refusal && targetSec !== set.targetSec;

  return (
    <Sheet
      open
      onClose={onClose}
      title={t('fit.title')}
      subtitle={proposal ? t('fit.now', { clock: clockText(proposal.before.totalSec) }) : undefined}
      header={proposal && <ShortSummary timeline={proposal.after} testID="fit-total" />}
      footer={
        <TargetChoice targetSec={targetSec} onChange={setTargetSec}>
          <Button
            label={t(onlyTarget ? 'fit.targetOnly' : 'fit.apply')}
            disabled={!proposal || !!error || (!!proposal.refusal && !onlyTarget)}
            busy={isFetching}
            testID="fit-apply"
            onPress={() => {
              onClose();
              if (proposal) onApply(proposal);
            }}
            style={styles.apply}
          />
        </TargetChoice>
      }
    >
      {!!error && <Notice tone="bad" message={failureCause(error)} />}
      {!error && !proposal && <Skeleton rows={2} />}
      {proposal?.refusal && <Refusal refusal={proposal.refusal} timeline={proposal.before} />}
      {proposal && !proposal.refusal && <Changes {...proposal} />}
      {isNarrowed(filter) && proposal && proposal.before.totalSec < targetSec && (
        <AppText variant="help" tone="quiet">
          {t('fit.filtered')}
        </AppText>
      )}
    </Sheet>
  );
}

interface TargetChoiceProps {
  targetSec: number;
  onChange: (seconds: number) => void;
  /** Stands at the end of the stepper's line. */
  children: ReactNode;
}

function TargetChoice({ targetSec, onChange, children }: TargetChoiceProps) {
  const { t } = useTranslation('sets');
  return (
    <>
      <Segmented
        label={t('fit.usual')}
        options={USUAL_MINUTES.map((minutes) => ({
          value: String(minutes * 60),
          label: t('fit.minutes', { minutes }),
          testID: `fit-${minutes}`,
        }))}
        value={String(targetSec)}
        onChange={(seconds) => onChange(Number(seconds))}
      />
      <View style={[styles.line, styles.wraps]}>
        <IconButton
          icon="remove"
          variant="chip"
          label={t('fit.shorter')}
          disabled={targetSec <= STEP_SEC}
          onPress={() => onChange(targetSec - STEP_SEC)}
        />
        <AppText variant="time">{clockText(targetSec)}</AppText>
        <IconButton
          icon="add"
          variant="chip"
          label={t('fit.longer')}
          disabled={targetSec + STEP_SEC > TARGET_MAX_SEC}
          onPress={() => onChange(targetSec + STEP_SEC)}
        />
        {children}
      </View>
    </>
  );
}

function Refusal({ refusal, timeline }: { refusal: FitRefusal; timeline: Timeline }) {
  const { t } = useTranslation('sets');
  const entry = timeline.entries.find(({ id }) => 'entryId' in refusal && id === refusal.entryId);
  const seconds =
    'fixedSec' in refusal ? refusal.fixedSec : 'gapSec' in refusal ? refusal.gapSec : 0;
  return (
    <Notice
      tone={refusal.reason === 'alreadyExact' ? 'good' : 'caution'}
      testID="fit-refusal"
      message={t(`fit.refusal.${refusal.reason}`, {
        clock: clockText(seconds),
        title: bitName(entry?.label ?? ''),
      })}
    />
  );
}

function Changes({ before, after }: Pick<FitProposal, 'before' | 'after'>) {
  const { t } = useTranslation('sets');
  const notIn = (timeline: Timeline) => {
    const ids = new Set(timeline.entries.map(({ id }) => id));
    return ({ id }: ResolvedEntry) => !ids.has(id);
  };
  const benched = after.bench.filter((entry) => !notIn(before)(entry));
  const trims = benched.length > 0;
  const changed = trims ? benched : after.entries.filter(notIn(before));
  const title = t(trims ? 'fit.benches' : 'fit.adds', { count: changed.length });
  return (
    <View role="group" aria-label={title} style={styles.changes} tabIndex={0}>
      <AppText variant="eyebrow" tone="second">
        {title}
      </AppText>
      {changed.map((entry) => (
        <View key={entry.id} testID="fit-change" style={styles.line}>
          <Icon name={trims ? 'cut-outline' : 'add-circle'} tone={trims ? 'caution' : 'good'} />
          <View style={styles.grows}>
            <AppText variant="rowTitle">{bitName(entry.label)}</AppText>
            <EntryFacts entry={entry} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  wraps: { flexWrap: 'wrap' },
  apply: { flexGrow: 1 },
  grows: { flex: 1 },
  changes: { gap: SPACE.md },
});
