import { vibrate, type Feel } from './vibration';

let enabled = true;

export function setHapticsEnabled(value: boolean) {
  enabled = value;
}

/** Every press already gives `tap`; call this only for a result. */
export function haptic(feel: Feel) {
  // A device with no motor has nothing to tell the user.
  if (enabled) vibrate(feel).catch(() => {});
}
