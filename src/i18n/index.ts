import {createInstance} from 'i18next';
import {en} from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export const i18n = createInstance({
  lng: 'en',
  resources: {en: {translation: en}},
  initAsync: false,
  // React Native renders strings as text, and a user's text is never read as a nested key.
  interpolation: {escapeValue: false, skipOnVariables: true},
});

void i18n.init();
