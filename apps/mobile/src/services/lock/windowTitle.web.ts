import { i18n } from '@/i18n';
import type * as native from './windowTitle';

export const concealTitle: typeof native.concealTitle = () => {
  const plain = i18n.t('appName');
  let wanted = document.title;
  function conceal() {
    if (document.title === plain) return;
    wanted = document.title;
    document.title = plain;
  }
  // Screens go on loading behind the lock, and name the window as they do.
  const watch = new MutationObserver(conceal);
  watch.observe(document.querySelector('title')!, { childList: true });
  conceal();
  return () => {
    watch.disconnect();
    if (document.title === plain) document.title = wanted;
  };
};
