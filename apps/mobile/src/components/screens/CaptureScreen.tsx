import { BODY_MAX_CHARS } from '@notebook/domain/limits';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { PushedHeader } from '@/components/common/PushedHeader';
import { Screen } from '@/components/common/Screen';
import { SpokenCapture } from '@/components/transcripts/SpokenCapture';
import { AppText } from '@/components/ui/AppText';
import { Skeleton } from '@/components/ui/Skeleton';
import { failureCause } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';
import { captureFromLink, forgetLink, saveCaptures } from '@/services/material/capture';
import type { ScreenProps } from '@/utils/routeParams';

export function CaptureScreen({ route }: ScreenProps<'Capture'>) {
  const text = route.params?.text ?? '';
  if (text.trim() === '') return <SpokenCapture recordingId={route.params?.recordingId} />;
  return <TextCapture text={text} />;
}

/** Makes a bit of a link's text and gives way to the editor, so the link leaves the history. */
function TextCapture({ text }: { text: string }) {
  const { t } = useTranslation(['library', 'common']);
  const services = useServices();
  const navigation = useNavigation();
  const tooLong = text.length > BODY_MAX_CHARS;
  const [failure, setFailure] = useState<string | null>(null);

  useEffect(() => {
    if (tooLong || failure !== null) return;
    let showing = true;
    const capture = captureFromLink(services, text);
    saveCaptures(services, [capture]).then(
      () => showing && navigation.dispatch(StackActions.replace('Bit', { bitId: capture.bitId })),
      (error: unknown) => setFailure(failureCause(error)),
    );
    return () => {
      showing = false;
      forgetLink(services);
    };
  }, [failure, navigation, services, text, tooLong]);

  const problem = tooLong ? t('capture.tooLong', { max: BODY_MAX_CHARS }) : failure;
  return (
    <Screen header={<PushedHeader title={t('capture.title')} />}>
      {problem === null ? (
        <Skeleton rows={2} />
      ) : (
        <EmptyState
          icon="alert-circle-outline"
          tone="bad"
          title={t('capture.failed')}
          body={problem}
          action={
            tooLong ? undefined : { label: t('common:retry'), onPress: () => setFailure(null) }
          }
        >
          <AppText selectable variant="reading">
            {text}
          </AppText>
        </EmptyState>
      )}
    </Screen>
  );
}
