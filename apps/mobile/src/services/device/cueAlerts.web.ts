import type * as native from './cueAlerts';

// A page cannot schedule a notification. It gives the latest missed cue when it is shown again.
export const findAlertObstacle: typeof native.findAlertObstacle = async () => null;
export const openAlarmSettings: typeof native.openAlarmSettings = async () => {};
export const setCueAlerts: typeof native.setCueAlerts = async () => {};
