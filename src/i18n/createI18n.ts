import { createInstance, type i18n } from 'i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export async function createI18n(): Promise<i18n> {
  const instance = createInstance();
  await instance.init({
    lng: 'en',
    resources: { en: { translation: en } },
    // Strings go into native text, not HTML. The J-Card escapes its own markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
