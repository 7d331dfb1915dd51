import { wholeSeconds } from '@notebook/domain/stage/clock';
import type { ShowScript } from '@notebook/domain/stage/session';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Screen } from '@/components/common/Screen';
import { RecordControl } from '@/components/recordings/RecordControl';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { Session } from '@/services/stage/stage';
import { CORNER, SPACE, useStyles, type Theme } from '@/theme';
import { ShowClocks } from './ShowClocks';
import { signalOf } from './showSignal';
import { StageSetList } from './StageSetList';
import { cueText } from './stageText';

/** A question that a stray tap opened must not hide the clocks for the rest of the show. */
const QUESTION_MS = 20_000;
const TONES = { calm: 'main', warned: 'caution', timeUp: 'bad' } as const;

interface RunningShowProps {
  session: Session<ShowScript>;
  concealed: boolean;
  ending: boolean;
  onEnd: () => void;
}

export function RunningShow({ session, concealed, ending, onEnd }: RunningShowProps) {
  const { t } = useTranslation('stage');
  const styles = useStyles(makeStyles);
  const [listOpen, setListOpen] = useState(false);
  const [asking, setAsking] = useState(false);
  useEffect(() => {
    if (!asking) return;
    const timer = setTimeout(() => setAsking(false), QUESTION_MS);
    return () => clearTimeout(timer);
  }, [asking]);

  const { plan } = session.script;
  const elapsedSec = wholeSeconds(session.clock.elapsedMs);
  const { level, litAtRemainingSec } = signalOf(plan, session.cuedToSec, elapsedSec);
  const lit = litAtRemainingSec !== null;
  const litForTimeUp = lit && litAtRemainingSec <= 0;

  return (
    <Screen testID="live-show">
      <StatusBar hidden style="light" />
      <View style={styles.page}>
        <View style={styles.bar}>
          {lit ? (
            <AppText variant="clock" tone={TONES[level]} testID="live-cue" style={styles.grows}>
              {cueText(litAtRemainingSec)}
            </AppText>
          ) : (
            <AppText
              role="heading"
              aria-level={1}
              variant="barTitle"
              tone="second"
              numberOfLines={2}
              style={styles.grows}
            >
              {(!concealed && plan.title) || t('live.title')}
            </AppText>
          )}
          <Button
            variant="neutral"
            label={t('live.end')}
            busy={ending}
            testID="live-end"
            onPress={() => setAsking(true)}
          />
        </View>
        {!session.kept && <Notice tone="caution" message={t('notKept')} />}
        <View style={[styles.clocks, lit && (litForTimeUp ? styles.timeUp : styles.warning)]}>
          <ShowClocks
            elapsedSec={elapsedSec}
            targetSec={plan.targetSec}
            tone={TONES[level]}
            litInk={lit ? 'onBad' : undefined}
          />
        </View>
        {!concealed && plan.lines.length > 0 && (
          <StageSetList lines={plan.lines} expanded={listOpen} onExpand={setListOpen} />
        )}
        <RecordControl source="show" />
      </View>
      {/* Its own dialog: the app's would be drawn in the light theme, on a dark stage. */}
      {asking && (
        <ConfirmDialog
          request={{
            title: t('live.endTitle'),
            message: t('live.endMessage'),
            confirmLabel: t('live.endConfirm'),
          }}
          onAnswer={(accepted) => {
            setAsking(false);
            if (accepted) onEnd();
          }}
        />
      )}
    </Screen>
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    page: { flex: 1, gap: SPACE.sm, padding: SPACE.md },
    bar: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingStart: SPACE.xs },
    grows: { flex: 1 },
    clocks: { flex: 1, borderRadius: CORNER.card },
    warning: { backgroundColor: colors.caution },
    timeUp: { backgroundColor: colors.bad },
  });
