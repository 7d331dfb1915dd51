import { planShow } from '@notebook/domain/stage/showPlan';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { PushedHeader } from '@/components/common/PushedHeader';
import { Screen } from '@/components/common/Screen';
import { RecordChoice } from '@/components/recordings/RecordChoice';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { useAttempt } from '@/hooks/useAttempt';
import { useRecorder } from '@/hooks/useRecorder';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { startShow } from '@/services/stage/scripts';
import { SPACE } from '@/theme';
import { AlertNotice } from './AlertNotice';
import { ShowClocks } from './ShowClocks';
import { cueText } from './stageText';
import { useTarget } from './useTarget';

/** The usual open-mic spot. */
const TARGET_WITHOUT_SET_SEC = 300;

interface ShowSetupProps {
  set?: { id: string; name: string; targetSec: number };
  /** A set was asked for, and could not be had. */
  setMissing: boolean;
}

export function ShowSetup({ set, setMissing }: ShowSetupProps) {
  const { t } = useTranslation(['stage', 'recordings']);
  const services = useServices();
  const recorder = useRecorder('show');
  const attempt = useAttempt();
  const [{ cueSec }] = useSettings();
  const target = useTarget(set?.targetSec ?? TARGET_WITHOUT_SET_SEC, 'minutes');
  const cues = planShow(null, target.shownSec, cueSec).cues.map((cue) => cueText(cue.remainingSec));

  function start() {
    const targetSec = target.take();
    if (targetSec === null) return;
    Keyboard.dismiss();
    void attempt(() => startShow(services, { setId: set?.id, targetSec, cueSec })).then(
      ({ ok }) => ok && recorder.start(),
    );
  }

  return (
    <Screen
      scroll
      header={<PushedHeader title={set?.name || t('live.title')} />}
      footer={
        <Button
          variant="main"
          label={t(recorder.choice === 'off' ? 'start' : 'recordings:record.startBoth')}
          testID="live-start"
          onPress={start}
        />
      }
    >
      <StatusBar style="light" />
      {setMissing && <Notice tone="caution" message={t('live.setGone')} />}
      <View style={styles.target}>
        <Field {...target.field} testID="live-target" />
        <AppText variant="time" tone="accent" testID="live-cues">
          {cues.length > 0 ? t('live.cues', { cues: cues.join(' · ') }) : t('live.noCues')}
        </AppText>
      </View>
      <RecordChoice source="show" />
      {cueSec.length > 0 && <AlertNotice />}
      <ShowClocks elapsedSec={0} targetSec={target.shownSec} />
    </Screen>
  );
}

const styles = StyleSheet.create({ target: { gap: SPACE.sm } });
