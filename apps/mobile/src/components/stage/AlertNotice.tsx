import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Linking } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import {
  findAlertObstacle,
  openAlarmSettings,
  type AlertObstacle,
} from '@/services/device/cueAlerts';

/** Asks for notifications before the show, so that no prompt comes up on stage. */
export function AlertNotice() {
  const { t } = useTranslation('stage');
  const [obstacle, setObstacle] = useState<AlertObstacle | null>(null);
  useEffect(() => {
    const look = (ask: boolean) =>
      void findAlertObstacle({ ask }).then(setObstacle, () => setObstacle('notifications'));
    look(true);
    const appState = AppState.addEventListener('change', () => look(false));
    return () => appState.remove();
  }, []);
  if (!obstacle) return null;
  const open = obstacle === 'alarms' ? openAlarmSettings : () => Linking.openSettings();
  return (
    <Notice
      tone="caution"
      message={t(`alerts.${obstacle}`)}
      action={{ label: t('alerts.settings'), onPress: () => void open() }}
    />
  );
}
