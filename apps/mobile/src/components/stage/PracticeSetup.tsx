import { clockText } from '@notebook/domain/time/clockText';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { PushedHeader } from '@/components/common/PushedHeader';
import { Screen } from '@/components/common/Screen';
import { RecordChoice } from '@/components/recordings/RecordChoice';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { useRecorder } from '@/hooks/useRecorder';
import { useServices } from '@/hooks/useServices';
import { startPractice, type PracticeMaterial } from '@/services/stage/scripts';
import { PastRuns } from './PastRuns';
import { shownTitle } from './stageText';
import { useTarget } from './useTarget';

/** For a bit with no words to estimate a length from. */
const BLANK_BIT_SEC = 60;

export function PracticeSetup({ material }: { material: PracticeMaterial }) {
  const { t } = useTranslation(['stage', 'recordings']);
  const services = useServices();
  const recorder = useRecorder('practice');
  const { setId, bitId, title, steps } = material;
  const target = useTarget(material.targetSec || BLANK_BIT_SEC, setId ? 'minutes' : 'seconds');
  const plannedSec = steps.reduce((total, step) => total + step.plannedSec, 0);
  const empty = steps.length === 0;

  function start() {
    const targetSec = target.take();
    if (targetSec === null) return;
    Keyboard.dismiss();
    startPractice(services, material, targetSec);
    recorder.start();
  }

  return (
    <Screen
      scroll
      header={<PushedHeader title={t('practice.title')} />}
      footer={
        <Button
          variant="main"
          label={t(recorder.choice === 'off' ? 'start' : 'recordings:record.startBoth')}
          disabled={empty}
          testID="practice-start"
          onPress={start}
        />
      }
    >
      <View>
        <AppText variant="detailTitle">{shownTitle(title)}</AppText>
        <AppText variant="figures" tone="accent">
          {t('practice.planned', {
            count: steps.filter((step) => step.bitId).length,
            clock: clockText(plannedSec),
          })}
        </AppText>
      </View>
      {empty ? (
        <Notice message={t('practice.emptySet')} />
      ) : (
        <Field {...target.field} testID="practice-target" />
      )}
      {!empty && <RecordChoice source="practice" />}
      <PastRuns subjectId={(setId ?? bitId)!} />
    </Screen>
  );
}
