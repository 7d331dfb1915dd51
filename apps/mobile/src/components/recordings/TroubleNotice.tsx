import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import type { Trouble } from '@/services/recording/recorder';
import { mediaFailureCause } from './recordingText';

/** A page cannot open the browser's settings, so it says where they are. */
const CAN_OPEN_SETTINGS = Platform.OS !== 'web';

interface TroubleNoticeProps {
  trouble: Trouble;
  onDismiss: () => void;
}

export function TroubleNotice({ trouble, onDismiss }: TroubleNoticeProps) {
  const { t } = useTranslation('recordings');
  const { microphone, camera } = trouble.type === 'blocked' ? trouble.obstacles : {};
  const denied = microphone === 'denied' || camera === 'denied';

  function sentences() {
    if (trouble.type !== 'blocked') {
      return [
        t(`trouble.${trouble.type}`, {
          cause: trouble.error ? mediaFailureCause(trouble.error) : '',
        }),
      ];
    }
    if (camera && camera === microphone) return [t(`trouble.${camera}.both`)];
    return [
      camera && t(`trouble.${camera}.camera`),
      microphone && t(`trouble.${microphone}.microphone`),
    ];
  }

  const advice = denied && !CAN_OPEN_SETTINGS && t('trouble.allowInBrowser');
  const openSettings = {
    label: t('trouble.openSettings'),
    onPress: () => void Linking.openSettings(),
  };
  return (
    <Notice
      tone="caution"
      message={[...sentences(), advice].filter(Boolean).join(' ').trim()}
      action={denied && CAN_OPEN_SETTINGS ? openSettings : undefined}
      onDismiss={onDismiss}
      testID="record-trouble"
    />
  );
}
