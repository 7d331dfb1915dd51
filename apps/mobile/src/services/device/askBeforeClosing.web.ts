import type { askBeforeClosing as onPhones } from './askBeforeClosing';

export const askBeforeClosing: typeof onPhones = () => {
  const ask = (event: Event) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
};
