import {
  CommonActions,
  StackActions,
  useFocusEffect,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { PushedHeader } from '@/components/common/PushedHeader';
import { Screen } from '@/components/common/Screen';
import { RollingClock } from '@/components/recordings/RollingClock';
import { TroubleNotice } from '@/components/recordings/TroubleNotice';
import { UnsavedTakes } from '@/components/recordings/UnsavedTakes';
import { useAttempt } from '@/hooks/useAttempt';
import { useLock } from '@/hooks/useLock';
import { useRecorder, useRecorderState } from '@/hooks/useRecorder';
import { useAppDispatch, useServices } from '@/hooks/useServices';
import { keepSpokenBit } from '@/services/hearing/spokenBit';
import { captureFocusWanted } from '@/stores/captureSlice';
import { useRecordingQuery } from '@/stores/recordingsApi';

/**
 * Records an idea and gives way to its bit, which the hearing job makes. The recording's id goes
 * into the address as it starts, so a reload waits for that bit and does not record another.
 */
export function SpokenCapture({ recordingId }: { recordingId?: string }) {
  const { t } = useTranslation(['transcripts', 'library']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const { recorder, notebook } = useServices();
  const { start } = useRecorder('capture');
  const { phase, take, trouble, unsaved } = useRecorderState();
  const { currentData: recording, isFetching } = useRecordingQuery(recordingId ?? '', {
    skip: !recordingId,
  });
  const focused = useIsFocused();
  const spoken = take?.source === 'capture' ? take : null;

  const record = () => start('audio');
  const recordAtOnce = useEffectEvent(record);
  const unlocked = useLock().cover === 'open';
  const asked = useRef(false);
  // A link mounts this behind the lock. It asks once, since a permission prompt veils the app too.
  useEffect(() => {
    if (recordingId) asked.current = false;
    if (recordingId || !unlocked || asked.current) return;
    asked.current = true;
    recordAtOnce();
  }, [recordingId, unlocked]);

  const rollingId = phase === 'rolling' ? spoken?.id : undefined;
  useEffect(() => {
    if (rollingId && rollingId !== recordingId) {
      navigation.dispatch(CommonActions.setParams({ recordingId: rollingId }));
    }
  }, [navigation, recordingId, rollingId]);

  // The microphone never stays on behind another screen. What was said still becomes a bit.
  useFocusEffect(
    useCallback(
      () => () => {
        const { take: left } = recorder.state();
        if (left?.source === 'capture') void recorder.stop();
        else if (!left) recorder.dismissTrouble();
      },
      [recorder],
    ),
  );

  const bitId = recording?.bitId;
  useEffect(() => {
    if (bitId && focused) navigation.dispatch(StackActions.replace('Bit', { bitId }));
  }, [bitId, focused, navigation]);

  const typeInstead = {
    label: t('capture.type'),
    testID: 'capture-type',
    onPress() {
      dispatch(captureFocusWanted());
      navigation.dispatch(StackActions.popTo('Library'));
    },
  };

  function body() {
    if (spoken && phase === 'starting') {
      return (
        <EmptyState icon="mic-outline" title={t('capture.starting')} secondAction={typeInstead} />
      );
    }
    if (spoken) {
      return (
        <EmptyState
          icon="mic"
          tone="bad"
          title={t('capture.listening')}
          body={t('capture.listeningBody')}
          action={{
            label: t('capture.stop'),
            icon: 'stop',
            testID: 'capture-stop',
            onPress: recorder.stop,
          }}
        >
          <RollingClock since={spoken.createdAt} />
        </EmptyState>
      );
    }
    if (recordingId && unsaved.some(({ take: { id } }) => id === recordingId)) {
      return <UnsavedTakes ids={[recordingId]} />;
    }
    if (recordingId && (recording || isFetching)) {
      const onPress = () => attempt(() => notebook.write((tx) => keepSpokenBit(tx, recordingId)));
      return (
        <EmptyState
          icon="create-outline"
          title={t('capture.writing')}
          body={t('capture.writingBody')}
          secondAction={{ label: t('capture.skip'), onPress }}
        />
      );
    }
    return (
      <EmptyState
        icon="mic-off-outline"
        tone="neutral"
        title={t('capture.idle')}
        action={{ label: t('capture.record'), icon: 'mic', onPress: record }}
        secondAction={typeInstead}
      />
    );
  }

  return (
    <Screen scroll header={<PushedHeader title={t('library:capture.title')} />}>
      {trouble && <TroubleNotice trouble={trouble} onDismiss={recorder.dismissTrouble} />}
      {body()}
    </Screen>
  );
}
