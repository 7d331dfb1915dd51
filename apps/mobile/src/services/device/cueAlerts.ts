import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit';
import { i18n } from '@/i18n';

/** A cue, as a local notification for a phone that is locked. */
export interface CueAlert {
  /** On the wall clock. */
  atMs: number;
  title: string;
  timeUp: boolean;
}

/** What keeps cues from reaching a locked phone on time. */
export type AlertObstacle = 'notifications' | 'alarms';

const ID_PREFIX = 'show-cue-';
/** The library refuses a time that has passed by the moment it checks. */
const LEAD_MS = 250;
/** Android takes its vibration from the channel: pairs of a wait and a buzz. */
const PATTERNS_MS = { cue: [1, 250, 150, 250], timeUp: [1, 700, 150, 700, 150, 700] };

export async function findAlertObstacle({ ask }: { ask: boolean }): Promise<AlertObstacle | null> {
  const { authorizationStatus, android } = await (ask
    ? notifee.requestPermission({ badge: false, carPlay: false })
    : notifee.getNotificationSettings());
  if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return 'notifications';
  return android.alarm === AndroidNotificationSetting.DISABLED ? 'alarms' : null;
}

export const openAlarmSettings = () => notifee.openAlarmPermissionSettings();

async function schedule({ atMs, title, timeUp }: CueAlert, index: number) {
  const channel = timeUp ? 'timeUp' : 'cue';
  const channelId = await notifee.createChannel({
    id: ID_PREFIX + channel,
    name: i18n.t(`stage:alerts.channel.${channel}`),
    importance: AndroidImportance.HIGH,
    vibrationPattern: PATTERNS_MS[channel],
  });
  await notifee.createTriggerNotification(
    {
      id: ID_PREFIX + index,
      title,
      android: { channelId, visibility: AndroidVisibility.PUBLIC, pressAction: { id: 'default' } },
      // iOS vibrates only for a notification that has a sound. Silent mode leaves the vibration.
      ios: { sound: 'default', interruptionLevel: 'timeSensitive' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(atMs, Date.now() + LEAD_MS),
      // The one kind of alarm that Doze neither delays nor rations.
      alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
    },
  );
}

let lastTurn: Promise<unknown> = Promise.resolve();

/** Replaces all cue notifications, shown or waiting. Calls take turns, so the last one holds. */
export function setCueAlerts(alerts: CueAlert[]): Promise<void> {
  const turn = lastTurn.then(async () => {
    // The app posts no other notifications.
    await notifee.cancelAllNotifications();
    await Promise.all(alerts.map(schedule));
  });
  lastTurn = turn.catch(() => undefined);
  return turn;
}
