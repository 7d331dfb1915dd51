import type { onWakeUp as onPhone } from './wakeUps';

export const onWakeUp: typeof onPhone = (listener) => {
  window.addEventListener('online', listener);
  document.addEventListener('visibilitychange', listener);
  return () => {
    window.removeEventListener('online', listener);
    document.removeEventListener('visibilitychange', listener);
  };
};
