import { wholeSeconds } from '@notebook/domain/stage/clock';
import { faceOf } from '@notebook/domain/stage/face';
import { stepElapsedMs } from '@notebook/domain/stage/practice';
import type { PracticeScript } from '@notebook/domain/stage/session';
import { clockText } from '@notebook/domain/time/clockText';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Screen } from '@/components/common/Screen';
import { RecordControl } from '@/components/recordings/RecordControl';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAnnounce } from '@/hooks/useAnnounce';
import { useIsLow, useIsNarrow, useIsWide } from '@/hooks/useIsWide';
import { useServices } from '@/hooks/useServices';
import type { Session } from '@/services/stage/stage';
import { CORNER, READING_WIDTH_PT, SPACE, textSize, useStyles, type Theme } from '@/theme';
import { shownTitle, wordsUnderTitle } from './stageText';

const LEAST_HEIGHT_PT = 440;

interface PracticeClockProps {
  caption: string;
  elapsedMs: number;
  plannedSec: number;
  testID: string;
}

function PracticeClock({ caption, elapsedMs, plannedSec, testID }: PracticeClockProps) {
  const { t } = useTranslation('stage');
  const styles = useStyles(makeStyles);
  const { elapsed, remaining, over } = faceOf(wholeSeconds(elapsedMs), plannedSec);
  return (
    <View accessible role="timer" style={styles.clock}>
      <AppText variant="eyebrow" tone="second">
        {caption}
      </AppText>
      <AppText variant="clock" maxFontSizeMultiplier={1.2} testID={testID} style={styles.figures}>
        {elapsed}
      </AppText>
      <AppText variant="time" tone={over ? 'caution' : 'second'}>
        {over ? `${remaining} ${t('over')}` : t('practice.of', { clock: clockText(plannedSec) })}
      </AppText>
    </View>
  );
}

interface RunningPracticeProps {
  session: Session<PracticeScript>;
  ending: boolean;
  onEnd: () => void;
}

export function RunningPractice({ session, ending, onEnd }: RunningPracticeProps) {
  const { t } = useTranslation('stage');
  const styles = useStyles(makeStyles);
  const { stage } = useServices();
  const announce = useAnnounce();
  const wide = useIsWide();
  const narrow = useIsNarrow();
  const sideways = useIsLow() && !narrow;
  const { script, clock, progress } = session;
  const { steps } = script;
  const step = steps[progress.index]!;
  const next = steps[progress.index + 1];
  const isSet = script.setId !== null;

  function move(by: 1 | -1) {
    stage.step(by);
    announce(shownTitle(steps[progress.index + by]!.title));
  }

  const status = [
    isSet
      ? t('practice.place', { place: progress.index + 1, count: steps.length })
      : t('practice.title'),
    clock.paused && t('practice.paused'),
  ];
  return (
    <Screen testID="practice-running" leastHeight={LEAST_HEIGHT_PT}>
      <View style={styles.page}>
        <View style={styles.bar}>
          <AppText variant="figures" tone="accent" style={styles.grows}>
            {status.filter(Boolean).join(' · ')}
          </AppText>
          {next && (
            <Button
              variant="quiet"
              label={t('practice.finishEarly')}
              busy={ending}
              testID="practice-finish-early"
              onPress={onEnd}
            />
          )}
        </View>
        <RecordControl source="practice" />
        {!session.kept && <Notice tone="caution" message={t('notKept')} />}
        <View style={[styles.middle, (wide || sideways) && styles.row]}>
          <View style={wide ? styles.clockColumn : [styles.row, sideways && styles.grows]}>
            <PracticeClock
              caption={t('practice.thisBit')}
              elapsedMs={stepElapsedMs(progress, clock.elapsedMs)}
              plannedSec={step.plannedSec}
              testID="practice-bit-elapsed"
            />
            {isSet && (
              <PracticeClock
                caption={t('practice.wholeSet')}
                elapsedMs={clock.elapsedMs}
                plannedSec={script.targetSec}
                testID="practice-set-elapsed"
              />
            )}
          </View>
          <ScrollView
            key={progress.index}
            role="group"
            aria-label={shownTitle(step.title)}
            tabIndex={0}
            nestedScrollEnabled
            style={styles.grows}
            contentContainerStyle={styles.words}
          >
            <AppText role="heading" aria-level={1} variant="detailTitle" testID="practice-bit">
              {shownTitle(step.title)}
            </AppText>
            <AppText variant="reading">{wordsUnderTitle(step)}</AppText>
          </ScrollView>
        </View>
        {next && (
          <AppText tone="second" numberOfLines={1}>
            {t('practice.upNext', { title: shownTitle(next.title) })}
          </AppText>
        )}
        <View style={styles.controls}>
          {isSet && (
            <Button
              variant="neutral"
              icon="play-skip-back"
              label={t('practice.previous')}
              disabled={progress.index === 0}
              testID="practice-back"
              onPress={() => move(-1)}
              style={styles.control}
            />
          )}
          <Button
            variant="neutral"
            icon={clock.paused ? 'play' : 'pause'}
            label={t(clock.paused ? 'practice.resume' : 'practice.pause')}
            testID="practice-pause"
            onPress={() => stage.setPaused(!clock.paused)}
            style={styles.control}
          />
          <Button
            variant="main"
            label={t(next ? 'practice.next' : 'practice.finish')}
            busy={ending}
            testID="practice-next"
            onPress={next ? () => move(1) : onEnd}
            style={styles.mainControl}
          />
        </View>
      </View>
    </Screen>
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    page: {
      flex: 1,
      alignSelf: 'center',
      width: '100%',
      maxWidth: READING_WIDTH_PT + 240,
      gap: SPACE.sm,
      paddingHorizontal: SPACE.gutter,
      paddingVertical: SPACE.sm,
    },
    bar: { flexDirection: 'row', alignItems: 'center', minHeight: 44 },
    grows: { flex: 1 },
    middle: { flex: 1, gap: SPACE.md },
    row: { flexDirection: 'row', gap: SPACE.md },
    clockColumn: { width: 220, maxHeight: 340, gap: SPACE.sm },
    clock: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingVertical: SPACE.sm,
      borderRadius: CORNER.card,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.card,
    },
    figures: textSize(36, 44),
    words: { gap: SPACE.md, paddingVertical: SPACE.sm },
    controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
    control: { flexGrow: 1, flexBasis: 130 },
    mainControl: { flexGrow: 2, flexBasis: 260 },
  });
