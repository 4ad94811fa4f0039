import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as english from './en';
import { speech as americanSpeech } from './en-US/speech';
import { speech as spanishSpeech } from './es/speech';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof english;
  }
}

export const i18n = createInstance();

// The resources are bundled, so `initAsync: false` makes `i18n.t` usable as soon as this returns.
void i18n.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  fallbackLng: 'en',
  resources: {
    en: { ...english },
    'en-US': { speech: americanSpeech },
    es: { speech: spanishSpeech },
  },
  initAsync: false,
  // React Native draws strings as text, never as markup.
  interpolation: { escapeValue: false },
});
