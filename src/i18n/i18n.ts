// Hermes lacks Intl.PluralRules, which i18next needs to select plural forms.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { ca } from './locales/ca';
import { en, type Translations } from './locales/en';
import { es } from './locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  // The store applies the user's language before the first screen renders.
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en }, es: { translation: es }, ca: { translation: ca } },
  // React Native renders strings as text, so HTML escaping would only corrupt them.
  interpolation: { escapeValue: false },
});
