import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** For code that shows keys from any area, such as the route tables. The first is the default. */
export const AREAS = ['common', ...Object.keys(en)] as ['common', ...(keyof typeof en)[]];

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { ...en } },
  defaultNS: 'common',
  initAsync: false,
  showSupportNotice: false,
  // React escapes what it draws; escaping here too would show "&amp;".
  interpolation: { escapeValue: false },
});
